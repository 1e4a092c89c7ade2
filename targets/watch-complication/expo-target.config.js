module.exports = require('../create-target-config')({
  type: 'watch-widget',
  name: 'TiptoeComplication',
  // An extension's identifier must begin with that of the app that contains it.
  bundleIdentifier: '.watch.complication',
  deploymentTarget: '10.0',
})

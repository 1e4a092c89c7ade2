module.exports = require('../create-target-config')({
  type: 'widget',
  name: 'TiptoeWidgets',
  bundleIdentifier: '.widgets',
  // Controls need iOS 18.
  deploymentTarget: '18.0',
})

module.exports = require('../create-target-config')({
  type: 'watch',
  name: 'TiptoeWatch',
  bundleIdentifier: '.watch',
  deploymentTarget: '10.0',
  icon: '../../assets/images/icon.png',
})

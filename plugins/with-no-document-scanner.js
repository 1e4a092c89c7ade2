const { AndroidConfig, withGradleProperties } = require('expo/config-plugins')

/**
 * expo-camera serves only permissions here, but links Google's ML Kit for its two scanners. Its own
 * plugin has an option for the barcode scanner only. Both need `buildFromSource` in package.json.
 */
module.exports = function withNoDocumentScanner(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'expo.camera.document-scanner-enabled',
      'false',
    )
    return modConfig
  })
}

const APP_GROUPS_KEY = 'com.apple.security.application-groups'

/** Returns the `expo-target.config.js` function of a target that joins the app's App Group. */
module.exports = function createTargetConfig(target) {
  return (config) => ({
    displayName: config.name,
    entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
    ...target,
  })
}

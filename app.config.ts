import type { ConfigContext, ExpoConfig } from 'expo/config'

/** Adds the settings of one team's build to app.json. docs/phones.md lists the variables. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL
  const { APPLE_TEAM_ID, NODE_ENV, SENTRY_ORG, SENTRY_PROJECT } = process.env

  // iOS allows HTTP on the local network in every build, because Metro needs it.
  if (NODE_ENV === 'production' && apiUrl && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must use https in a release build, got '${apiUrl}'.`)
  }

  // The plugin uploads source maps and debug symbols, and fails a release build without an account.
  const sentryPlugins: ExpoConfig['plugins'] = SENTRY_ORG
    ? [['@sentry/react-native/expo', { organization: SENTRY_ORG, project: SENTRY_PROJECT }]]
    : []

  return {
    ...config,
    ios: { ...config.ios, appleTeamId: APPLE_TEAM_ID },
    plugins: [...(config.plugins ?? []), ...sentryPlugins],
  }
}

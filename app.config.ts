import type { ConfigContext, ExpoConfig } from 'expo/config'

/** Adds the settings of one team's build to app.json. docs/phones.md lists the variables. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL
  const organization = process.env.SENTRY_ORG

  // iOS allows HTTP on the local network in every build, because Metro needs it.
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https address in a release build, got '${apiUrl}'.`,
    )
  }

  // The plugin uploads source maps and debug symbols, and fails a release build without an account.
  const sentryPlugins: ExpoConfig['plugins'] = organization
    ? [['@sentry/react-native/expo', { organization, project: process.env.SENTRY_PROJECT }]]
    : []

  return {
    ...config,
    ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID },
    plugins: [...(config.plugins ?? []), ...sentryPlugins],
  }
}

const soundFiles = require.context('../../../assets/sounds', false, /\.(wav|m4a)$/)

/** Returns the bundler's reference to the file of `soundId`, or undefined when there is none. */
export function findBundledSoundAsset(soundId: string): number | undefined {
  const key = soundFiles.keys().find((fileKey) => fileKey.startsWith(`./${soundId}.`))
  return key === undefined ? undefined : soundFiles<number>(key)
}

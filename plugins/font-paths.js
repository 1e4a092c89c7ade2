/** The typeface of the widgets and the watch, relative to the project's root. */
module.exports = [
  'node_modules/@expo-google-fonts/geist/500Medium/Geist_500Medium.ttf',
  'node_modules/@expo-google-fonts/geist/600SemiBold/Geist_600SemiBold.ttf',
]

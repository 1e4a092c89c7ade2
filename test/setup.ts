jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)
// The preset's stub returns undefined, which would give every command the same id.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}))
// A list renders its next batch from a 50 ms timer, which would fire outside `act`. Jest has no
// layout, so that batch never adds a row.
jest.mock('react-native/Libraries/Lists/FlatList', () => {
  const { createElement } = jest.requireActual('react')
  const { default: FlatList } = jest.requireActual('react-native/Libraries/Lists/FlatList')
  return {
    __esModule: true,
    default: (props: object) =>
      createElement(FlatList, { ...props, updateCellsBatchingPeriod: 3_600_000 }),
  }
})

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
)

// Both packages throw at import without their native modules. Host components expose their props.
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }))

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}))

// The preset's randomUUID returns undefined.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }))

// expo-router/testing-library replaces Reanimated with this module. The packaged mock has no
// useReducedMotion and never moves a carousel, so screen tests use the real implementation.
jest.mock('react-native-reanimated/mock', () => {
  const reanimated = jest.requireActual('react-native-reanimated')
  reanimated.setUpTests()
  return reanimated
})

// The app loads its fonts before the first screen. An icon would otherwise load one outside act().
jest.mock('@react-native-vector-icons/ionicons', () =>
  jest.requireActual('@react-native-vector-icons/ionicons/static'),
)

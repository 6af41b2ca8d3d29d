const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@rneui',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
]

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/setup.ts'],
    clearMocks: true,
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    // The gesture handler's Jest setup mocks its src/ modules, so each import must resolve there.
    moduleNameMapper: {
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src/index',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  }
}

module.exports = {
  projects: [
    createProject('ios'),
    // The store and the editor console have no platform-specific code, so their tests run once.
    { ...createProject('android'), testPathIgnorePatterns: ['/src/store/', '/tests/editor'] },
  ],
  // The first screen test of a run transpiles every route.
  testTimeout: 120_000,
}

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: './testing/environment.js',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './testing/setup.js'],
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '<rootDir>/testing/bottomSheetMock.js',
    // Metro reads the source; the CommonJS build is only half workletized.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  testMatch: ['<rootDir>/{src,testing}/**/*.test.js'],
  testTimeout: 120_000,
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|nanoid|any-ascii)/)',
  ],
};

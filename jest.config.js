const { haste } = require('@react-native/jest-preset');

// Each project resolves its platform's own files, as Metro does.
const project = (platform, testMatch) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: haste.platforms },
  testEnvironment: './testing/environment.js',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './testing/setup.js'],
  setupFilesAfterEnv: ['./testing/failOnConsole.js'],
  moduleNameMapper: {
    // Metro reads the source; the CommonJS builds are only half workletized.
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  testMatch,
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|@gorhom|nanoid|any-ascii)/)',
  ],
});

module.exports = {
  projects: [
    project('ios', ['<rootDir>/{src,testing}/**/*.test.js']),
    project('android', [
      '<rootDir>/src/App.test.js',
      '<rootDir>/testing/journeys/*.test.js',
      '<rootDir>/testing/screenReader.test.js',
      '<rootDir>/testing/integration/*.test.js',
    ]),
  ],
  maxWorkers: '100%',
  testSequencer: './testing/slowFirst.js',
  testTimeout: 120_000,
  // Each boot of index.js leaves a copy of the libraries behind.
  workerIdleMemoryLimit: '400MB',
};

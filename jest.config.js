const { haste } = require('@react-native/jest-preset');

const shared = {
  testEnvironment: './testing/environment.js',
  setupFilesAfterEnv: ['./testing/failOnConsole.js'],
  // A global is slow to look up in Jest's sandbox.
  sandboxInjectedGlobals: ['Array', 'Math', 'Object', 'RegExp', 'Symbol'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|@gorhom|nanoid|any-ascii)/)',
  ],
};

const LOGIC_FOLDERS = [
  'src/actions',
  'src/config',
  'src/db',
  'src/rules',
  'testing/model',
].map((folder) => `<rootDir>/${folder}/`);

// With none of React Native's mocks, which take long to load.
const logic = {
  ...shared,
  displayName: 'logic',
  setupFiles: ['./testing/seed.js'],
  testMatch: LOGIC_FOLDERS.map((folder) => `${folder}**/*.test.js`),
};

// Each resolves its platform's own files, as Metro does.
const screensOn = (platform, testMatch) => ({
  ...shared,
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: haste.platforms },
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    './testing/setup.js',
    './testing/seed.js',
  ],
  moduleNameMapper: {
    // Metro reads the source; the CommonJS builds are only half workletized.
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  testMatch,
  testPathIgnorePatterns: LOGIC_FOLDERS,
});

module.exports = {
  projects: [
    logic,
    screensOn('ios', ['<rootDir>/{src,testing}/**/*.test.js']),
    screensOn('android', [
      '<rootDir>/src/App.test.js',
      '<rootDir>/testing/screenReader.test.js',
      '<rootDir>/testing/journeys/acceptance.test.js',
      '<rootDir>/testing/integration/*.test.js',
    ]),
  ],
  maxWorkers: '100%',
  testSequencer: './testing/slowFirst.js',
  testTimeout: 120_000,
  // Each boot of index.js leaves a copy of the libraries behind.
  workerIdleMemoryLimit: '400MB',
};

// For a mutation run by hand, one FOLDER of src at a time. The command is in
// docs/architecture.md.
import jest from './jest.config.js';

const { FOLDER } = process.env;

export default {
  testRunner: 'jest',
  mutate: [`src/${FOLDER}/**/*.js`, '!**/*.test.js'],
  jest: {
    enableFindRelatedTests: false,
    // With none of React Native's mocks, which take long to load.
    config: {
      projects: undefined,
      roots: ['<rootDir>/testing'],
      testEnvironment: './testing/mutation/environment.js',
      setupFiles: ['./testing/setup.js'],
      testMatch: ['<rootDir>/testing/mutation/quickTests.js'],
      transformIgnorePatterns: jest.projects[0].transformIgnorePatterns,
    },
  },
  concurrency: 2,
  ignorePatterns: ['android', 'ios', 'dist', 'out'],
  reporters: ['clear-text', 'json', 'progress-append-only'],
  jsonReporter: { fileName: `out/mutation/${FOLDER}.json` },
  tempDirName: 'out/stryker',
};

// For a mutation run by hand, one FOLDER of src at a time. The command is in
// docs/architecture.md.
import jest from './jest.config.js';

const { FOLDER } = process.env;

// The quick tests alone: no screens, no model, and none of React Native's mocks.
const ACTION_TESTS = ['actions/*', 'services/deadlines'];
const TESTS = {
  rules: ['rules/**/*'],
  db: ['db/*', ...ACTION_TESTS],
  actions: ACTION_TESTS,
};

export default {
  testRunner: 'jest',
  mutate: [`src/${FOLDER}/**/*.js`, '!**/*.test.js'],
  jest: {
    config: {
      projects: undefined,
      testEnvironment: './testing/mutationEnvironment.js',
      setupFiles: ['./testing/setup.js'],
      testMatch: TESTS[FOLDER].map((name) => `<rootDir>/src/${name}.test.js`),
      transformIgnorePatterns: jest.projects[0].transformIgnorePatterns,
    },
  },
  concurrency: 2,
  ignorePatterns: ['android', 'ios', 'dist', 'out'],
  reporters: ['clear-text', 'json', 'progress-append-only'],
  jsonReporter: { fileName: `out/mutation/${FOLDER}.json` },
  tempDirName: 'out/stryker',
};

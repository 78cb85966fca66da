// For a mutation run by hand; docs/architecture.md has the command.
import jest from './jest.config.js';

export default {
  testRunner: 'jest',
  mutate: ['src/{rules,db,actions}/**/*.js', '!**/*.test.js'],
  jest: {
    // The quick tests: no screens, no model, and none of React Native's mocks.
    config: {
      ...jest,
      preset: undefined,
      setupFiles: ['./testing/setup.js'],
      testMatch: [
        '<rootDir>/src/{rules,db,actions}/**/*.test.js',
        '<rootDir>/src/services/deadlines.test.js',
      ],
    },
  },
  concurrency: 2,
  ignorePatterns: ['android', 'ios', 'dist', 'out'],
  reporters: ['clear-text', 'json', 'progress-append-only'],
  jsonReporter: { fileName: 'out/mutation.json' },
  tempDirName: 'out/stryker',
};

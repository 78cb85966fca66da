// For a mutation run by hand, one FOLDER of src at a time. The command is in
// docs/architecture.md.
const { FOLDER } = process.env;

export default {
  testRunner: 'jest',
  // The folders inside rules each have a run of their own.
  mutate: [
    `src/${FOLDER}/${FOLDER === 'rules' ? '' : '**/'}*.js`,
    '!**/*.test.js',
  ],
  jest: {
    enableFindRelatedTests: false,
    configFile: 'testing/mutation/jest.config.js',
  },
  concurrency: 2,
  ignorePatterns: ['android', 'ios', 'dist', 'out'],
  reporters: ['clear-text', 'json', 'progress-append-only'],
  jsonReporter: { fileName: `out/mutation/${FOLDER}.json` },
  tempDirName: 'out/stryker',
};

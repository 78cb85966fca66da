const { projects, testTimeout } = require('../../jest.config');

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/testing'],
  testEnvironment: './testing/mutation/environment.js',
  testMatch: ['<rootDir>/testing/mutation/quickTests.js'],
  testTimeout,
  transformIgnorePatterns: projects[0].transformIgnorePatterns,
};

// The unit tests for one FOLDER of src as one file, so that each mutant loads
// the code once.
import { readdirSync } from 'node:fs';

const TESTS = {
  rules: /^rules\//,
  db: /^(actions|db|services\/deadlines)/,
  actions: /^(actions|services\/deadlines)/,
}[process.env.FOLDER];

const files = readdirSync('src', { recursive: true })
  .filter((file) => TESTS.test(file) && file.endsWith('.test.js'))
  .sort();

describe.each(files)('%s', (file) => {
  beforeAll(() => setTimeZone('UTC'));
  afterAll(() => jest.useRealTimers());
  require(`../../src/${file}`);
});

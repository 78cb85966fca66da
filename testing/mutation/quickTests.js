// The unit tests for one FOLDER of src as one file, so that each mutant loads
// the code once.
import { readdirSync } from 'node:fs';

// Thousands of mutants could not wait for all of a property's cases.
jest.mock('fast-check', () => {
  const fc = jest.requireActual('fast-check');
  const assert = (property, { numRuns = 300, seed = 2027 } = {}) =>
    fc.assert(property, { seed, numRuns: Math.ceil(numRuns / 10) });
  return { __esModule: true, default: { ...fc.default, assert } };
});

const { FOLDER } = process.env;
// The Store and the actions are tested through each other.
const SHARED = ['db', 'actions'];
const prefixes = SHARED.includes(FOLDER) ? SHARED : [FOLDER];

const files = readdirSync('src', { recursive: true })
  .filter((file) => file.endsWith('.test.js'))
  .filter((file) => prefixes.some((prefix) => file.startsWith(prefix)))
  .sort();

describe.each(files)('%s', (file) => {
  beforeAll(() => setTimeZone('UTC'));
  afterAll(() => jest.useRealTimers());
  require(`../../src/${file}`);
});

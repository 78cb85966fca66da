import { readdirSync, readFileSync } from 'node:fs';
import { REFUSAL_MESSAGES } from './messages';

// Equal, so that a reason which reaches a toast by a road unknown here shows too.
test('every reason for a refusal has a message, and every message a reason', () => {
  const reasons = readdirSync('src', { recursive: true })
    .filter((file) => /(?<!\.test)\.js$/.test(file))
    .flatMap(
      (file) =>
        readFileSync(`src/${file}`, 'utf8').match(
          /(?<=(?:Refusal\(|refused: )\s*')[\w-]+/g,
        ) ?? [],
    );
  expect(new Set(reasons)).toEqual(new Set(Object.keys(REFUSAL_MESSAGES)));
});

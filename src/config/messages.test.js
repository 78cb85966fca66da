import { readdirSync, readFileSync } from 'node:fs';
import { REFUSAL_MESSAGES } from './messages';

test('every reason for a refusal has a message', () => {
  const reasons = readdirSync('src', { recursive: true })
    .filter((file) => /(?<!\.test)\.js$/.test(file))
    .flatMap((file) => [
      ...readFileSync(`src/${file}`, 'utf8').matchAll(
        /(?:Refusal\(|refused: )'([\w-]+)'/g,
      ),
    ])
    .map(([, reason]) => reason);
  expect(reasons).toContain('cap');
  expect(reasons.filter((reason) => !REFUSAL_MESSAGES[reason])).toEqual([]);
});

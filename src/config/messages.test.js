import { readdirSync, readFileSync } from 'node:fs';
import { REFUSAL_MESSAGES } from './messages';

const source = readdirSync('src', { recursive: true })
  .filter((file) => /(?<!\.test|messages)\.js$/.test(file))
  .map((file) => readFileSync(`src/${file}`, 'utf8'))
  .join();
const known = Object.keys(REFUSAL_MESSAGES);

test('every reason for a refusal has a message, and every message a reason', () => {
  const reasons = source.match(/(?<=(?:Refusal\(|refused: )\s*')[\w-]+/g);
  expect(known).toEqual(expect.arrayContaining(reasons));
  expect(known.filter((reason) => !source.includes(`'${reason}'`))).toEqual([]);
});

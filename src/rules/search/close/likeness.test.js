import { createLines, joinLines } from '../lines';
import { costAgainst, shortlist } from './likeness';

const COSTS = { same: 0, start: 10, typo: 20, stem: 30, typoInStart: 40 };

test.each([
  ['mira', 'mira vale', 0],
  ['mirav', 'mira vale', 10],
  ['mria', 'mira', 20],
  ['mia', 'mira', 20],
  ['kira', 'mira', 20.5],
  ['plumbing', 'plumber', 30],
  ['plumtree', 'plumbers', Infinity],
  ['anna', 'annette', Infinity],
  ['kitchen', 'kit', Infinity],
  ['mria', 'mxra', Infinity],
  ['mrxx', 'mira', Infinity],
  ['mrix', 'mira', Infinity],
  ['mrxa', 'mira', Infinity],
  ['mxra', 'mirabel', 40],
  ['xira', 'mirabel', Infinity],
  ['mirx', 'mirabel', Infinity],
  ['mxr', 'mirabel', Infinity],
  ['mxrava', 'mira vale', Infinity],
])('%s against %s costs %d', (typed, name, cost) =>
  expect(costAgainst(name, typed, COSTS)).toBe(cost),
);

const lines = createLines(
  joinLines(['mira', 'vale', 'mild', 'kit', 'plumber']),
);

test.each([
  ['mria', [0]],
  ['mirra', [0]],
  ['plumbing', [4]],
])('the shortlist for %s is %j', (typed, found) => {
  expect(shortlist(lines, typed)).toStrictEqual(found);
  expect(shortlist(lines, typed, [0, 1, 2, 3, 4])).toStrictEqual(found);
});

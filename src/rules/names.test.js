import { initialsOf, readName } from './names';

test.each([
  ['  Mira \n Vale ', 'Mira Vale'],
  ['\u2068Mira\u2069', 'Mira'],
  ['Mi\uFFFFra', 'Mira'],
  ['Ine\u0301s', 'Inés'],
  ['👩‍🔧', '👩‍🔧'],
  ['e\u0323\u0302'.repeat(60), 'ệ'.repeat(60)],
  ['🔧'.repeat(60), '🔧'.repeat(60)],
])('%j is stored as %j', (typed, name) =>
  expect(readName(typed)).toEqual({ name }),
);

test.each(['', '  ', '\u200B\u200D', '\u3164'])('%j is blank', (typed) =>
  expect(readName(typed)).toEqual({ error: 'Enter a name' }),
);

test('a long name is refused, not cut', () => {
  expect(readName('a'.repeat(61)).error).toMatch(/at most 60/);
  expect(readName('a'.padEnd(999, '\u0301')).error).toMatch(/at most 60/);
  expect(readName('a'.padEnd(1e6)).error).toMatch(/at most 60/);
});

test.each([
  ['dan the plumber', 'DP'],
  ['🔧 O’Dell', 'O'],
  ['214', ''],
])('the initials of %s are %j', (name, initials) =>
  expect(initialsOf(name)).toBe(initials),
);

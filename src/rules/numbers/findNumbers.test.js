import { findNumbers, liesApart } from './findNumbers';

const phonesIn = (text, region = 'US') =>
  findNumbers(text, region).map(({ phone }) => phone);

test.each([
  'http://example.com/2025550199',
  '2025550199@example.com',
  'kit@example.2025550199.com',
  '10:30',
  '10h30',
  '11 am',
  '21st',
  '1.2.2027',
  '12/11/2027',
  '2027-01-15',
  'on 2027-11-30',
  '$ 5',
  '€1.234.567',
  '£1234567',
])('%s beside a number is no part of it, and no number', (other) => {
  expect(phonesIn(`555-0143 ${other}`)).toStrictEqual(['5550143']);
  expect(phonesIn(`${other} 555-0143`)).toStrictEqual(['5550143']);
  expect(findNumbers(`${other} 555-0143`, 'US')[0].start).toBe(
    other.length + 1,
  );
});

test.each([
  ['06.12.12.2027', ['0612122027']],
  ['0612.12.2027', ['0612122027']],
  ['12.12.2027.55', ['1212202755']],
  ['12.12.202755', ['1212202755']],
  ['booking code AB5550143', []],
  ['2OO 555-0143', []],
  ['2O 555-0143', []],
  ['555-0143 OO1', []],
  ['555-0143, O1', ['5550143']],
  ['2O a 555-0143', ['5550143']],
  ['+1 555 0143', []],
  ['+ 00 44 20 7946 0123', ['+442079460123']],
  ['12345678901234567890', ['12345678901234567890']],
  ['order 12345678, call 202-555-0143', ['2025550143', '12345678']],
])('%s holds %j', (text, phones) =>
  expect(phonesIn(text)).toStrictEqual(phones),
);

test.each([
  ['51234', 'AC', []],
  ['62889', 'AC', ['62889']],
  ['012345', 'AD', []],
])('the short %s in %s holds %j', (text, region, phones) =>
  expect(phonesIn(text, region)).toStrictEqual(phones),
);

test.each([
  [6, ' ', 6],
  [7, ' ', 0],
  [24, ', ', 24],
  [99, ', ', 24],
])('of %i numbers parted by %j, %i are read', (count, gap, read) =>
  expect(phonesIn(Array(count).fill('2025550143').join(gap))).toHaveLength(
    read,
  ),
);

test('two numbers that only touch lie apart', () => {
  const [a, b] = [
    { start: 0, end: 7 },
    { start: 7, end: 14 },
  ];
  expect([liesApart(a, b), liesApart(b, a), liesApart(a, a)]).toEqual([
    true,
    true,
    false,
  ]);
});

import fc from 'fast-check';
import { FIELD_CAPACITY, QUERY_MAX_LENGTH } from '../../config/limits';
import { divisionsOf, parseQuery } from './query';

test.each([
  ['555 01 kit', ['555 01', 'kit']],
  ['555 a1', ['555', 'a1']],
  ['555 1a', ['555', '1a']],
  ['Phone: 5550100', ['5550100']],
  ['call 555 0100!', ['call', '555 0100', '!']],
  ['call(+44) 20 7946!', ['call(', '+44) 20 7946', '!']],
  ['202-xxx-0143', ['202-', '0143']],
  ['5550100! 5550101!', ['5550100', '!', '5550101']],
  ['4x4 xx', ['4x4', 'xx']],
])('%s has the words %j', (query, words) =>
  expect(parseQuery(query).map(({ typed }) => typed)).toStrictEqual(words),
);

test('a query is read only up to its limit', () =>
  expect(parseQuery('a'.repeat(5000))[0].text).toHaveLength(QUERY_MAX_LENGTH));

test.each([
  ['+44 (20) 7946-0123', ['+44', '20', '7946', '0123']],
  ['+ 44', ['+', '44']],
])('%s has the groups %j', (query, groups) =>
  expect(parseQuery(query)[0].groups).toStrictEqual(groups),
);

const numbersIn = (query) =>
  parseQuery(query)
    .filter(({ groups }) => groups)
    .map(({ text }) => text);

test('wherever a number lies in a message, it is read whole', () =>
  fc.assert(
    fc.property(
      fc.oneof(fc.integer({ min: 175, max: 205 }), fc.nat(4900)),
      fc.constantFrom('+1 (202) 555-0143', '+1 202–555–0143', '+۱۲۰۲۵۵۵۰۱۴۳'),
      fc.constantFrom('', '!', ' and so on'.repeat(8)),
      (start, number, end) =>
        expect(
          numbersIn('so long '.repeat(700).slice(0, start) + number + end),
        ).toStrictEqual(['+12025550143']),
    ),
    { seed: 11, numRuns: 300 },
  ));

test('a number that a full field may have cut is left out', () => {
  const message = (length) => '202 555 0143'.padStart(length, 'so long ');
  expect(numbersIn(message(FIELD_CAPACITY - 1))).toStrictEqual(['2025550143']);
  expect(numbersIn(message(FIELD_CAPACITY))).toStrictEqual([]);
  expect(numbersIn(message(FIELD_CAPACITY + 2))).toStrictEqual([]);
});

test('a short number is read up to the limit, and never in part', () => {
  const message = (length) => ' 0143'.padStart(length, 'x ');
  expect(numbersIn(message(QUERY_MAX_LENGTH))).toStrictEqual(['0143']);
  expect(numbersIn(message(QUERY_MAX_LENGTH + 1))).toStrictEqual([]);
});

test('a name’s digits may come before or after a number’s', () =>
  expect(
    divisionsOf(['1', '2', '3']).map(
      (each) => `${each.inName}/${each.inNumber}`,
    ),
  ).toStrictEqual(['1/23', '3/12', '12/3', '23/1']));

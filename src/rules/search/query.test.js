import { QUERY_MAX_LENGTH } from '../../config/limits';
import { divisionsOf, parseQuery } from './query';

test.each([
  ['555 01 kit', ['555 01', 'kit']],
  ['555 a1', ['555', 'a1']],
  ['555 1a', ['555', '1a']],
  ['Phone: 5550100', ['5550100']],
])('%s has the words %j', (query, words) =>
  expect(parseQuery(query).map(({ typed }) => typed)).toStrictEqual(words),
);

test('a query is read only up to its limit', () =>
  expect(parseQuery('a'.repeat(5000))[0].text).toHaveLength(QUERY_MAX_LENGTH));

test('a name’s digits may come before or after a number’s', () =>
  expect(
    divisionsOf(['1', '2', '3']).map(
      (each) => `${each.inName}/${each.inNumber}`,
    ),
  ).toStrictEqual(['1/23', '3/12', '12/3', '23/1']));

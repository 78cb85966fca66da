import fc from 'fast-check';
import {
  CLOSE_NAMES,
  CLOSE_NUMBERS,
  UNLIKE_NAMES,
} from '../../../../testing/cases/search';
import { contactRecord } from '../../../../testing/records';
import { parseQuery } from '../query';
import { createSearch, SCREENFUL } from '../search';

const named = (...names) => names.map((name) => contactRecord(name));

const find = (query, Active, Archive = [], tab = 'Active') =>
  createSearch({ Active, Archive }, 'US').find(parseQuery(query), tab);

const closeTo = (...given) =>
  find(...given)
    .close()
    .map(({ name }) => name);

const isShown = (query, name) => {
  const found = find(query, named(name));
  return found.total + found.close().length === 1;
};

test.each(CLOSE_NAMES)('%s is close to %s', (query, name) =>
  expect(closeTo(query, named(name))).toEqual([name]),
);

test.each(UNLIKE_NAMES)('%s is not close to %s', (query, name) =>
  expect(isShown(query, name)).toBe(false),
);

test.each(CLOSE_NUMBERS)('%s is close: %s, to %s', (query, close, phone) =>
  expect(closeTo(query, [contactRecord('João host', { phone })])).toEqual(
    close ? ['João host'] : [],
  ),
);

test.each([
  ['travel', 'travel', true],
  ['travle', 'travel', true],
  ['yasmine trav', 'travel', true],
  ['gig work', 'gig', true],
  ['service', 'services', true],
  ['travis', 'travel', false],
  ['ser', 'services', false],
  ['york', 'gig', false],
  ['travel', 'dating', false],
])('%s is close to the label %s: %s', (query, labelId, close) =>
  expect(
    closeTo(query, [contactRecord('Riad Yasmine', { labelId })]),
  ).toHaveLength(close ? 1 : 0),
);

test.each(['abcdeiklmnoprstuwy', 'абвгдеклмнопрстшщя', 'αβγδεζηθικλμνξοπ'])(
  'any one typo in each word is forgiven, in the letters %s',
  (alphabet) => {
    const letter = fc.constantFrom(...alphabet);
    const withTypo = fc
      .tuple(
        fc.array(letter, { minLength: 5, maxLength: 12 }),
        letter,
        fc.nat(),
        fc.nat(3),
      )
      .map(([letters, other, place, kind]) => {
        const at = place % (letters.length - 1);
        const [a, b] = letters.slice(at);
        const typed = [...letters];
        typed.splice(at, 2, ...[[other, b], [b], [a, other, b], [b, a]][kind]);
        return [typed.join(''), letters.join('')];
      });
    fc.assert(
      fc.property(withTypo, withTypo, ([typedA, a], [typedB, b]) =>
        isShown(`${typedB} ${typedA}`, `${a} ${b}`),
      ),
      { seed: 11, numRuns: 300 },
    );
  },
);

test.each([
  ['maru', 'Mary', ['Maria', 'Marco', 'Martin', 'Margaret', 'Marlon']],
  ['erik', 'Eric', ['Erin', 'Enrik']],
  ['jon smtih', 'Jon Smith', ['John Smith']],
  ['marke', 'Marek', ['Barke', 'Marketa Lee']],
])('%s puts %s before %j', (query, first, others) =>
  expect(closeTo(query, named(...others, first))[0]).toBe(first),
);

test('of two as close, the one in this tab comes first', () => {
  const lists = [named('Marek Here'), named('Marek There')];
  expect(closeTo('marke', ...lists)).toEqual(['Marek Here', 'Marek There']);
  expect(closeTo('marke', ...lists, 'Archive')[0]).toBe('Marek There');
});

test('close matches join fewer than a screenful of matches', () => {
  const beside = (count) =>
    closeTo('erik', named('Eric Stone', ...Array(count).fill('Peter Ikeda')));
  expect(beside(SCREENFUL - 1)).toEqual(['Eric Stone']);
  expect(beside(SCREENFUL)).toEqual([]);
});

test('a match that starts a word leaves out mere guesses', () => {
  expect(closeTo('marta', named('Marty', 'Martin'))).toEqual([
    'Marty',
    'Martin',
  ]);
  expect(closeTo('blumb', named('Plumber'))).toEqual(['Plumber']);
  expect(closeTo('blumb', named('Plumber', 'Blumberg'))).toEqual([]);
});

test('any text is only text', () => {
  const contacts = named('Mira (C++)', '김하늘', 'محمد', 'k'.repeat(60));
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 12 }), (text) => {
      const close = closeTo(`mira${text}`, contacts);
      expect(close.filter((name) => name !== 'Mira (C++)')).toEqual([]);
    }),
    { seed: 11, numRuns: 300 },
  );
});

import fc from 'fast-check';
import { MORE_SEARCH_CASES, SEARCH_CASES } from '../../../testing/cases/search';
import { formatPhone } from '../numbers';
import { highlightName, highlightPhone } from './highlight';
import { keysOf } from './keys';
import { draftFromWords, parseQuery } from './query';
import { ALL_LABELS, createSearch } from './search';

const CASES = [...SEARCH_CASES, ...MORE_SEARCH_CASES];
const words = (query) => parseQuery(query, 'US');
const named = (...names) =>
  names.map((name) => ({ name, phone: '5550100', labelId: null }));
const marked = (runs) =>
  runs.map(({ text, matched }) => (matched ? `[${text}]` : text)).join('');

test.each(CASES)(
  '$query finds $name, $phone in $region: $found',
  ({ query, found, region, ...contact }) => {
    const { matches } = createSearch([contact], region).find(
      parseQuery(query, region),
    );
    expect(matches).toEqual(found ? [contact] : []);
  },
);

test('any typing sequence gives what a fresh search gives', () => {
  const contacts = CASES.map(({ name, phone }, index) => ({
    name,
    phone,
    labelId: [null, 'gig', 'travel'][index % 3],
  }));
  const keys = fc.constantFrom(...'  0012245+-aeimrvlß하한');
  const edit = fc.oneof(
    { weight: 4, arbitrary: keys.map((key) => (query) => [query + key]) },
    { weight: 3, arbitrary: fc.constant((query) => [query.slice(0, -1)]) },
    keys.map((key) => (query) => [key + query]),
    fc.constantFrom(...CASES).map(
      ({ query }) =>
        () =>
          [...query].map((_, at, all) => all.slice(0, at + 1).join('')),
    ),
  );
  fc.assert(
    fc.property(
      fc.constantFrom('US', 'GB', 'AR'),
      fc.array(edit, { maxLength: 12 }),
      (region, edits) => {
        const search = createSearch(contacts, region);
        const stored = keysOf(contacts, region);
        let query = '';
        for (const apply of edits) {
          for (query of apply(query)) {
            const parsed = parseQuery(query, region);
            const expected = contacts.filter((_, at) =>
              parsed.every(({ needles }) =>
                needles.some((needle) => stored[at].includes(needle)),
              ),
            );
            expect(search.find(parsed).matches).toEqual(expected);
            expect(search.find(parsed)).toEqual(
              createSearch(contacts, region).find(parsed),
            );
          }
        }
      },
    ),
  );
});

test('any name finds itself, and its highlight loses no text', () =>
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (name) => {
      expect(
        createSearch(named(name), 'US').find(words(name)).matches,
      ).toHaveLength(1);
      expect(
        highlightName(name, words(name))
          .map(({ text }) => text)
          .join(''),
      ).toBe(name);
    }),
  ));

test('changing one contact does not refold the rest', () => {
  const readName = jest.fn(() => 'Mira');
  const kept = Object.defineProperty({ phone: '5550100' }, 'name', {
    get: readName,
  });
  createSearch([kept, ...named('Sam')], 'US').find(words('m'));
  const { counts } = createSearch([kept, ...named('Samuel')], 'US').find(
    words('m'),
  );
  expect(counts[ALL_LABELS]).toBe(2);
  expect(readName).toHaveBeenCalledTimes(1);
});

test.each([
  ['Weiß Jörg', 'jor', 'Weiß [Jör]g'],
  ['Weiß', 'weis', '[Weiß]'],
  ['ﬁona Lee', 'ona', 'ﬁ[ona] Lee'],
  ['👩‍🔧 O’Dell', 'odel', '👩‍🔧 [O’Del]l'],
  ['👩‍🔧 Kit', '🔧', '[👩‍🔧] Kit'],
  ['Ine\u0301s', 'ne', 'I[ne\u0301]s'],
  ['Mira Vale', 'vale mira', '[Mira] [Vale]'],
  ['𝓜𝓲𝓪', 'ia', '𝓜[𝓲𝓪]'],
  ['김하늘', '김ㅎ', '[김하]늘'],
  ['ｶﾞｲ', 'が', '[ｶﾞ]ｲ'],
])('%s for %s highlights %s', (name, query, expected) =>
  expect(marked(highlightName(name, words(query)))).toBe(expected),
);

test.each([
  ['+442079460123', '020 79', '+44 [20 79]46 0123'],
  ['+442079460123', '0044 20', '[+44 20] 7946 0123'],
  ['2025550143', '+1 202', '[202]5550143'],
  ['2025550143', 'kit 0143', '202555[0143]'],
])('%s for %s highlights %s', (phone, query, expected) =>
  expect(
    marked(highlightPhone(formatPhone(phone), phone, words(query), 'US')),
  ).toBe(expected),
);

describe('suggestions', () => {
  const suggest = (
    query,
    names = ['Dan Plumber', 'Mira Vale', 'Kit', 'Пётр', 'Room 2145'],
  ) =>
    createSearch(named(...names), 'US')
      .suggest(words(query), ALL_LABELS)
      .map(({ name }) => name);

  test.each([
    'plimber',
    'plmber',
    'plumbber',
    'plubmer',
    'lpumber',
    'plumbers',
    'blumb',
    'dan plimber',
  ])('%s is one typo away', (query) =>
    expect(suggest(query)).toEqual(['Dan Plumber']),
  );

  test.each([
    'plimbar',
    'kat',
    '2146',
    '5550101',
    'sam plimber',
    'mora vole',
    '.*.*',
  ])('%s is not', (query) => expect(suggest(query)).toEqual([]));

  test('work in any script', () => expect(suggest('птер')).toEqual(['Пётр']));

  test('stop at five', () =>
    expect(suggest('mria', Array(8).fill('Mira'))).toHaveLength(5));
});

test.each([
  ['Sam Reed', 'Sam Reed', ''],
  ['(202) 555-0143', '', '(202) 555-0143'],
  ['+1 202 555 0143 Sam', 'Sam', '+1 202 555 0143'],
  ['Room 214', 'Room 214', ''],
])('%s fills Quick add', (query, name, phone) =>
  expect(draftFromWords(words(query))).toEqual({ name, phone }),
);

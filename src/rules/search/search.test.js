import { mapValues, partition } from 'es-toolkit';
import fc from 'fast-check';
import examples from 'libphonenumber-js/examples.mobile.json';
import { getExampleNumber } from 'libphonenumber-js/max';
import {
  CLOSE_NAMES,
  MORE_SEARCH_CASES,
  SEARCH_CASES,
} from '../../../testing/cases/search';
import {
  anyRegion,
  formsOf,
  keyByKey,
  validNumber,
} from '../../../testing/cases/validNumbers';
import { digitsOf } from '../numbers/run';
import { fold, withoutSpaces } from './fold';
import { parseQuery } from './query';
import { ALL_LABELS, createSearch, SCREENFUL, underChip } from './search';

const CASES = [...SEARCH_CASES, ...MORE_SEARCH_CASES];

const person = (name, fields) => ({
  name,
  phone: '5550100',
  labelId: null,
  ...fields,
});

const find = (contacts, query, region = 'US') =>
  createSearch({ Active: contacts, Archive: [] }, region).find(
    parseQuery(query),
    'Active',
  );

// A query with no word filters nothing.
const matches = (contact, query, region) =>
  parseQuery(query).length === 0 || find([contact], query, region).total === 1;

test.each(CASES)(
  '$query finds $name, $phone in $region: $found',
  ({ query, found, region, ...contact }) =>
    expect(matches(contact, query, region)).toBe(found),
);

test('any name finds itself', () =>
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (name) =>
      matches(person(name), name),
    ),
    { seed: 11 },
  ));

test.each(['US', 'DE', 'AU', 'UN'])(
  'on a phone from %s, each country’s national and + forms find each other',
  (region) => {
    const missed = Object.keys(examples).filter((country) => {
      const parsed = getExampleNumber(country, examples);
      const [plus, national] = [
        parsed.number,
        digitsOf(parsed.formatNational()),
      ];
      return !(
        matches(person('Kit', { phone: national }), plus, region) &&
        matches(person('Kit', { phone: plus }), national, region)
      );
    });
    expect(missed).toEqual([]);
  },
);

test('a number is in view from the fourth digit of its national part, in any form', () => {
  // Their national forms hold digits that their + forms lack.
  const written = validNumber.filter(({ region }) => !/AR|BY/.test(region));
  fc.assert(
    fc.property(written, anyRegion, ({ number, region }, abroad) => {
      const toCome = number.nationalNumber.length - 4;
      const queries = formsOf(number).flatMap((form) =>
        keyByKey(form).filter(
          ({ length }) => digitsOf(form.slice(length)).length <= toCome,
        ),
      );
      for (const [phone, on] of [
        [number.number, abroad],
        [digitsOf(number.formatNational()), region],
      ]) {
        const kit = person('Kit', { phone });
        expect(queries.filter((query) => !matches(kit, query, on))).toEqual([]);
      }
    }),
    { numRuns: 600 },
  );
});

test('whoever has the typed words whole leads their group, in the tab’s order', () => {
  const word = fc.constantFrom(
    'J',
    'Jo',
    'Joe',
    'Sam',
    'Samuel',
    'Isam',
    'O’Dell',
    "O'Dellini",
    '王',
    '王伟',
    '21',
    '214',
  );
  const wordsOf = (maxLength) => fc.array(word, { minLength: 1, maxLength });
  const people = fc.array(
    fc
      .tuple(wordsOf(4), fc.constantFrom(null, 'gig'))
      .map(([words, labelId]) => person(words.join(' '), { words, labelId })),
    { minLength: 12 },
  );
  // Neighbouring digits are one word.
  const query = wordsOf(2).filter((words) => !/\d \d/.test(words.join(' ')));
  fc.assert(
    fc.property(people, people, query, (Active, Archive, typed) => {
      const { partial, ...groups } = createSearch({ Active, Archive }, 'US')
        .find(parseQuery(typed.join(' ')), 'Active', 'gig')
        .groups();
      const [best, otherLabels] = partition(Active, ({ labelId }) => labelId);
      for (const [name, place] of Object.entries({
        best,
        otherLabels,
        otherTab: Archive,
      })) {
        const [whole, rest] = partition(place, ({ words }) =>
          typed.every((each) => words.includes(each)),
        );
        expect(groups[name]).toEqual([
          ...whole,
          ...rest.filter((each) => groups[name].includes(each)),
        ]);
      }
    }),
  );
});

test.each([
  ['ed', ['Ed Park', '🔧Ed', 'Fred Edwards'], ['Dave dog walk', 'Nina Reed']],
  ['annemarie', ['Anne-Marie'], ['Joanne Marie']],
  ['mi va', ['Vale, Mira'], ['Mira Eva']],
])('%s puts %j before %j', (query, best, partial) => {
  const [first, second] = [best, partial].map((names) =>
    names.map((name) => person(name)),
  );
  expect(find([...second, ...first], query).groups()).toMatchObject({
    best: first,
    partial: second,
  });
});

test.each([
  ['0123', '2025550123', '2012345550'],
  ['202', '+12025550143', '4152025550'],
  ['020 7', '+442079460123', '4150207555'],
  ['0177', '2025550177', '+491775550123'],
  ['0177', '2025550177', '01775550123'],
  ['*0177', '2025550177', '2017755501'],
])('%s puts %s before %s', (query, ...phones) => {
  const [best, partial] = phones.map((phone) => person('Kit', { phone }));
  expect(find([partial, best], query).groups()).toMatchObject({
    best: [best],
    partial: [partial],
  });
});

test.each([
  ['017', ['01775550123', '2025550017']],
  ['01775', ['01775550123', '2025501775']],
  ['0177', ['01775550123', '+491775550123']],
])('%s is at an end of both %j', (query, phones) => {
  const best = phones.map((phone) => person('Kit', { phone }));
  expect(find(best, query).groups()).toMatchObject({ best });
});

test('beside an ending, four digits still start a word of a name', () => {
  const best = [person('Room 0177'), person('Kit', { phone: '2025550177' })];
  const partial = [person('Room 30177')];
  expect(find([...partial, ...best], '0177').groups()).toMatchObject({
    best,
    partial,
  });
});

describe('any typing sequence', () => {
  const contacts = [...CASES, ...CLOSE_NAMES.map(([, name]) => ({ name }))].map(
    ({ name, phone = '5550100' }, index) => ({
      index,
      name,
      phone,
      labelId: [null, 'gig', 'travel'][index % 3],
    }),
  );
  const lists = {
    Active: contacts.filter(({ index }) => index % 5 > 1),
    Archive: contacts.filter(({ index }) => index % 5 <= 1),
  };

  const keys = fc.constantFrom(...'  0012245+-aeimrvlß하한');
  const typedOut = (text) => () =>
    [...text].map((_, at, all) => all.slice(0, at + 1).join(''));
  const edit = fc.oneof(
    { weight: 4, arbitrary: keys.map((key) => (query) => [query + key]) },
    { weight: 3, arbitrary: fc.constant((query) => [query.slice(0, -1)]) },
    keys.map((key) => (query) => [key + query]),
    fc.constantFrom(...CASES.map(({ query }) => query)).map(typedOut),
    fc.constantFrom(...CLOSE_NAMES.map(([query]) => query)).map(typedOut),
  );

  /** Calls `check` at each keystroke, all on one search. */
  const whileTyping = (check) =>
    fc.assert(
      fc.property(
        fc.record({
          region: fc.constantFrom('US', 'GB', 'AR'),
          tab: fc.constantFrom('Active', 'Archive'),
          chip: fc.constantFrom(ALL_LABELS, 'gig', 'none'),
          edits: fc.array(edit, { minLength: 4, maxLength: 10 }),
        }),
        ({ edits, ...view }) => {
          const search = createSearch(lists, view.region);
          let query = '';
          for (const apply of edits) {
            for (query of apply(query)) {
              const words = parseQuery(query);
              if (words.length === 0) continue;
              check(search.find(words, view.tab, view.chip), words, view);
            }
          }
        },
      ),
      { seed: 11, numRuns: 40 },
    );

  // Plainly for letters. For digits, by a search of that contact alone, or
  // beside one whose number the digits end.
  const placeOf = (contact, word, region, others = []) => {
    if (word.groups) {
      const { best, partial } = createSearch(
        { Active: [contact, ...others], Archive: [] },
        region,
      )
        .find([word], 'Active')
        .groups();
      if (best.includes(contact)) return 'best';
      return partial.includes(contact) && 'partial';
    }
    const parts = fold(contact.name).split(' ');
    if (parts.some((_, at) => parts.slice(at).join('').startsWith(word.text))) {
      return 'best';
    }
    return withoutSpaces(parts.join('')).includes(word.text) && 'partial';
  };

  test('puts each match in its group', () =>
    whileTyping((found, words, { region, tab, chip }) => {
      const groups = { best: [], otherLabels: [], otherTab: [], partial: [] };
      const matching = contacts.filter((contact) =>
        words.every((word) => placeOf(contact, word, region)),
      );
      const endedBy = ({ text }) =>
        matching.filter(({ phone }) => phone.endsWith(text)).slice(0, 1);
      for (const contact of matching) {
        const places = words.map((word) =>
          placeOf(contact, word, region, endedBy(word)),
        );
        if (places.includes('partial')) groups.partial.push(contact);
        else if (!lists[tab].includes(contact)) groups.otherTab.push(contact);
        else if (!underChip(contact, chip)) groups.otherLabels.push(contact);
        else groups.best.push(contact);
      }
      const byIndex = (group) => [...group].sort((a, b) => a.index - b.index);
      expect(mapValues(found.groups(), byIndex)).toEqual(groups);
      const shown = (limit) => Object.values(found.groups(limit)).flat();
      expect(shown(5)).toEqual(shown().slice(0, 5));
      const here = matching.filter((contact) => lists[tab].includes(contact));
      expect(found).toMatchObject({
        total: matching.length,
        otherTotal: matching.length - here.length,
        counts: {
          [ALL_LABELS]: here.length,
          [chip]: here.filter((contact) => underChip(contact, chip)).length,
        },
      });
    }));

  test('gives the close matches of a fresh search, and never a match', () =>
    whileTyping((found, words, { region, tab, chip }) => {
      const close = found.close();
      const fresh = createSearch(lists, region).find(words, tab, chip);
      expect(close).toEqual(found.total < SCREENFUL ? fresh.close() : []);
      const shown = [
        ...Object.values(found.groups()).flat(),
        ...close.map(({ contact }) => contact),
      ];
      expect(new Set(shown).size).toBe(shown.length);
    }));
});

import fc from 'fast-check';
import { contactRecord, contactRecords, DAY } from '../../../testing/records';
import { parseQuery } from './query';
import { countByChip, createSearch, searchOf } from './search';

const now = Date.UTC(2027, 0, 6);
const contacts = [
  contactRecord('Mira Old', { now, left: -DAY }),
  contactRecord('Mira Vale', { now, labelId: 'gig' }),
  contactRecord('Kit', { now, left: -5 * DAY }),
];
const namesOf = (list) => list.map(({ name }) => name);
const closeTo = (query, list, tab = 'Active') =>
  searchOf(list, 'US')
    .find(parseQuery(query), tab)
    .close()
    .map(({ contact }) => contact);

test('both tabs share one search of the stored contacts', () => {
  const search = searchOf(contacts, 'US');
  expect(searchOf(contacts, 'US')).toBe(search);
  const { best, otherTab } = search.find(parseQuery('mira'), 'Active').groups();
  expect([best, otherTab].map(namesOf)).toEqual([['Mira Vale'], ['Mira Old']]);
});

test.each([
  ['Active', ['Mira Vale', 'Mira Old']],
  ['Archive', ['Mira Old', 'Mira Vale']],
])('of equally close matches, those in %s come first', (tab, names) =>
  expect(namesOf(closeTo('mirra', contacts, tab))).toEqual(names),
);

describe('the words of close matches', () => {
  const prepared = (list) => {
    let slices = 1;
    while (!searchOf(list, 'US').prepareClose()) slices += 1;
    return slices;
  };

  test('are indexed in slices, and after a change only for that contact', () => {
    const many = contactRecords(500);
    expect(prepared(many)).toBeGreaterThan(5);
    expect(prepared(many)).toBe(1);
    const called = { ...many[5], callCount: 1 };
    const changed = [...many.with(5, called), contactRecord('Zora')];
    expect(prepared(changed)).toBe(1);
    expect(namesOf(closeTo('zorra', changed))).toEqual(['Zora']);
    expect(closeTo('guset', changed)[5]).toBe(called);
  });

  test('follow any changes, however far the slices got', () => {
    const pool = ['Mira Vale', 'Mira Mira', 'Myra', 'Мира', 'Tim', 'Tom Vale']
      .flatMap((name) => [name, name])
      .map((name) => contactRecord(name, { now }));
    const step = fc.record({
      list: fc.shuffledSubarray(pool),
      query: fc.constantFrom('mirra', 'tim vael', 'tam', 'mira tom', undefined),
    });
    fc.assert(
      fc.property(fc.array(step, { minLength: 2 }), (steps) => {
        for (const { list, query } of steps) {
          if (!query) {
            searchOf([...contactRecords(60), ...list], 'US').prepareClose();
            continue;
          }
          const close = closeTo(query, list);
          const fresh = createSearch({ Active: list, Archive: [] }, 'US')
            .find(parseQuery(query), 'Active')
            .close();
          expect(close.map((contact) => pool.indexOf(contact))).toEqual(
            fresh.map(({ contact }) => pool.indexOf(contact)),
          );
        }
      }),
      { seed: 11, numRuns: 100 },
    );
  });
});

test('with no query, each chip counts its contacts', () =>
  expect(countByChip(contacts)).toMatchObject({ all: 3, none: 2, gig: 1 }));

test.each([
  ['arie', 'Anne Marie', 'partial'],
  ['214', 'Flat 214', 'best'],
  ['14', 'Flat 214', 'partial'],
  ['01', 'Kit', 'partial'],
])('%s in %s is among the %s', (query, name, group) =>
  expect(
    searchOf([contactRecord(name)], 'US')
      .find(parseQuery(query), 'Active')
      .groups()[group],
  ).toHaveLength(1),
);

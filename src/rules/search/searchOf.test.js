import { contactRecord, DAY } from '../../../testing/records';
import { parseQuery } from './query';
import { countByChip, searchOf } from './search';

const now = Date.UTC(2027, 0, 6);
const contacts = [
  contactRecord('Mira Old', { now, left: -DAY }),
  contactRecord('Mira Vale', { now, labelId: 'gig' }),
  contactRecord('Kit', { now, left: -5 * DAY }),
];
const namesOf = (list) => list.map(({ name }) => name);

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
  expect(
    namesOf(searchOf(contacts, 'US').find(parseQuery('mirra'), tab).close()),
  ).toEqual(names),
);

test('with no query, each chip counts its contacts', () =>
  expect(countByChip(contacts)).toMatchObject({ all: 3, none: 2, gig: 1 }));

test.each([
  ['arie', 'Anne Marie', 'inside'],
  ['214', 'Flat 214', 'best'],
  ['14', 'Flat 214', 'inside'],
  ['01', 'Kit', 'inside'],
])('%s in %s is among the %s', (query, name, group) =>
  expect(
    searchOf([contactRecord(name)], 'US')
      .find(parseQuery(query), 'Active')
      .groups()[group],
  ).toHaveLength(1),
);

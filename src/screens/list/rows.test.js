import { contactRecord, DAY } from '../../../testing/records';
import { groupedRows, rowsByMonth } from './rows';

test('months break at midnight in the zone that names them, whatever Date’s is', () => {
  setTimeZone('Europe/Berlin');
  const { format } = new Intl.DateTimeFormat('en', {
    month: 'long',
    year: 'numeric',
    timeZone: 'America/New_York',
  });
  const expected = [
    'February 2027',
    '2027-02-01T05:00Z',
    'January 2027',
    '2027-02-01T04:59Z',
    '2027-01-06T12:00Z',
    'January 2026',
    '2026-01-15T00:00Z',
  ];
  const archived = expected
    .filter((each) => each.endsWith('Z'))
    .map((time) =>
      contactRecord(time, { now: Date.parse(time) + DAY, left: -DAY }),
    );
  const rows = rowsByMonth(archived, { month: format });
  expect(rows.map(({ month, contact }) => month ?? contact.name)).toEqual(
    expected,
  );
});

test('an empty group has no heading, and a card has its contact’s id', () => {
  const [ann, bob] = [contactRecord('Ann'), contactRecord('Bob')];
  const rows = groupedRows({ best: [], partial: [ann], close: [bob] });
  expect(rows.map(({ id }) => id)).toEqual([
    'partial',
    ann.id,
    'close',
    bob.id,
  ]);
});

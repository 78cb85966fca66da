import { contactRecord, DAY } from '../../../testing/records';
import { groupedRows, rowsByMonth } from './rows';

test('months break at local midnight', () => {
  setTimeZone('America/New_York');
  const archivedAt = (time) =>
    contactRecord(time, { now: Date.parse(time) + DAY, left: -DAY });
  const rows = rowsByMonth(
    ['2027-02-01T05:00Z', '2027-02-01T04:59Z', '2026-01-15T00:00Z'].map(
      archivedAt,
    ),
  );
  expect(
    rows.map(
      ({ month, contact }) => contact?.name ?? new Date(month).toDateString(),
    ),
  ).toEqual([
    'Mon Feb 01 2027',
    '2027-02-01T05:00Z',
    'Fri Jan 01 2027',
    '2027-02-01T04:59Z',
    'Thu Jan 01 2026',
    '2026-01-15T00:00Z',
  ]);
});

test('a month has one heading', () => {
  const now = Date.UTC(2027, 0, 6);
  const archived = [-DAY, -5 * DAY].map((left) =>
    contactRecord(`Kit ${left}`, { now, left }),
  );
  setTimeZone('UTC');
  expect(rowsByMonth(archived)).toHaveLength(3);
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

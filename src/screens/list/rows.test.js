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

test('an empty group has no heading, and headings shift no card’s key', () => {
  const [a, b, c] = [DAY, -DAY, DAY].map((left) =>
    contactRecord('Kit', { left }),
  );
  const rows = groupedRows({ best: [], inside: [a], close: [b, c] });
  expect(rows.map(({ key }) => key)).toEqual([
    'inside',
    'active 0',
    'close',
    'archived 0',
    'active 1',
  ]);
});

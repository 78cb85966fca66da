import { contactRecord, DAY } from '../../../testing/records';
import { createRowKeys, groupedRows, plainRows, rowsByMonth } from './rows';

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

const [ann, old, bob, cy] = [
  contactRecord('Ann'),
  contactRecord('Old', { left: -DAY }),
  contactRecord('Bob'),
  contactRecord('Cy'),
];

test('an empty group has no heading, and headings shift no card’s key', () => {
  const rows = groupedRows({ best: [], inside: [ann], close: [old, bob] });
  expect(rows.map(createRowKeys())).toEqual([
    'inside',
    'active 0',
    'close',
    'archived 0',
    'active 1',
  ]);
});

test('a card keeps its key, and nobody inherits one, until the keys are new', () => {
  const keyOf = createRowKeys();
  const [, bobs] = plainRows([ann, bob]).map(keyOf);
  expect(plainRows([cy, bob]).map(keyOf)).toEqual(['active 2', bobs]);
  expect(plainRows([cy]).map(createRowKeys())).toEqual(['active 0']);
});

import { datesOf } from './dates';

const now = Date.UTC(2027, 0, 6);
const plain = (text) => text.replace(/\s/g, ' ');

test.each([
  [true, '2027-01-06T00:05Z', 'Wed, Jan 6, 00:05'],
  [true, '2027-01-06T15:30Z', 'Wed, Jan 6, 15:30'],
  [false, '2027-01-06T00:05Z', 'Wed, Jan 6, 12:05 AM'],
  [false, '2028-01-06T15:30Z', 'Thu, Jan 6, 2028, 3:30 PM'],
])('with the 24-hour switch %s, %s reads %s', (uses24HourClock, at, text) => {
  expect(plain(datesOf({ locale: { uses24HourClock }, now }).moment(at))).toBe(
    text,
  );
});

test('a day shows its year only in another year, and a month always', () => {
  const { day, month } = datesOf({ locale: {}, now });
  expect([day('2027-03-04T12:00Z'), day('2026-03-04T12:00Z')]).toEqual([
    'Mar 4',
    'Mar 4, 2026',
  ]);
  expect(month('2027-03-04T12:00Z')).toBe('March 2027');
});

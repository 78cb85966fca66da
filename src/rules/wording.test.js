import { contactRecord, contactRecords, DAY } from '../../testing/records';
import {
  describeCap,
  describeEvent,
  describePeriod,
  describeStatus,
  sentence,
} from './wording';

test.each([
  ['created', 'created 1h', 'Created for 1 hour'],
  ['extended', 'extended 1d', 'Extended for 1 day'],
  ['extended', 'extended 45d', 'Extended for 45 days'],
  ['restored', 'restored 1m', 'Restored for 1 month'],
  ['extended', 'extended 1h, sooner', 'Shortened to 1 hour'],
  ['restored', null, 'Restored'],
  ['extended', 'by x2d', 'Extended (by x2d)'],
  ['extended', 'by 2dx', 'Extended (by 2dx)'],
  ['edited', 'name, number', 'Edited name, number'],
  ['archived', 'expired', 'Archived when its timer ended'],
  ['called', 'twice', 'Called'],
  ['saved_to_phone', null, 'Saved to phone'],
])('%s with %j reads %s', (type, detail, text) =>
  expect(describeEvent({ type, detail })).toBe(text),
);

test.each([
  [25, 'at a time. Archive one to make room'],
  [26, 'at a time, and you have 26. Archive 2 to make room'],
])('with %i active, the cap says what makes room', (count, end) =>
  expect(
    describeCap([
      ...contactRecords(count),
      contactRecord('Old', { left: -DAY }),
    ]),
  ).toBe(`You can have 25 active contacts ${end}`),
);

test.each([
  ['P3D', '3 days'],
  ['P1W', 'week'],
  ['P12M', '12 months'],
  ['P1Y', 'year'],
])('%s is %s', (period, text) => expect(describePeriod(period)).toBe(text));

test.each([
  [5 * DAY, '5d left', false],
  [2 * DAY, '2d left', true],
  [-DAY, 'Archived Jan 10', false],
])('a contact with %i ms left reads %s', (left, status, soon) => {
  const now = 10 * DAY;
  expect(
    describeStatus(contactRecord('Kit', { now, left }), { now, locale: {} }),
  ).toEqual({ status, soon });
});

test.each([
  ['Jan 10', 'Jan 10.'],
  ['10. Jan.', '10. Jan.'],
])('%s ends a sentence as %s', (date, ended) =>
  expect(sentence(date)).toBe(ended),
);

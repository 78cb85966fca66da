import fc from 'fast-check';
import { EXPIRY_CASES } from '../../testing/cases/expiry';
import { contactRecord, DAY, HOUR, MINUTE } from '../../testing/records';
import { timerById } from '../config/timers';
import {
  countdown,
  expiresSoon,
  expiryFrom,
  readCustomTimer,
  reminderFor,
} from './expiry';

const now = Date.UTC(2027, 0, 6);
const withLeft = (left) => contactRecord('Kit', { now, left });

test.each(EXPIRY_CASES)('in %s, %s plus %s', (zone, from, timer, expected) => {
  setTimeZone(zone);
  expect(expiryFrom(Date.parse(from), timerById(timer))).toBe(
    Date.parse(expected),
  );
});

test('custom days keep the wall-clock time', () => {
  setTimeZone('America/New_York');
  const { timer } = readCustomTimer(' ３ ');
  expect(expiryFrom(Date.parse('2027-03-13T12:00:00-05:00'), timer)).toBe(
    Date.parse('2027-03-16T12:00:00-04:00'),
  );
});

test.each(['', '0', '366', '1.5', '-3', '1e2', 'ten'])(
  '%j is no number of days',
  (typed) => expect(readCustomTimer(typed).error).toMatch(/1 to 365/),
);

test.each([
  [2 * DAY + 4 * HOUR, '2d 4h left'],
  [7 * DAY - 1, '7d left'],
  [DAY, '24h left'],
  [HOUR + 5 * MINUTE, '1h 5m left'],
  [1, '1m left'],
])('%i ms reads %s', (left, text) =>
  expect(countdown(withLeft(left), now)).toBe(text),
);

test('a countdown never reads zero or negative', () =>
  fc.assert(
    fc.property(fc.integer(), (left) => {
      expect(countdown(withLeft(left), now)).toMatch(
        /^([1-9]\d*[dhm] ){1,2}left$/,
      );
    }),
  ));

test('amber starts under three days', () => {
  expect(expiresSoon(withLeft(3 * DAY), now)).toBe(false);
  expect(expiresSoon(withLeft(3 * DAY - 1), now)).toBe(true);
});

test.each([
  [true, 1, { coming: true, due: false }],
  [true, 0, { coming: false, due: true }],
  [false, 1, { coming: false, due: false }],
  [false, 0, { coming: false, due: false }],
])('with reminders %s, one %i ms ahead is %j', (remindersEnabled, ahead, is) =>
  expect(reminderFor(now + 3 * DAY + ahead, { remindersEnabled }, now)).toEqual(
    {
      ...is,
      at: now + ahead,
    },
  ),
);

test.each([
  [1, '1 day'],
  [365, '365 days'],
])('%i is the custom timer %s', (days, name) =>
  expect(readCustomTimer(`${days}`)).toEqual({
    timer: { id: `${days}d`, name, add: { days }, custom: true },
  }),
);

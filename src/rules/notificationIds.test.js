import { contactRecord, DAY } from '../../testing/records';
import {
  notificationId,
  readNotificationId,
  stampNotificationIds,
} from './notificationIds';

const now = Date.UTC(2027, 0, 6);

test('an id gives its kind, its contact and when it fires', () => {
  expect(readNotificationId(`reminder.${now}.a-b.c`)).toEqual({
    kind: 'reminder',
    contactId: 'a-b.c',
    time: now,
    fireAt: now - 3 * DAY,
  });
  expect(readNotificationId(`expiry.${now}.a`).fireAt).toBe(now);
  expect(readNotificationId(`-expiry.${now}.a`).contactId).toBeUndefined();
});

test.each([
  [3 * DAY + 1, true, ['reminder', 'expiry']],
  [3 * DAY + 1, false, ['expiry']],
  [3 * DAY, true, ['expiry']],
  [-1, true, []],
])(
  '%i ms left with reminders %s: ids for %j',
  (left, remindersEnabled, kinds) => {
    const idOf = (kind) =>
      kinds.includes(kind) ? notificationId(kind, now + left, 'id-Mira') : null;
    const right = contactRecord('Mira', {
      now,
      left,
      reminderNotificationId: idOf('reminder'),
      expiryNotificationId: idOf('expiry'),
    });
    const data = { contacts: [right], settings: { remindersEnabled } };
    expect(stampNotificationIds(data, now)).toBe(data);
    for (const field of ['reminderNotificationId', 'expiryNotificationId']) {
      const contacts = [{ ...right, [field]: 'old' }];
      expect(stampNotificationIds({ ...data, contacts }, now)).toEqual(data);
    }
  },
);

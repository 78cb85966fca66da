import { MAX_PENDING_NOTIFICATIONS as LIMIT } from '../config/limits';
import { expiryOf, reminderTime } from './expiry';
import { activeContacts } from './lists';
import {
  isStillTrue,
  notificationId,
  readNotificationId,
} from './notificationIds';

export const REMINDER_ACTIONS = [
  { id: 'extend', title: 'Extend 1 week' },
  { id: 'save', title: 'Save to phone' },
];

const reminderFor = (contact) => ({
  id: notificationId('reminder', expiryOf(contact), contact.id),
  fireAt: reminderTime(expiryOf(contact)),
  title: `${contact.name} expires in 3 days`,
  body: 'Extend the timer, save it to your phone, or let it go.',
  actions: REMINDER_ACTIONS,
});

const expiryNoticeFor = (contact) => ({
  id: notificationId('expiry', expiryOf(contact), contact.id),
  fireAt: expiryOf(contact),
  title: `${contact.name} has expired`,
  body: 'The contact was archived. You can restore it at any time.',
  actions: [],
});

const refillAt = (fireAt) => ({
  id: notificationId('refill', fireAt),
  fireAt,
  title: 'More contacts are due',
  body: 'Open the app to keep your reminders coming.',
  actions: [],
});

// The contacts are in order of expiry, so what is still to come is a tail.
const soonest = (contacts, timeOf, now) => {
  const first = contacts.findIndex((contact) => timeOf(contact) > now);
  return first < 0 ? [] : contacts.slice(first, first + LIMIT + 1);
};

/** What should be pending on the device, soonest first. */
export const planNotifications = ({ contacts, settings }, now) => {
  const active = activeContacts(contacts);
  const reminded = settings.remindersEnabled
    ? soonest(active, (contact) => reminderTime(expiryOf(contact)), now)
    : [];
  const all = [
    ...reminded.map(reminderFor),
    ...soonest(active, expiryOf, now).map(expiryNoticeFor),
  ].sort((a, b) => a.fireAt - b.fireAt);
  if (all.length <= LIMIT) return all;

  // Right after the last one set, which leaves time before the first one unset.
  const kept = all.slice(0, LIMIT - 1);
  const fireAt = Math.min(kept.at(-1).fireAt + 60_000, all[LIMIT - 1].fireAt);
  return [...kept, refillAt(fireAt)];
};

/**
 * The ids on the device that have to go. Android delivers late, so one that is
 * due and still true stays pending.
 */
export const outdatedIds = ({ pending, displayed }, plan, data, now) => {
  const planned = new Set(plan.map(({ id }) => id));
  const isLate = (id) =>
    readNotificationId(id).fireAt <= now && isStillTrue(id, data);
  return [
    ...pending.filter((id) => !isLate(id)),
    ...displayed.map(({ id }) => id).filter((id) => !isStillTrue(id, data)),
  ].filter((id) => !planned.has(id));
};

import { MAX_PENDING_NOTIFICATIONS as LIMIT } from '../config/limits';
import { expiryOf, reminderFor, reminderTime } from './expiry';
import { activeContacts, contactById, isActive, ranOut } from './lists';
import { notificationId, readNotificationId } from './notificationIds';

export const REMINDER_ACTIONS = [
  { id: 'extend', title: 'Extend 1 week' },
  { id: 'save', title: 'Save to phone' },
];

const reminderNoticeFor = (contact) => ({
  id: notificationId('reminder', expiryOf(contact), contact.id),
  fireAt: reminderTime(expiryOf(contact)),
  title: `${contact.name} expires in 3 days`,
  body: contact.savedToPhone
    ? 'It is already in your address book. Extend the timer, or let it go.'
    : 'Extend the timer, save it to your phone, or let it go.',
  actions: REMINDER_ACTIONS,
});

const expiryNoticeFor = (contact) => ({
  id: notificationId('expiry', expiryOf(contact), contact.id),
  fireAt: expiryOf(contact),
  title: `${contact.name} has expired`,
  body: 'The contact was archived. You can restore it at any time.',
  // It asks for nothing, and may come at night.
  silent: true,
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
const soonest = (contacts, isToCome) => {
  const first = contacts.findIndex((contact) => isToCome(expiryOf(contact)));
  return first < 0 ? [] : contacts.slice(first, first + LIMIT + 1);
};

/** What should be pending on the device, soonest first. */
export const planNotifications = ({ contacts, settings }, now) => {
  const active = activeContacts(contacts);
  const reminds = (expiry) => reminderFor(expiry, settings, now).coming;
  const all = [
    ...soonest(active, reminds).map(reminderNoticeFor),
    ...soonest(active, (expiry) => expiry > now).map(expiryNoticeFor),
  ].sort((a, b) => a.fireAt - b.fireAt);
  if (all.length <= LIMIT) return all;

  // Right after the last one set, which leaves time before the first one unset.
  const kept = all.slice(0, LIMIT - 1);
  const fireAt = Math.min(kept.at(-1).fireAt + 60_000, all[LIMIT - 1].fireAt);
  return [...kept, refillAt(fireAt)];
};

/** The notice with that id as it reads today, if it would be true now. */
const trueNotice = (id, { contacts, settings }, now) => {
  const { kind, contactId, time } = readNotificationId(id);
  const contact = contactById(contacts, contactId);
  if (!contact || expiryOf(contact) !== time) return undefined;
  if (kind === 'reminder') {
    const { due } = reminderFor(time, settings, now);
    return isActive(contact) && due ? reminderNoticeFor(contact) : undefined;
  }
  const expired = isActive(contact) ? time <= now : ranOut(contact);
  return expired ? expiryNoticeFor(contact) : undefined;
};

/**
 * The ids on the device that have to go. Android delivers late, so one that is
 * due and true stays pending. One from the tray may also be in the plan, if the
 * clock went back.
 */
export const outdatedIds = ({ pending, displayed }, plan, data, now) => {
  const planned = new Set(plan.map(({ id }) => id));
  const isLate = (id) => trueNotice(id, data, now)?.fireAt <= now;
  return [
    ...pending.filter((id) => !planned.has(id) && !isLate(id)),
    ...displayed
      .filter(({ id, title }) => trueNotice(id, data, now)?.title !== title)
      .map(({ id }) => id),
  ];
};

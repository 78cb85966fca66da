// An id names its kind, the expiry it speaks of, and its contact. So the id
// alone tells whether a notification on the device is still true.
import { weakMapMemoize } from 'reselect';
import { expiryOf, reminderFor, reminderTime } from './expiry';
import { isActive } from './lists';

export const notificationId = (kind, time, contactId = '') =>
  `${kind}.${time}.${contactId}`;

export const readNotificationId = (id) => {
  const [, kind, stamp, contactId] = /^(\w+)\.(\d+)\.(.*)$/.exec(id) ?? [];
  const time = Number(stamp);
  const fireAt = kind === 'reminder' ? reminderTime(time) : time;
  return { kind, contactId, time, fireAt };
};

const idsOf = weakMapMemoize((contact) => {
  const expiry = expiryOf(contact);
  return {
    time: expiry,
    reminder: notificationId('reminder', expiry, contact.id),
    expiry: notificationId('expiry', expiry, contact.id),
  };
});

/** Brings each contact's two notification id fields up to date. */
export const stampNotificationIds = (data, now) => {
  let changed = false;
  const contacts = data.contacts.map((contact) => {
    const ids = isActive(contact) ? idsOf(contact) : undefined;
    const reminds = ids && reminderFor(ids.time, data.settings, now).coming;
    const reminderNotificationId = reminds ? ids.reminder : null;
    const expiryNotificationId = ids?.expiry ?? null;
    if (
      contact.reminderNotificationId === reminderNotificationId &&
      contact.expiryNotificationId === expiryNotificationId
    ) {
      return contact;
    }
    changed = true;
    return { ...contact, reminderNotificationId, expiryNotificationId };
  });
  return changed ? { ...data, contacts } : data;
};

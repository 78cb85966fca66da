export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const iso = (time) => new Date(time).toISOString();

/** A stored contact that expires `left` ms after `now`; archived if negative. */
export const contactRecord = (
  name,
  { now = Date.now(), left = 10 * DAY, ...fields } = {},
) => ({
  id: `id-${name}`,
  name,
  phone: '5550100',
  labelId: null,
  status: left > 0 ? 'active' : 'archived',
  createdAt: iso(now - 40 * DAY),
  expiresAt: iso(now + left),
  timerChoice: '1m',
  archivedAt: left > 0 ? null : iso(now + left),
  savedToPhone: false,
  deviceContactId: null,
  callCount: 0,
  messageCount: 0,
  reminderNotificationId: null,
  expiryNotificationId: null,
  ...fields,
});

export const contactRecords = (count, options) =>
  Array.from({ length: count }, (_, index) =>
    contactRecord(`Guest ${index + 1}`, {
      phone: String(5_560_000 + index),
      left: 10 * DAY + index * MINUTE,
      ...options,
    }),
  );

export const eventRecords = (count, contactId) =>
  Array.from({ length: count }, (_, index) => ({
    id: `event-${String(index).padStart(15, '0')}`,
    contactId,
    type: 'called',
    at: iso(Date.UTC(2027, 0, 1) + index * MINUTE),
    detail: null,
  }));

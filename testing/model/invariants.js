import assert from 'node:assert/strict';
import { groupBy } from 'es-toolkit';
import { DAY } from '../records';

const RENEWALS = ['extended', 'restored'];

/** The data in the model's terms, as text that is quick to compare. */
export const summarize = ({ contacts, events }) => {
  const timelines = groupBy(events, ({ contactId }) => contactId);
  const summaryOf = ({ id, name, status, expiresAt, archivedAt }) => ({
    name,
    expiry: Date.parse(expiresAt),
    byHand: status === 'archived' && archivedAt !== expiresAt,
    log: (timelines[id] ?? [])
      .filter(({ type }) => type !== 'archived')
      .map(({ type }) => (RENEWALS.includes(type) ? 'renewed' : type)),
  });
  return JSON.stringify(
    Object.fromEntries(contacts.map((each) => [each.phone, summaryOf(each)])),
  );
};

export const checkTimelines = ({ contacts, events }) => {
  assert.equal(
    new Set(events.map(({ id }) => id)).size,
    events.length,
    'an event is doubled',
  );
  const timelines = groupBy(events, ({ contactId }) => contactId);
  assert.equal(
    Object.keys(timelines).length,
    contacts.length,
    'an event is orphaned',
  );
  for (const contact of contacts) {
    const types = timelines[contact.id].map(({ type }) => type);
    const count = (wanted) => types.filter((type) => type === wanted).length;
    assert.equal(contact.callCount, count('called'), 'call count');
    assert.equal(contact.messageCount, count('messaged'), 'message count');
    assert.equal(
      contact.savedToPhone,
      count('saved_to_phone') > 0,
      'saved to phone',
    );
    const open = count('archived') - count('restored');
    assert.equal(
      open,
      contact.status === 'archived' ? 1 : 0,
      'archived once per restore',
    );
  }
};

/** Works the plan out afresh, without the app's own rule. */
export const checkPending = ({ contacts, settings }, pending, now) => {
  const all = contacts
    .filter(({ status }) => status === 'active')
    .flatMap(({ id, name, expiresAt }) => {
      const expiry = Date.parse(expiresAt);
      assert.ok(expiry > now, 'an expired contact is active');
      const notices = [[expiry, `${id} ${name} has expired`]];
      if (settings.remindersEnabled)
        notices.push([expiry - 3 * DAY, `${id} ${name} expires in 3 days`]);
      return notices.filter(([time]) => time > now);
    })
    .sort(([a], [b]) => a - b);

  const future = pending.filter(({ fireAt }) => Date.parse(fireAt) > now);
  const set = future.filter(({ kind }) => kind !== 'refill');
  const crowded = all.length > 50;
  assert.equal(future.length - set.length, crowded ? 1 : 0, 'refill');
  // By time, then by text: which of several at one instant is left out is free.
  assert.equal(
    set.map(({ fireAt }) => Date.parse(fireAt)).join(),
    all
      .slice(0, crowded ? 49 : 50)
      .map(([time]) => time)
      .join(),
    'pending times',
  );
  const wanted = new Set(all.map((notice) => notice.join()));
  for (const { fireAt, contactId, title } of set) {
    assert.ok(
      wanted.delete(`${Date.parse(fireAt)},${contactId} ${title}`),
      'pending text',
    );
  }

  for (const { kind, contactId, fireAt } of pending.filter(
    (each) => !future.includes(each),
  )) {
    const contact = contacts.find(({ id }) => id === contactId);
    const expiry = Date.parse(fireAt) + (kind === 'reminder' ? 3 * DAY : 0);
    assert.equal(
      Date.parse(contact?.expiresAt),
      expiry,
      'a late one is no longer true',
    );
  }
};

export const checkTray = ({ contacts, settings }, tray, now) => {
  for (const { id, title, fireAt } of tray) {
    const contact = contacts.find((each) => id.endsWith(`.${each.id}`));
    assert.ok(contact, 'the tray names a deleted contact');
    const { name, status, expiresAt, archivedAt } = contact;
    const isReminder = id.startsWith('reminder');
    assert.equal(
      title,
      `${name} ${isReminder ? 'expires in 3 days' : 'has expired'}`,
      'the tray has an old name',
    );
    const isTrue = isReminder
      ? status === 'active' && settings.remindersEnabled && fireAt <= now
      : archivedAt === expiresAt;
    assert.ok(isTrue, 'the tray is untrue');
  }
};

export const checkGone = (values, mayBeStored) => {
  for (const text of values.values()) {
    for (const [, phone] of text.matchAll(/"phone":"(\d+)"/g)) {
      assert.ok(mayBeStored(phone), 'a deleted contact lingers in storage');
    }
  }
};

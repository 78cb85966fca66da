import {
  contactRecord,
  contactRecords,
  DAY,
  eventRecords,
  HOUR,
  iso,
} from '../../testing/records';
import { timerById } from '../config/timers';
import { readCustomTimer } from './expiry';
import * as lifecycle from './lifecycle';

const now = Date.UTC(2027, 0, 6);
const moment = { now, newId: () => 'event' };
const week = timerById('1w');
const custom = readCustomTimer('9').timer;

const mira = (fields) => contactRecord('Mira', { now, ...fields });
const byHand = (fields) =>
  mira({ status: 'archived', archivedAt: iso(now - DAY), ...fields });
const guests = (count) => contactRecords(count, { now });
const dataOf = (contacts, premiumActive = false) => ({
  contacts,
  events: [],
  settings: { premiumActive },
});

const apply = (rule, data, ...rest) =>
  lifecycle[rule](data, moment, 'id-Mira', ...rest);
const event = (type, detail = null, at = now) => ({
  id: 'event',
  contactId: 'id-Mira',
  type,
  at: iso(at),
  detail,
});

test('a new contact has the whole data model, and sets the default timer', () => {
  const typed = {
    id: 'id-Mira',
    name: 'Mira',
    phone: '5550100',
    labelId: 'gig',
  };
  expect(
    lifecycle.addContact(dataOf([]), moment, { ...typed, timer: week }),
  ).toEqual({
    contacts: [
      mira({ ...typed, left: 7 * DAY, createdAt: iso(now), timerChoice: '1w' }),
    ],
    events: [event('created', 'created 1w')],
    settings: { premiumActive: false, lastTimerChoice: '1w' },
  });
});

test.each([
  [
    'renewContact',
    mira(),
    [week],
    { expiresAt: iso(now + 7 * DAY), timerChoice: '1w' },
    event('extended', 'extended 1w, sooner'),
  ],
  [
    'renewContact',
    mira(),
    [custom],
    { expiresAt: iso(now + 9 * DAY) },
    event('extended', 'extended 9d, sooner'),
  ],
  [
    'renewWithoutShortening',
    byHand(),
    [week],
    mira({ left: 7 * DAY, timerChoice: '1w' }),
    event('restored', 'restored 1w'),
  ],
  [
    'renewWithoutShortening',
    mira({ left: 7 * DAY - 1 }),
    [week],
    mira({ left: 7 * DAY, timerChoice: '1w' }),
    event('extended', 'extended 1w'),
  ],
  ['restoreAsBefore', byHand(), [], mira(), event('restored')],
  [
    'archiveContact',
    mira(),
    [],
    { status: 'archived', archivedAt: iso(now) },
    event('archived'),
  ],
  [
    'editContact',
    mira(),
    [{ name: 'Kit', callCount: 9 }],
    { name: 'Kit' },
    event('edited', 'name'),
  ],
  [
    'editContact',
    mira(),
    [{ phone: '911', labelId: 'gig' }],
    { phone: '911', labelId: 'gig' },
    event('edited', 'number, label'),
  ],
  ['logOutreach', mira(), ['called'], { callCount: 1 }, event('called')],
  ['logOutreach', mira(), ['messaged'], { messageCount: 1 }, event('messaged')],
  [
    'markSavedToPhone',
    mira(),
    ['7'],
    { savedToPhone: true, deviceContactId: '7' },
    event('saved_to_phone'),
  ],
])(
  '%s changes one contact and logs it (%#)',
  (rule, before, rest, fields, logged) => {
    const others = guests(1);
    expect(apply(rule, dataOf([...others, before], true), ...rest)).toEqual({
      ...dataOf([...others, { ...before, ...fields }], true),
      events: [logged],
    });
  },
);

test.each([
  ['restoreAsBefore', mira(), []],
  ['archiveContact', byHand(), []],
  ['editContact', mira(), [{ name: 'Mira' }]],
  ['archiveDue', mira({ left: 1 }), []],
])('%s with nothing to do returns the same data', (rule, contact, rest) => {
  const data = dataOf([contact]);
  expect(apply(rule, data, ...rest)).toBe(data);
});

test.each([
  ['missing', 'archiveContact', [], []],
  ['premium-only', 'renewContact', [mira()], [custom]],
  ['cap', 'renewContact', [...guests(25), byHand()], [week]],
  ['cap', 'restoreAsBefore', [...guests(25), byHand()], []],
  ['cap', 'addContact', guests(25), []],
  [
    'already-longer',
    'renewWithoutShortening',
    [mira({ left: 7 * DAY })],
    [week],
  ],
  ['too-late', 'restoreAsBefore', [byHand({ left: 0 })], []],
])('%s refuses %s', (reason, rule, contacts, rest) =>
  expect(() => apply(rule, dataOf(contacts), ...rest)).toThrow(reason),
);

test('an active contact can be extended past the cap', () =>
  expect(
    apply('renewContact', dataOf([...guests(30), mira()]), week).events,
  ).toHaveLength(1));

test.each([
  [24, false, false],
  [25, false, true],
  [26, false, true],
  [25, true, false],
])(
  '%i active contacts with premium %s: at the cap is %s',
  (count, premium, is) =>
    expect(
      lifecycle.isAtCap(dataOf([...guests(count), byHand()], premium)),
    ).toBe(is),
);

test.each([
  ['archived by hand with time left', byHand({ left: 1 }), now, true],
  ['archived by hand with none', byHand({ left: 0 }), now, false],
  ['active', mira(), now, false],
  [
    'that ran out before the clock went back',
    mira({ left: -1 }),
    now - DAY,
    false,
  ],
])('undoing for a contact %s', (_, contact, time, can) =>
  expect(lifecycle.canRestoreAsBefore(contact, time)).toBe(can),
);

test.each([0, -HOUR])(
  'a contact with %i ms left is archived as of its expiry',
  (left) => {
    const others = guests(1);
    const due = mira({ left, status: 'active', archivedAt: null });
    expect(lifecycle.archiveDue(dataOf([...others, due]), moment)).toEqual({
      ...dataOf([...others, mira({ left })]),
      events: [event('archived', 'expired', now + left)],
    });
  },
);

test('deleting removes the contact, any double of it, and only its events', () => {
  const kept = { ...dataOf(guests(1)), events: eventRecords(1, 'id-Guest 1') };
  const data = {
    ...kept,
    contacts: [mira(), ...kept.contacts, mira()],
    events: [event('called'), ...kept.events],
  };
  expect(lifecycle.deleteContact(data, 'id-Mira')).toEqual(kept);
  expect(() => lifecycle.deleteContact(kept, 'id-Mira')).toThrow('missing');
});

import { contactRecord, DAY, iso } from '../../testing/records';
import { activeContacts, archivedContacts, ranOut, timelineOf } from './lists';

const now = Date.UTC(2027, 0, 6);
const withLeft = (name, left, fields) =>
  contactRecord(name, { now, left, ...fields });
const namesOf = (contacts) => contacts.map(({ name }) => name).join(' ');

const contacts = [
  withLeft('older', -2 * DAY),
  withLeft('later', 2 * DAY),
  withLeft('byHand', 9 * DAY, { status: 'archived', archivedAt: iso(now) }),
  withLeft('sooner', DAY),
  withLeft('oldest', -3 * DAY, { archivedAt: null }),
  withLeft('tied', -2 * DAY),
];

test('active contacts come soonest first', () =>
  expect(namesOf(activeContacts(contacts))).toBe('sooner later'));

test('archived contacts come newest first, and the later made of a tie', () =>
  expect(namesOf(archivedContacts(contacts))).toBe('byHand tied older oldest'));

test('a contact ran out unless it was archived before its expiry', () =>
  expect(namesOf(archivedContacts(contacts).filter(ranOut))).toBe(
    'tied older oldest',
  ));

const eventsOf = (...lines) =>
  lines.map((line) => {
    const [type, detail = null, contactId = 'id-Mira'] = line.split(':');
    return { type, detail, contactId };
  });

test('a timeline is the contact’s own events, last logged first', () =>
  expect(
    timelineOf(eventsOf('created', 'called::other', 'messaged'), 'id-Mira'),
  ).toEqual(eventsOf('messaged', 'created')));

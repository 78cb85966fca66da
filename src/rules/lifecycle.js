// Each rule takes the data and a moment, { now, newId }, and returns the next
// data or throws a Refusal.
import { takeWhile } from 'es-toolkit/array/takeWhile';
import { pick } from 'es-toolkit/object/pick';
import { FREE_ACTIVE_CONTACTS } from '../config/limits';
import { expiryFrom, expiryOf } from './expiry';
import { activeContacts, contactById, isActive, ranOut } from './lists';
import { Refusal } from './Refusal';

/** The fields that the owner fills in, each with its word in the timeline. */
const EDITABLE = { name: 'name', phone: 'number', labelId: 'label' };

export const editableOf = (contact) => pick(contact, Object.keys(EDITABLE));

const iso = (time) => new Date(time).toISOString();

const eventAt = ({ now, newId }, contactId, type, detail = null) => ({
  id: newId(),
  contactId,
  type,
  at: iso(now),
  detail,
});

const requireContact = (data, id) => {
  const contact = contactById(data.contacts, id);
  if (!contact) throw new Refusal('missing');
  return contact;
};

export const isAtCap = ({ contacts, settings }) =>
  !settings.premiumActive &&
  activeContacts(contacts).length >= FREE_ACTIVE_CONTACTS;

const requireRoom = (data) => {
  if (isAtCap(data)) throw new Refusal('cap');
};

const amend = (data, moment, contact, fields, type, detail) => ({
  ...data,
  contacts: data.contacts.map((each) =>
    each === contact ? { ...contact, ...fields } : each,
  ),
  events: data.events.concat(eventAt(moment, contact.id, type, detail)),
});

export const changeSettings = (data, fields) => ({
  ...data,
  settings: { ...data.settings, ...fields },
});

/** Archives what has expired, dated at its expiry however late this runs. */
export const archiveDue = (data, moment) => {
  const due = new Set(
    takeWhile(
      activeContacts(data.contacts),
      (contact) => expiryOf(contact) <= moment.now,
    ),
  );
  if (due.size === 0) return data;
  return {
    ...data,
    contacts: data.contacts.map((contact) =>
      due.has(contact)
        ? { ...contact, status: 'archived', archivedAt: contact.expiresAt }
        : contact,
    ),
    events: data.events.concat(
      [...due].map((contact) => ({
        ...eventAt(moment, contact.id, 'archived', 'expired'),
        at: contact.expiresAt,
      })),
    ),
  };
};

export const addContact = (data, moment, entry) => {
  requireRoom(data);
  const { id, timer } = entry;
  return {
    ...changeSettings(data, { lastTimerChoice: timer.id }),
    contacts: data.contacts.concat({
      id,
      ...editableOf(entry),
      status: 'active',
      createdAt: iso(moment.now),
      expiresAt: iso(expiryFrom(moment.now, timer)),
      timerChoice: timer.id,
      archivedAt: null,
      savedToPhone: false,
      deviceContactId: null,
      callCount: 0,
      messageCount: 0,
      reminderNotificationId: null,
      expiryNotificationId: null,
    }),
    events: data.events.concat(
      eventAt(moment, id, 'created', `created ${timer.id}`),
    ),
  };
};

/** Starts a new timer from now: an extend if active, a restore if archived. */
export const renewContact = (data, moment, id, timer) => {
  const contact = requireContact(data, id);
  if (timer.custom && !data.settings.premiumActive) {
    throw new Refusal('premium-only');
  }
  if (!isActive(contact)) requireRoom(data);
  const type = isActive(contact) ? 'extended' : 'restored';
  const expiry = expiryFrom(moment.now, timer);
  const sooner = isActive(contact) && expiry < expiryOf(contact);
  const fields = {
    status: 'active',
    archivedAt: null,
    expiresAt: iso(expiry),
    timerChoice: timer.custom ? contact.timerChoice : timer.id,
  };
  const detail = `${type} ${timer.id}${sooner ? ', sooner' : ''}`;
  return amend(data, moment, contact, fields, type, detail);
};

export const canRestoreAsBefore = (contact, now) =>
  !isActive(contact) && !ranOut(contact) && expiryOf(contact) > now;

export const renewWithoutShortening = (data, moment, id, timer) => {
  const contact = requireContact(data, id);
  if (isActive(contact) && expiryOf(contact) >= expiryFrom(moment.now, timer)) {
    throw new Refusal('already-longer');
  }
  return renewContact(data, moment, id, timer);
};

/** Undoes archiving by hand, while the old expiry lies ahead. */
export const restoreAsBefore = (data, moment, id) => {
  const contact = requireContact(data, id);
  if (isActive(contact)) return data;
  if (!canRestoreAsBefore(contact, moment.now)) throw new Refusal('too-late');
  requireRoom(data);
  const fields = { status: 'active', archivedAt: null };
  return amend(data, moment, contact, fields, 'restored');
};

export const archiveContact = (data, moment, id) => {
  const contact = requireContact(data, id);
  const fields = { status: 'archived', archivedAt: iso(moment.now) };
  return isActive(contact)
    ? amend(data, moment, contact, fields, 'archived')
    : data;
};

/** A field that `edits` leaves out stays as it is. */
export const editContact = (data, moment, id, edits) => {
  const contact = requireContact(data, id);
  const changed = Object.keys(EDITABLE).filter(
    (field) => field in edits && edits[field] !== contact[field],
  );
  if (changed.length === 0) return data;
  const detail = changed.map((field) => EDITABLE[field]).join(', ');
  return amend(data, moment, contact, pick(edits, changed), 'edited', detail);
};

const COUNTERS = { called: 'callCount', messaged: 'messageCount' };

export const logOutreach = (data, moment, id, type) => {
  const contact = requireContact(data, id);
  const counter = COUNTERS[type];
  const fields = { [counter]: contact[counter] + 1 };
  return amend(data, moment, contact, fields, type);
};

export const markSavedToPhone = (data, moment, id, deviceContactId) => {
  const contact = requireContact(data, id);
  const fields = { savedToPhone: true, deviceContactId };
  return amend(data, moment, contact, fields, 'saved_to_phone');
};

export const deleteContact = (data, id) => {
  requireContact(data, id);
  return {
    ...data,
    contacts: data.contacts.filter((contact) => contact.id !== id),
    events: data.events.filter((event) => event.contactId !== id),
  };
};

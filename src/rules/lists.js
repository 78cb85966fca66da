import { weakMapMemoize } from 'reselect';
import { expiryOf } from './expiry';

export const isActive = (contact) => contact.status === 'active';

export const archiveTimeOf = (contact) =>
  Date.parse(contact.archivedAt ?? contact.expiresAt);

/** Whether an archived contact's timer ended, as against archiving by hand. */
export const ranOut = (contact) => archiveTimeOf(contact) >= expiryOf(contact);

const sortedBy = (contacts, rank) =>
  contacts
    .map((contact) => ({ contact, rank: rank(contact) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ contact }) => contact);

/** Soonest expiry first. */
export const activeContacts = weakMapMemoize((contacts) =>
  sortedBy(contacts.filter(isActive), expiryOf),
);

/** Most recently archived first. */
export const archivedContacts = weakMapMemoize((contacts) =>
  sortedBy(
    contacts.filter((contact) => !isActive(contact)).reverse(),
    (contact) => -archiveTimeOf(contact),
  ),
);

/** Whether two sets of contacts show the same active people in the same order. */
export const inSameOrder = (some, others) => {
  const [a, b] = [activeContacts(some), activeContacts(others)];
  return (
    a === b ||
    (a.length === b.length && a.every(({ id }, at) => id === b[at].id))
  );
};

/** The start of a sorted list that passes `test`, and the rest, with few calls of it. */
export const splitSorted = (list, test) => {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (test(list[middle])) low = middle + 1;
    else high = middle;
  }
  return [list.slice(0, low), list.slice(low)];
};

export const contactById = (contacts, id) =>
  contacts.find((contact) => contact.id === id);

/** Newest first by the order of logging, which a clock change cannot upset. */
export const timelineOf = (events, contactId) =>
  events.filter((event) => event.contactId === contactId).reverse();

// Lays contacts out as a list's rows: { id, group, contact } for a card, and
// { id, group } or { id, month } for a heading.
import { archiveTimeOf, splitSorted } from '../../rules/lists';

const card = (contact, group) => ({ id: contact.id, group, contact });

export const plainRows = (contacts) => contacts.map((contact) => card(contact));

/**
 * `archived` is newest first. A month ends where its name changes, since after a
 * flight Hermes's Date keeps the old zone while its Intl takes the new.
 */
export const rowsByMonth = (archived, dates) => {
  if (archived.length === 0) return [];
  const monthOf = (contact) => dates.month(archiveTimeOf(contact));
  const month = monthOf(archived[0]);
  const [own, older] = splitSorted(archived, (each) => monthOf(each) === month);
  return [{ id: month, month }].concat(
    plainRows(own),
    rowsByMonth(older, dates),
  );
};

/** `groups` holds the contacts of each group, by its name. */
export const groupedRows = (groups) => {
  const rows = [];
  for (const [group, contacts] of Object.entries(groups)) {
    if (contacts.length > 0) rows.push({ id: group, group });
    contacts.forEach((contact) => rows.push(card(contact, group)));
  }
  return rows;
};

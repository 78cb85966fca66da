// Lays contacts out as a list's rows: { id, group, contact } for a card, and
// { id, group } or { id, month } for a heading.
import { startOfMonth } from 'date-fns/startOfMonth';
import { archiveTimeOf } from '../../rules/lists';

const card = (contact, group) => ({ id: contact.id, group, contact });

export const plainRows = (contacts) => contacts.map((contact) => card(contact));

/** `archived` is newest first. */
export const rowsByMonth = (archived) => {
  const rows = [];
  let month = Infinity;
  for (const contact of archived) {
    if (archiveTimeOf(contact) < month) {
      month = startOfMonth(archiveTimeOf(contact)).getTime();
      rows.push({ id: String(month), month });
    }
    rows.push(card(contact));
  }
  return rows;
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

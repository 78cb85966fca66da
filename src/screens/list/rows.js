// Lays contacts out as a list's rows: { key, group, contact } for a card, and
// { key, group } or { key, month } for a heading.
import { startOfMonth } from 'date-fns/startOfMonth';
import { archiveTimeOf } from '../../rules/lists';

// A card's key is its place among the cards of its kind. A keystroke replaces
// most of them, and refilling a card is cheaper than making one.
const cardMaker = () => {
  const made = { active: 0, archived: 0 };
  return (contact, group) => ({
    key: `${contact.status} ${made[contact.status]++}`,
    group,
    contact,
  });
};

export const plainRows = (contacts) => {
  const card = cardMaker();
  return contacts.map((contact) => card(contact));
};

/** `archived` is newest first. */
export const rowsByMonth = (archived) => {
  const card = cardMaker();
  const rows = [];
  let month = Infinity;
  for (const contact of archived) {
    if (archiveTimeOf(contact) < month) {
      month = startOfMonth(archiveTimeOf(contact)).getTime();
      rows.push({ key: String(month), month });
    }
    rows.push(card(contact));
  }
  return rows;
};

/** `groups` holds the contacts of each group, by its name. */
export const groupedRows = (groups) => {
  const card = cardMaker();
  const rows = [];
  for (const [group, contacts] of Object.entries(groups)) {
    if (contacts.length > 0) rows.push({ key: group, group });
    contacts.forEach((contact) => rows.push(card(contact, group)));
  }
  return rows;
};

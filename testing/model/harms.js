// Ways to corrupt the stored texts, given one stored contact. Only `truncated`
// may cost a contact.
const rewrite = (values, key, change) =>
  values.set(key, JSON.stringify(change(JSON.parse(values.get(key)))));

const truncate = (values, key) =>
  values.set(
    key,
    values.get(key).slice(0, -Math.ceil(values.get(key).length / 3)),
  );

export const HARMS = {
  wrongField: (values, { id }) =>
    rewrite(values, 'contacts', (contacts) =>
      contacts.map((each) =>
        each.id === id ? { ...each, timerChoice: 'soon' } : each,
      ),
    ),
  brokenTwin: (values, contact) =>
    rewrite(values, 'contacts', (contacts) => [
      { ...contact, id: undefined, expiresAt: null },
      ...contacts,
    ]),
  brokenEvent: (values, { id }) =>
    rewrite(values, 'events', (events) => [...events, { contactId: id }]),
  strayPart(values) {
    values.set('contacts.0', values.get('contacts'));
    values.set('contacts', '[]');
  },
  settings: (values) => truncate(values, 'settings'),
  labels: (values) => truncate(values, 'labels'),
  truncated: (values) =>
    ['contacts', 'events'].forEach((key) => truncate(values, key)),
};

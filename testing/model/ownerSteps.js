// Each returns `act`, which does the step to the app and resolves to its result
// if it was confirmed, and `apply`, which does it to the model's contacts.
// The model
// keys contacts by phone, which is unique here and never edited.
import { timerById } from '../../src/config/timers';
import { expiryFrom } from '../../src/rules/expiry';

const confirmed = async (action) => {
  const result = await action;
  if (result.refused || result.joined) return false;
  return result.logging ? confirmed(result.logging) : result;
};

/** A change to a contact that was deleted before its turn records nothing. */
const updated = (model, { phone }, fieldsOf) =>
  phone in model
    ? { ...model, [phone]: { ...model[phone], ...fieldsOf(model[phone]) } }
    : model;

const amended = (model, contact, type, fields) =>
  updated(model, contact, ({ log }) => ({ ...fields, log: [...log, type] }));

const renewed = (model, contact, timer, now) =>
  amended(model, contact, 'renewed', {
    expiry: expiryFrom(now, timer),
    byHand: false,
  });

const logging =
  (action, type) =>
  ({ app, contact }) => ({
    act: () => confirmed(app[action](contact.id)),
    apply: (model) => amended(model, contact, type),
  });

const tap = ({ app, run, now, notification, contacts }, { action, twice }) => {
  const contact = contacts.find(({ id }) => notification.endsWith(`.${id}`));
  const week = timerById('1w');
  return {
    async act() {
      (twice ? [1, 2] : [1]).forEach(() => run.phone.tap(notification, action));
      const [taken] = app.takeTaps();
      return action === 'extend' && taken && confirmed(taken.result);
    },
    apply(model) {
      if (!contact || action !== 'extend') return model;
      const { byHand, expiry } = model[contact.phone] ?? {};
      const shortens =
        contact.status === 'active' &&
        !byHand &&
        expiry > expiryFrom(now, week);
      return shortens ? model : renewed(model, contact, week, now);
    },
  };
};

export const OWNER_STEPS = {
  add: ({ app, now, serial }, { timer }) => {
    const entry = { name: `Name ${serial}`, phone: String(7_000_000 + serial) };
    const record = {
      name: entry.name,
      expiry: expiryFrom(now, timer),
      byHand: false,
      log: ['created'],
    };
    return {
      act: () => confirmed(app.addContact({ ...entry, labelId: null, timer })),
      apply: (model) => ({ ...model, [entry.phone]: record }),
    };
  },
  renew: ({ app, now, contact }, { timer }) => ({
    act: () => confirmed(app.renewContact(contact.id, timer)),
    apply: (model) => renewed(model, contact, timer, now),
  }),
  edit: ({ app, contact, serial }) => ({
    act: () =>
      confirmed(
        app.editContact(contact.id, { ...contact, name: `Name ${serial}` }),
      ),
    apply: (model) =>
      amended(model, contact, 'edited', { name: `Name ${serial}` }),
  }),
  archive: ({ app, contact, now }) => ({
    act: () => confirmed(app.archiveContact(contact.id)),
    // Once the clock has gone back, the model cannot tell who has run out.
    apply: (model, result) =>
      updated(
        model,
        contact,
        ({ expiry }) =>
          expiry > now && result?.was.status !== 'archived' && { byHand: true },
      ),
  }),
  undo: ({ app, contacts, contact: any, now }) => {
    const contact =
      contacts.find(({ archivedAt, expiresAt }) => archivedAt < expiresAt) ??
      any;
    return {
      act: () => confirmed(app.restoreAsBefore(contact.id)),
      apply: (model) => {
        const { byHand, expiry } = model[contact.phone] ?? {};
        return byHand && expiry > now
          ? amended(model, contact, 'renewed', { byHand: false })
          : model;
      },
    };
  },
  remove: ({ app, contact }) => ({
    act: () => confirmed(app.deleteContact(contact.id)),
    apply: ({ [contact.phone]: removed, ...rest }) => rest,
  }),
  call: logging('call', 'called'),
  message: logging('message', 'messaged'),
  saveToPhone: logging('saveToPhone', 'saved_to_phone'),
  tap,
  reminders: ({ app }, { on }) => ({
    act: () => confirmed(app.setRemindersEnabled(on)),
    apply: (model) => model,
  }),
  deleteAll: ({ app }, { really }) => ({
    act: async () => really && confirmed(app.deleteAllData()),
    apply: () => ({}),
  }),
};

// What a contact does with the rest of the phone: dialer and address book.
import { LOG_PATIENCE_MS } from '../config/deadlines';
import { labelById } from '../config/labels';
import { logOutreach, markSavedToPhone } from '../rules/lifecycle';
import { Overdue } from '../rules/Overdue';
import { endsWithin } from '../services/deadlines';

export const createPhoneActions = ({
  change,
  findContact,
  dialer,
  deviceContacts,
}) => {
  // Entries made in the address book but not recorded here, because it answered
  // late or the write failed. A retry records the entry instead of a twin.
  const unrecorded = new Map();

  const withContact = (action) => async (id) => {
    const contact = findContact(id);
    return contact ? action(contact) : { refused: 'missing' };
  };

  const reach = (eventType, open) =>
    withContact(async ({ id, phone }) => {
      let logged;
      try {
        if (!(await dialer.canCall())) return { refused: 'cannot-call' };
        logged = change((data, moment) =>
          logOutreach(data, moment, id, eventType),
        );
        // The call matters more than its log entry, so it goes ahead regardless.
        await endsWithin(logged, LOG_PATIENCE_MS);
        await open(phone);
      } catch {
        return { refused: 'dialer-failed' };
      }
      return logged;
    });

  const saveToPhone = async ({ id, name, phone, labelId }) => {
    const label = labelById(labelId)?.name;
    const note = `From Temp Contacts${label ? `, label: ${label}` : ''}`;
    const entryKey = `${id} ${phone} ${name}`;
    const remember = (created) => unrecorded.set(entryKey, created);
    try {
      if (!(await deviceContacts.requestPermission())) {
        return { refused: 'contacts-denied' };
      }
      if (!unrecorded.has(entryKey)) {
        remember(await deviceContacts.create({ name, phone, note }));
      }
    } catch (error) {
      if (!(error instanceof Overdue))
        return { refused: 'address-book-failed' };
      error.answer.then(remember, () => {});
      return { refused: 'address-book-silent' };
    }
    const { refused } = await change((data, moment) =>
      markSavedToPhone(data, moment, id, unrecorded.get(entryKey)),
    );
    if (refused) return { refused: 'saved-unrecorded' };
    unrecorded.delete(entryKey);
    return {};
  };

  return {
    call: reach('called', (phone) => dialer.call(phone)),
    message: reach('messaged', (phone) => dialer.sms(phone)),
    saveToPhone: withContact(saveToPhone),
  };
};

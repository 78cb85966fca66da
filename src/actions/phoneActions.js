// What a contact does with the rest of the phone: dialer and address book.
import { labelById } from '../config/labels';
import { logOutreach, markSavedToPhone } from '../rules/lifecycle';

export const createPhoneActions = ({
  change,
  findContact,
  dialer,
  deviceContacts,
}) => {
  // Entries made in the address book whose record here failed to save. A retry
  // records the entry instead of making a twin.
  const unrecorded = new Map();

  const withContact = (action) => async (id) => {
    const contact = findContact(id);
    return contact ? action(contact) : { refused: 'missing' };
  };

  const reach = (eventType, open) =>
    withContact(async ({ id, phone }) => {
      if (!(await dialer.canCall())) return { refused: 'cannot-call' };
      const logged = await change((data, moment) =>
        logOutreach(data, moment, id, eventType),
      );
      // The call matters more than its log entry, so it goes ahead regardless.
      return open(phone).then(
        () => logged,
        () => ({ refused: 'dialer-failed' }),
      );
    });

  const saveToPhone = async ({ id, name, phone, labelId }) => {
    const label = labelById(labelId)?.name;
    const note = `From Temp Contacts${label ? `, label: ${label}` : ''}`;
    const entryKey = `${id} ${phone} ${name}`;
    try {
      if (!(await deviceContacts.requestPermission())) {
        return { refused: 'contacts-denied' };
      }
      if (!unrecorded.has(entryKey)) {
        const created = await deviceContacts.create({ name, phone, note });
        unrecorded.set(entryKey, created);
      }
    } catch {
      return { refused: 'address-book-failed' };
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

// What a contact does with the rest of the phone: dialer and address book.
import { labelById } from '../config/labels';
import { LOG_PATIENCE_MS, PHONE_DEADLINE_MS } from '../config/waits';
import { logFailure } from '../log';
import { logOutreach, markSavedToPhone } from '../rules/lifecycle';
import { endsWithin, withDeadline } from '../services/deadlines';

const inTime = (call) => withDeadline(call, PHONE_DEADLINE_MS);

const entryOf = ({ name, phone, labelId }) => {
  const label = labelById(labelId)?.name;
  const note = `From Temp Contacts${label ? `, label: ${label}` : ''}`;
  return { name, phone, note };
};

export const createPhoneActions = ({
  change,
  watch,
  findContact,
  dialer,
  deviceContacts,
}) => {
  // By contact id: each save that is under way, and each that reached the address
  // book but could not be recorded here.
  const saving = new Map();
  const unrecorded = new Set();

  const withContact = (action) => async (id) => {
    const contact = findContact(id);
    return contact ? action(contact) : { refused: 'missing' };
  };

  /** Resolves once the dialer is open, with the promise of how `logging` went. */
  const reach = (eventType, open) =>
    withContact(async ({ id, phone }) => {
      try {
        if (!(await inTime(dialer.canCall())))
          return { refused: 'cannot-call' };
        const logging = change((data, moment) =>
          logOutreach(data, moment, id, eventType),
        );
        // The call matters more than its log entry, so it goes ahead regardless.
        await endsWithin(logging, LOG_PATIENCE_MS);
        await open(phone);
        return { logging };
      } catch (error) {
        logFailure(error);
        return { refused: 'dialer-failed' };
      }
    });

  const save = async (contact) => {
    let entryId;
    try {
      if (!(await deviceContacts.requestPermission())) {
        return { refused: 'contacts-denied' };
      }
      entryId = await watch(
        'addressBook',
        deviceContacts.create(entryOf(contact)),
      );
    } catch (error) {
      logFailure(error);
      return { refused: 'address-book-failed' };
    }
    const { refused } = await change((data, moment) =>
      markSavedToPhone(data, moment, contact.id, entryId),
    );
    // A contact that was deleted meanwhile has nothing to record it on.
    if (!refused || refused === 'missing') return {};
    unrecorded.add(contact.id);
    return { refused: 'saved-unrecorded' };
  };

  return {
    // iOS asks "Call?" and waits for the owner, so that has no deadline.
    call: reach('called', (phone) => dialer.call(phone)),
    message: reach('messaged', (phone) => inTime(dialer.sms(phone))),

    /** If the contact's save is under way, it is `joined`, and ends with that. */
    saveToPhone: withContact(async (contact) => {
      const { id } = contact;
      if (saving.has(id)) return { ...(await saving.get(id)), joined: true };
      saving.set(
        id,
        save(contact).finally(() => saving.delete(id)),
      );
      return saving.get(id);
    }),

    /** Whether Save to phone would give the contact a second entry there. */
    wouldSaveTwice: (contact) =>
      !saving.has(contact.id) &&
      (contact.savedToPhone || unrecorded.has(contact.id)),
  };
};

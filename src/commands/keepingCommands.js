// The commands that keep a contact: add, edit, extend and restore.
import { showToast } from '../providers/toasts';
import { expiryOf } from '../rules/expiry';
import { activeContacts, isActive } from '../rules/lists';
import { contactsWithNumber } from '../rules/numbers/numberForms';
import { AddSheet } from '../sheets/contact/AddSheet';
import { EditSheet } from '../sheets/contact/EditSheet';
import { PremiumModal } from '../sheets/premium/PremiumModal';
import { DuplicateQuestion } from '../sheets/timer/DuplicateQuestion';
import { TimerSheet } from '../sheets/timer/TimerSheet';

const describeRenewal = ({ contact, was }, timer) => {
  if (!isActive(was)) return `restored for ${timer.name}`;
  return expiryOf(contact) < expiryOf(was)
    ? `shortened to ${timer.name}`
    : `extended for ${timer.name}`;
};

export const createKeepingCommands = ({
  app,
  open,
  openAbout,
  attempt,
  filters,
  showContact,
}) => {
  /** Acts, tells `describe(result)`, and brings the contact's card into view. */
  const keep = async ({ name }, action, describe) => {
    const result = await attempt(action, { about: name });
    if (!result) return false;
    showToast(`${result.contact.name} ${describe(result)}`);
    filters.reveal(result.contact.id);
    return true;
  };

  const addNew = (entry) =>
    keep(
      entry,
      () => app.addContact(entry),
      () => `saved for ${entry.timer.name}`,
    );

  const saveEdits = (contact, edits) =>
    keep(
      contact,
      () => app.editContact(contact.id, edits),
      () => 'updated',
    );

  const renewFor = (contact, timer, edits) =>
    keep(
      contact,
      () => app.renewContact(contact.id, timer, edits),
      (result) => describeRenewal(result, timer),
    );

  const restoreAsBefore = (contact) =>
    keep(
      contact,
      () => app.restoreAsBefore(contact.id),
      () => 'restored, as before',
    );

  /** Warns before `renew` would make a number active twice. */
  const unlessTwin = async (contact, renew) => {
    const { data, locale } = app.state.getState();
    const others = isActive(contact) ? [] : activeContacts(data.contacts);
    const [twin] = contactsWithNumber(others, contact.phone, locale.region);
    if (!twin) return renew();
    const answer = await openAbout(twin, (current) => (
      <DuplicateQuestion contact={contact} twin={current} />
    ));
    if (answer === 'open') showContact(twin.id);
    return answer === 'restore' ? renew() : answer === 'open';
  };

  const showChosen = (id) => id && showContact(id);

  return {
    restoreAsBefore,

    add: (draft) =>
      open(AddSheet, { draft, onSave: addNew, onRestore: renewFor }).then(
        showChosen,
      ),

    edit: (contact) =>
      openAbout(contact, (current) => (
        <EditSheet
          contact={current}
          onSave={(edits) => saveEdits(current, edits)}
        />
      )).then(showChosen),

    renew: (contact) =>
      openAbout(contact, (current) => (
        <TimerSheet
          contact={current}
          onTimer={(timer) =>
            unlessTwin(current, () => renewFor(current, timer))
          }
          onAsBefore={() => unlessTwin(current, () => restoreAsBefore(current))}
          onUpgrade={() => open(PremiumModal)}
        />
      )),

    /** Tells how a notification's Extend went, which ran with no screen. */
    finishExtend(contact, { id, result }) {
      // A refusal is tried again, now that premium can be offered.
      const action = async () => ({
        ...(result.refused ? await app.extendFromNotification(id) : result),
        contact,
      });
      return keep(contact, action, () => 'kept for 1 week from now');
    },
  };
};

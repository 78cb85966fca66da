// The commands with a sheet: add, edit, extend and restore.
import { mapValues } from 'es-toolkit/object/mapValues';
import { showToast } from '../providers/toasts';
import { datesOf } from '../rules/dates';
import { expiryOf } from '../rules/expiry';
import { isAtCap } from '../rules/lifecycle';
import { activeContacts, isActive } from '../rules/lists';
import { contactsWithNumber } from '../rules/numbers/numberForms';
import { AddSheet } from '../sheets/contact/AddSheet';
import { EditSheet } from '../sheets/contact/EditSheet';
import { PremiumModal } from '../sheets/premium/PremiumModal';
import { DuplicateQuestion } from '../sheets/timer/DuplicateQuestion';
import { TimerSheet } from '../sheets/timer/TimerSheet';

const STILL_SAVING = 'Your last change is still being saved';

export const createEditingCommands = ({
  app,
  open,
  openAbout,
  attempt,
  rememberPlace,
  filters,
  forms,
  showContact,
}) => {
  /** Acts, tells `describe(result)`, and brings the contact's card into view. */
  const save = async ({ name }, action, describe, options) => {
    const isStillThere = rememberPlace();
    const result = await attempt(action, { about: name, ...options });
    if (!result) return false;
    const { id, name: about } = result.contact;
    showToast(`${about} ${describe(result)}`, { about });
    if (await isStillThere()) filters.reveal(id);
    return true;
  };

  // Extend counts from now, so only the date says what it did.
  const until = ({ expiresAt }) =>
    `until ${datesOf(app.state.getState()).moment(expiresAt)}`;

  const describeRenewal = ({ contact, was }, timer) => {
    if (!isActive(was)) return `restored for ${timer.name}`;
    return expiryOf(contact) < expiryOf(was)
      ? `shortened to ${timer.name}`
      : `extended ${until(contact)}`;
  };

  const addNew = (entry) =>
    save(
      entry,
      () => app.addContact(entry),
      () => `saved for ${entry.timer.name}`,
    );

  const saveEdits = (contact, edits) =>
    save(
      contact,
      () => app.editContact(contact.id, edits),
      () => 'updated',
    );

  const renewFor = (contact, timer, edits) =>
    save(
      contact,
      () => app.renewContact(contact.id, timer, edits),
      (result) => describeRenewal(result, timer),
    );

  const restoreAsBefore = (contact, ifRefused) =>
    save(
      contact,
      () => app.restoreAsBefore(contact.id),
      () => 'restored, as before',
      ifRefused,
    );

  /** Warns before `renew` would make a number active twice. */
  const unlessDuplicate = async (contact, renew) => {
    const { data, locale } = app.state.getState();
    const others = isActive(contact) ? [] : activeContacts(data.contacts);
    const [duplicate] = contactsWithNumber(
      others,
      contact.phone,
      locale.region,
    );
    if (!duplicate) return renew();
    const answer = await openAbout(duplicate, (current) => (
      <DuplicateQuestion contact={contact} duplicate={current} />
    ));
    if (answer === 'open') showContact(duplicate.id);
    return answer === 'restore' ? renew() : answer === 'open';
  };

  const showChosen = (id) => id && showContact(id);

  const add = (prefill) =>
    open(AddSheet, { prefill, onSave: addNew, onRestore: renewFor }).then(
      showChosen,
    );

  const edit = (contact) =>
    openAbout(contact, (current) => (
      <EditSheet
        contact={current}
        onSave={(edits) => saveEdits(current, edits)}
      />
    )).then(showChosen);

  const renew = async (contact) => {
    // No timer is worth choosing while there is no room.
    const atCap = !isActive(contact) && isAtCap(app.state.getState().data);
    if (atCap && !(await open(PremiumModal, { atCap }))) return;
    await openAbout(contact, (current) => (
      <TimerSheet
        contact={current}
        onTimer={(timer) =>
          unlessDuplicate(current, () => renewFor(current, timer))
        }
        onAsBefore={() =>
          unlessDuplicate(current, () => restoreAsBefore(current))
        }
        onUpgrade={() => open(PremiumModal)}
      />
    ));
  };

  // A form would start from data that the running save is about to change.
  const unlessSaving = (openForm) => (subject) =>
    forms.saving
      ? showToast(STILL_SAVING, { icon: 'timer-sand' })
      : openForm(subject);

  return {
    ...mapValues({ add, edit, renew }, unlessSaving),
    restoreAsBefore,

    /** Tells how a notification's Extend went, which ran with no screen. */
    finishExtend(contact, { id, result }) {
      const extend = () => app.extendFromNotification(id);
      // The data may not have been open at the tap.
      const firstTry = result.then((first) =>
        first.refused === 'unreadable' ? extend() : first,
      );
      const describe = (done) => `kept ${until(done.contact)}`;
      return save(contact, extend, describe, { firstTry });
    },
  };
};

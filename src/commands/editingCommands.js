// The commands with a sheet: add, edit, extend and restore.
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

export const createEditingCommands = ({
  app,
  open,
  openAbout,
  attempt,
  rememberPlace,
  filters,
  showContact,
}) => {
  /** Acts, tells `describe(result)`, and brings the contact's card into view. */
  const saveAndReveal = async ({ name }, action, describe, ifRefused) => {
    const isStillThere = rememberPlace();
    const result = await attempt(action, { about: name, ...ifRefused });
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
    saveAndReveal(
      entry,
      () => app.addContact(entry),
      () => `saved for ${entry.timer.name}`,
    );

  const saveEdits = (contact, edits) =>
    saveAndReveal(
      contact,
      () => app.editContact(contact.id, edits),
      () => 'updated',
    );

  const renewFor = (contact, timer, edits) =>
    saveAndReveal(
      contact,
      () => app.renewContact(contact.id, timer, edits),
      (result) => describeRenewal(result, timer),
    );

  const restoreAsBefore = (contact, ifRefused) =>
    saveAndReveal(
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

  return {
    restoreAsBefore,

    add: (prefill) =>
      open(AddSheet, { prefill, onSave: addNew, onRestore: renewFor }).then(
        showChosen,
      ),

    edit: (contact) =>
      openAbout(contact, (current) => (
        <EditSheet
          contact={current}
          onSave={(edits) => saveEdits(current, edits)}
        />
      )).then(showChosen),

    async renew(contact) {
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
    },

    /** Tells how a notification's Extend went, which ran with no screen. */
    finishExtend(contact, { id, result }) {
      let judged = result;
      // It runs again only after a purchase, or if the data was not open yet.
      const action = async () => {
        const first = await judged;
        judged = undefined;
        const again = !first || first.refused === 'unreadable';
        return {
          contact,
          ...(again ? await app.extendFromNotification(id) : first),
        };
      };
      return saveAndReveal(
        contact,
        action,
        () => `kept ${until(app.findContact(contact.id))}`,
      );
    },
  };
};

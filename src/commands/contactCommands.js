// What each button about a contact does: ask, act, tell.
import { mapValues } from 'es-toolkit/object/mapValues';
import { ConfirmModal } from '../components/Modals/ConfirmModal';
import {
  showFailure,
  showRefusal,
  showToast,
  tellingErrors,
} from '../providers/toasts';
import { cachePerObject } from '../rules/cachePerObject';
import { canRestoreAsBefore } from '../rules/lifecycle';
import { isInAddressBook } from '../rules/lists';
import { ContactSheet } from '../sheets/contact/ContactSheet';
import { PremiumModal } from '../sheets/premium/PremiumModal';
import { TimerSheet } from '../sheets/timer/TimerSheet';
import { AboutContact } from './AboutContact';
import { createAttempt } from './attempt';
import { describeRenewal } from './outcomes';
import * as questions from './questions';

const underWayIn = cachePerObject(() => new Set());

/** Each command takes a contact, except `add`, which may take a draft. */
export const createContactCommands = ({ app, open, filters, showContact }) => {
  const attempt = createAttempt(open);
  const openAbout = ({ id }, render) => open(AboutContact, { id, render });
  const ask = (question, contact) =>
    openAbout(contact, (current) => {
      const asked = question(current);
      return asked && <ConfirmModal {...asked} />;
    });

  // On a slow phone a press can be repeated while its action is under way.
  const once = async (name, { id }, action) => {
    const underWay = underWayIn(app);
    const key = `${name} ${id}`;
    if (underWay.has(key)) return undefined;
    underWay.add(key);
    try {
      return await action();
    } finally {
      underWay.delete(key);
    }
  };

  /** Acts, tells `describe(result)`, and brings the contact's card into view. */
  const keep = async ({ name }, action, describe) => {
    const result = await attempt(action, { about: name });
    if (!result) return false;
    showToast(describe(result));
    filters.reveal(result.contact.id);
    return true;
  };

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
      (result) => `${result.contact.name} restored, as before`,
    );

  const addNew = (entry) =>
    keep(
      entry,
      () => app.addContact(entry),
      ({ contact }) => `${contact.name} saved for ${entry.timer.name}`,
    );

  const saveEdits = (contact, edits) =>
    keep(
      contact,
      () => app.editContact(contact.id, edits),
      (result) => `${result.contact.name} updated`,
    );

  const followForm = (answer) => answer && showContact(answer.existingId);

  const archive = async ({ id, name }) => {
    const result = await attempt(() => app.archiveContact(id), { about: name });
    if (!result) return;
    const { contact } = result;
    const undoable = canRestoreAsBefore(contact, app.state.getState().now);
    showToast(`${name} archived`, undoable && (() => restoreAsBefore(contact)));
  };

  const reach = (how) => (contact) =>
    once(how, contact, () =>
      attempt(() => app[how](contact.id), { about: contact.name }),
    );

  const explainPermission = async (contact) => {
    const answer = await ask(questions.openSettings, contact);
    if (answer) await app.device.openSettings();
    if (answer === undefined) {
      showFailure(
        'Not saved: that needs the contacts permission',
        contact.name,
      );
    }
  };

  /** Resolves to true once the contact is saved. */
  const saveToPhone = async (contact) => {
    const saved = isInAddressBook(contact, app.state.getState().data.events);
    if (saved && !(await ask(questions.saveAgain, contact))) return false;
    const result = await once('save', contact, () =>
      app.saveToPhone(contact.id),
    );
    if (!result) return false;
    if (result.refused === 'contacts-denied') await explainPermission(contact);
    else if (result.refused) showRefusal(result.refused, contact.name);
    else {
      showToast(`${contact.name} saved to your phone`);
      if (await ask(questions.archiveToo, contact)) await archive(contact);
    }
    return !result.refused;
  };

  const commands = {
    show: ({ id }) => showContact(id),
    call: reach('call'),
    message: reach('message'),
    archive,
    saveToPhone,

    add: (draft) =>
      open(ContactSheet, { draft, onSave: addNew, onRestore: renewFor }).then(
        followForm,
      ),

    edit: (contact) =>
      openAbout(contact, (current) => (
        <ContactSheet
          contact={current}
          onSave={(edits) => saveEdits(current, edits)}
        />
      )).then(followForm),

    renew: (contact) =>
      openAbout(contact, (current) => (
        <TimerSheet
          contact={current}
          onTimer={(timer) => renewFor(current, timer)}
          onAsBefore={() => restoreAsBefore(current)}
          onUpgrade={() => open(PremiumModal)}
        />
      )),

    async remove(contact) {
      if (!(await ask(questions.remove, contact))) return;
      await attempt(() => app.deleteContact(contact.id), {
        success: `${contact.name} deleted`,
        about: contact.name,
      });
    },

    /** Tells how a notification's Extend went, which ran with no screen. */
    finishExtend(contact, { id, result }) {
      // A refusal is tried again, now that premium can be offered.
      const action = async () => ({
        ...(result.refused ? await app.extendFromNotification(id) : result),
        contact,
      });
      return keep(
        contact,
        action,
        ({ contact }) => `${contact.name} kept for 1 week from now`,
      );
    },
  };
  return mapValues(commands, tellingErrors);
};

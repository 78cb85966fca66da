// What each button about a contact does: ask, act, tell.
import { mapValues } from 'es-toolkit/object/mapValues';
import { Keyboard } from 'react-native';
import { ConfirmModal } from '../components/Modals/ConfirmModal';
import { topKeyOf } from '../providers/overlays';
import { showToast, tellingErrors } from '../providers/toasts';
import { canRestoreAsBefore } from '../rules/lifecycle';
import { AboutContact } from './AboutContact';
import { createAttempt } from './attempt';
import { createKeepingCommands } from './keepingCommands';
import { createPhoneCommands } from './phoneCommands';
import * as questions from './questions';

/**
 * Each command takes a contact, except `add`, which may take a prefill. For a
 * notification, `arrived` resolves to whether its screen was shown, and questions
 * wait for that.
 */
export const createContactCommands = ({
  app,
  overlays,
  filters,
  navigation,
  arrived,
}) => {
  const open = async (...overlay) =>
    !arrived || (await arrived) ? overlays.open(...overlay) : undefined;

  const currentPlace = () => {
    const { name, params } = navigation.getCurrentRoute();
    return `${name} ${params?.contactId} ${topKeyOf(overlays.state.getState())}`;
  };

  // A result can come late, and must not interrupt an owner who has moved on.
  const markPlace = () => {
    const start = arrived?.then(currentPlace) ?? currentPlace();
    return async () => (await start) === currentPlace();
  };

  const showContact = (contactId) => {
    Keyboard.dismiss();
    navigation.navigate('Detail', { contactId });
  };

  const attempt = createAttempt({ open, markPlace });
  const openAbout = ({ id }, render) => open(AboutContact, { id, render });
  const ask = (question, contact) =>
    openAbout(contact, (current) => {
      const asked = question(current);
      return asked && <ConfirmModal {...asked} />;
    });

  const { restoreAsBefore, ...keeping } = createKeepingCommands({
    app,
    filters,
    open,
    openAbout,
    attempt,
    markPlace,
    showContact,
  });

  /** The Undo for a toast, while it can work. If it fails, it is offered again. */
  const undoOf = (contact) =>
    canRestoreAsBefore(contact, app.device.now())
      ? () => restoreAsBefore(contact, { undo: undoOf(contact) })
      : undefined;

  const archive = async ({ id, name }) => {
    const result = await attempt(() => app.archiveContact(id), { about: name });
    if (result) {
      showToast(`${name} archived`, {
        about: name,
        undo: undoOf(result.contact),
      });
    }
  };

  const remove = async (contact) => {
    if (!(await ask(questions.remove, contact))) return;
    const about = contact.name;
    if (await attempt(() => app.deleteContact(contact.id), { about })) {
      showToast(`${about} deleted`, { about });
    }
  };

  return mapValues(
    {
      ...keeping,
      ...createPhoneCommands({ app, attempt, markPlace, ask, archive }),
      show: ({ id }) => showContact(id),
      archive,
      remove,
    },
    tellingErrors,
  );
};

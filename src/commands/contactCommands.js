// What each button about a contact does: ask, act, tell.
import { mapValues } from 'es-toolkit/object/mapValues';
import { Keyboard } from 'react-native';
import { ConfirmModal } from '../components/Modals/ConfirmModal';
import { topKeyOf } from '../providers/overlays';
import { showToast, tellingErrors } from '../providers/toasts';
import { canRestoreAsBefore } from '../rules/lifecycle';
import { AboutContact } from './AboutContact';
import { createAttempt } from './attempt';
import { createEditingCommands } from './editingCommands';
import { createPhoneCommands } from './phoneCommands';
import * as questions from './questions';

/**
 * Each command takes a contact, except `add`, which may take a prefill. For a
 * notification, `screenShown` resolves to whether its screen was shown, and questions
 * wait for that.
 */
export const createContactCommands = ({
  app,
  overlays,
  filters,
  navigation,
  screenShown,
}) => {
  const open = async (...overlay) =>
    !screenShown || (await screenShown) ? overlays.open(...overlay) : undefined;

  const currentPlace = () => {
    const { name, params } = navigation.getCurrentRoute();
    const { query, chip } = filters.state.getState();
    const overlay = topKeyOf(overlays.state.getState());
    return [name, params?.contactId, overlay, chip, query].join();
  };

  /**
   * Returns a test of whether the owner is still at the same screen, sheet and
   * search. A result can come late, and must not interrupt one who has moved on.
   */
  const rememberPlace = () => {
    const start = screenShown?.then(currentPlace) ?? currentPlace();
    return async () => (await start) === currentPlace();
  };

  const showContact = (contactId) => {
    Keyboard.dismiss();
    navigation.navigate('Detail', { contactId });
  };

  const attempt = createAttempt({ open, rememberPlace });
  const openAbout = ({ id }, render) => open(AboutContact, { id, render });
  const ask = (question, contact) =>
    openAbout(contact, (current) => {
      const asked = question(current);
      return asked && <ConfirmModal {...asked} />;
    });

  const { restoreAsBefore, ...editing } = createEditingCommands({
    app,
    filters,
    forms: overlays.forms,
    open,
    openAbout,
    attempt,
    rememberPlace,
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
      ...editing,
      ...createPhoneCommands({ app, attempt, rememberPlace, ask, archive }),
      show: ({ id }) => showContact(id),
      archive,
      remove,
    },
    tellingErrors,
  );
};

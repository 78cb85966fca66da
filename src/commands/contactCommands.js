// What each button about a contact does: ask, act, tell.
import { mapValues } from 'es-toolkit/object/mapValues';
import { ConfirmModal } from '../components/Modals/ConfirmModal';
import { showToast, tellingErrors } from '../providers/toasts';
import { canRestoreAsBefore } from '../rules/lifecycle';
import { AboutContact } from './AboutContact';
import { createAttempt } from './attempt';
import { createKeepingCommands } from './keepingCommands';
import { createPhoneCommands } from './phoneCommands';
import * as questions from './questions';

/** Each command takes a contact, except `add`, which may take a draft. */
export const createContactCommands = (given) => {
  const { app, open, showContact } = given;
  const attempt = createAttempt(open);
  const openAbout = ({ id }, render) => open(AboutContact, { id, render });
  const ask = (question, contact) =>
    openAbout(contact, (current) => {
      const asked = question(current);
      return asked && <ConfirmModal {...asked} />;
    });
  const keeping = createKeepingCommands({ ...given, attempt, openAbout });

  const archive = async ({ id, name }) => {
    const result = await attempt(() => app.archiveContact(id), { about: name });
    if (!result) return;
    const { contact } = result;
    const undoable = canRestoreAsBefore(contact, app.state.getState().now);
    showToast(
      `${name} archived`,
      undoable && (() => keeping.restoreAsBefore(contact)),
    );
  };

  const remove = async (contact) => {
    if (!(await ask(questions.remove, contact))) return;
    await attempt(() => app.deleteContact(contact.id), {
      success: `${contact.name} deleted`,
      about: contact.name,
    });
  };

  return mapValues(
    {
      ...keeping,
      ...createPhoneCommands({ app, attempt, ask, archive }),
      show: ({ id }) => showContact(id),
      archive,
      remove,
    },
    tellingErrors,
  );
};

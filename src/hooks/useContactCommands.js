import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmModal } from '../components/Modals/ConfirmModal';
import { showRefusal, showToast } from '../components/Notices/Toast';
import { ContactSheet } from '../components/Sheets/ContactSheet';
import { TimerSheet } from '../components/Sheets/TimerSheet';
import { useApp } from '../providers/AppProvider';
import { useOverlay } from '../providers/OverlayProvider';
import { isActive } from '../rules/lists';
import { oneAtATime } from './oneAtATime';
import { useAttempt } from './useAttempt';

const QUESTIONS = {
  saveAgain: {
    title: 'Save another copy?',
    message:
      'You have saved this contact to your phone before. Saving again adds a second entry.',
    confirmLabel: 'Save again',
  },
  openSettings: {
    title: 'Contacts permission needed',
    message:
      'Saving to your phone needs the contacts permission, which was denied. You can allow it in system settings.',
    confirmLabel: 'Open system settings',
    cancelLabel: 'Not now',
  },
  archiveToo: {
    title: 'Saved to phone',
    message: 'It is in your address book now. Archive it here too?',
    confirmLabel: 'Archive too',
    cancelLabel: 'Keep active',
  },
  remove: {
    title: 'Delete permanently?',
    message: 'The contact and its activity cannot be brought back.',
    confirmLabel: 'Delete',
    destructive: true,
  },
};

const createCommands = ({ app, open, attempt, showContact }) => {
  const ask = (question) => open(ConfirmModal, question);

  const fillIn = async (props) => {
    const answer = await open(ContactSheet, props);
    if (answer?.existingId) showContact(answer.existingId);
  };

  const archive = ({ id }) =>
    attempt(() => app.archiveContact(id), 'Moved to the Archive');

  const saveToPhone = async (contact) => {
    if (contact.savedToPhone && !(await ask(QUESTIONS.saveAgain))) return false;
    const { refused } = await app.saveToPhone(contact.id);
    if (refused === 'contacts-denied') {
      if (await ask(QUESTIONS.openSettings)) app.device.openSettings();
    } else if (refused) showRefusal(refused);
    else if (!isActive(contact)) showToast('Added to your address book');
    else if (await ask(QUESTIONS.archiveToo)) await archive(contact);
    return !refused;
  };

  const remove = async ({ id }) => {
    if (!(await ask(QUESTIONS.remove))) return;
    await attempt(() => app.deleteContact(id), 'Contact deleted');
  };

  return {
    show: ({ id }) => showContact(id),
    add: oneAtATime((draft) => fillIn({ draft })),
    edit: oneAtATime((contact) => fillIn({ contact })),
    renew: oneAtATime((contact) => open(TimerSheet, { contact })),
    call: oneAtATime(({ id }) => attempt(() => app.call(id))),
    message: oneAtATime(({ id }) => attempt(() => app.message(id))),
    archive: oneAtATime(archive),
    saveToPhone: oneAtATime(saveToPhone),
    remove: oneAtATime(remove),
  };
};

/** What the owner can do with a contact, with its questions and messages. */
export const useContactCommands = (navigation) => {
  const app = useApp();
  const open = useOverlay();
  const attempt = useAttempt();
  return useMemo(() => {
    const showContact = (contactId) => {
      Keyboard.dismiss();
      navigation.navigate('Detail', { contactId });
    };
    return createCommands({ app, open, attempt, showContact });
  }, [app, open, attempt, navigation]);
};

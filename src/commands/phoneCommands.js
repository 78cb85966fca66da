// The commands that hand a contact to the dialer or the address book.
import { showRefusal, showToast, tellingErrors } from '../providers/toasts';
import * as questions from './questions';

export const createPhoneCommands = ({
  app,
  attempt,
  rememberPlace,
  ask,
  archive,
}) => {
  const reach =
    (action, uncounted) =>
    async ({ id, name: about }) => {
      const result = await attempt(() => action(id), { about });
      // Not awaited: the next call need not wait for this one's log entry.
      tellingErrors(async () => {
        const logged = await result?.logging;
        if (logged?.refused === 'unwritable') showRefusal(uncounted, { about });
      })();
    };

  return {
    call: reach(app.call, 'call-uncounted'),
    message: reach(app.message, 'message-uncounted'),

    /** Resolves to true once the contact is saved. */
    async saveToPhone(contact) {
      const about = contact.name;
      const agreed =
        !app.wouldSaveTwice(contact) ||
        (await ask(questions.saveAgain, contact));
      // Cancelled by a notification, perhaps before it was seen.
      if (agreed === undefined)
        showToast(`${about} was saved to your phone before`, { about });
      if (!agreed) return false;

      const isStillThere = rememberPlace();
      const askIfStillThere = async (question) =>
        (await isStillThere()) ? ask(question, contact) : undefined;
      const { refused, joined } = await app.saveToPhone(contact.id);
      // The tap that started the save tells how it went.
      if (joined) return !refused;

      if (refused === 'contacts-denied') {
        const answer = await askIfStillThere(questions.openSettings);
        if (answer) await app.device.openSettings();
        // Never asked, or cancelled by a notification.
        if (answer === undefined) showRefusal(refused, { about });
      } else if (refused) {
        showRefusal(refused, { about });
      } else {
        showToast(`${about} saved to your phone`, { about });
        if (await askIfStillThere(questions.archiveToo)) await archive(contact);
      }
      return !refused;
    },
  };
};

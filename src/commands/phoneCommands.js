// The commands that hand a contact to the dialer or the address book.
import { showRefusal, showToast } from '../providers/toasts';
import { weakMapMemoize } from 'reselect';
import { isInAddressBook } from '../rules/lists';
import * as questions from './questions';

const underWayIn = weakMapMemoize(() => new Set());

export const createPhoneCommands = ({ app, attempt, ask, archive }) => {
  // On a slow phone a press can be repeated while its action is under way.
  const once = async (name, { id }, action) => {
    const underWay = underWayIn(app);
    const key = `${name} ${id}`;
    if (underWay.has(key)) return undefined;
    underWay.add(key);
    return action().finally(() => underWay.delete(key));
  };

  const reach = (how) => (contact) =>
    once(how, contact, () =>
      attempt(() => app[how](contact.id), { about: contact.name }),
    );

  const explainPermission = async (contact) => {
    const answer = await ask(questions.openSettings, contact);
    if (answer) await app.device.openSettings();
    // Cancelled, perhaps before it was seen.
    if (answer === undefined) showRefusal('contacts-denied', contact.name);
  };

  return {
    call: reach('call'),
    message: reach('message'),

    /** Resolves to true once the contact is saved. */
    async saveToPhone(contact) {
      const saved = isInAddressBook(contact, app.state.getState().data.events);
      if (saved && !(await ask(questions.saveAgain, contact))) return false;
      const result = await once('save', contact, () =>
        app.saveToPhone(contact.id),
      );
      if (!result) return false;
      if (result.refused === 'contacts-denied')
        await explainPermission(contact);
      else if (result.refused) showRefusal(result.refused, contact.name);
      else {
        showToast(`${contact.name} saved to your phone`);
        if (await ask(questions.archiveToo, contact)) await archive(contact);
      }
      return !result.refused;
    },
  };
};

import { useEffect } from 'react';
import { showRefusal, showToast } from '../components/Notices/Toast';
import { useAttempt } from '../hooks/useAttempt';
import { useContactCommands } from '../hooks/useContactCommands';
import { useApp, useAppState } from '../providers/AppProvider';
import { useFilters } from '../providers/FilterProvider';

const EXTENDED = 'Kept for 1 week from now';

/** Shows the outcome of a notification's tap, once the navigator is `ready`. */
export const useNotificationTaps = (navigation, ready) => {
  const app = useApp();
  const attempt = useAttempt();
  const filters = useFilters();
  const commands = useContactCommands(navigation);
  const waiting = useAppState(({ taps }) => taps);

  useEffect(() => {
    const show = async ({ id, kind, contactId, time, action, result }) => {
      if (!contactId) {
        navigation.navigate('Tabs', { screen: 'Active' }, { pop: true });
        return;
      }
      const contact = app.findContact(contactId);
      if (!contact) {
        showRefusal('missing');
        return;
      }
      const remindedOf = kind === 'reminder' && !action ? time : undefined;
      navigation.navigate('Detail', { contactId, remindedOf });

      if (action === 'save') await commands.saveToPhone(contact);
      if (action !== 'extend') return;
      // What was refused with no screen up is tried again, now with an answer.
      if (result.refused) {
        await attempt(() => app.extendFromNotification(id), EXTENDED);
      } else showToast(EXTENDED);
      filters.reveal(contactId);
    };

    if (ready) app.takeTaps().forEach(show);
  }, [ready, waiting, app, attempt, commands, filters, navigation]);
};

import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useApp, useAppState } from '../providers/AppProvider';
import { useFilters } from '../providers/FilterProvider';
import { useOverlays } from '../providers/OverlayProvider';
import { showRefusal, tellingErrors } from '../providers/toasts';
import { createContactCommands } from './contactCommands';

/**
 * Follows each tap on a notification, once the navigator is `ready`. Its action
 * runs at once. Its screen and questions wait for a form that holds changes,
 * and give way to a later tap's.
 */
export const useNotificationTaps = (navigation, ready) => {
  const app = useApp();
  const overlays = useOverlays();
  const filters = useFilters();
  const waiting = useAppState(({ taps }) => taps);
  const count = useRef(0);

  useEffect(() => {
    const show = ({ kind, contactId, time, action }, visit) => {
      Keyboard.dismiss();
      if (contactId) {
        const remindedOf = kind === 'reminder' && !action ? time : undefined;
        navigation.navigate('Detail', { contactId, remindedOf, visit });
      } else navigation.navigate('Tabs', { screen: 'Active' }, { pop: true });
    };

    const follow = async (tap) => {
      const contact = app.findContact(tap.contactId);
      if (tap.contactId && !contact) return showRefusal('missing');

      const visit = (count.current += 1);
      const isLatest = () => visit === count.current;
      const shown = overlays
        .interrupt()
        .then(() => isLatest() && show(tap, visit));
      const open = (...overlay) =>
        shown.then(() => (isLatest() ? overlays.open(...overlay) : undefined));

      const commands = createContactCommands({ app, open, filters });
      if (tap.action === 'save') await commands.saveToPhone(contact);
      if (tap.action === 'extend') await commands.finishExtend(contact, tap);
      return shown;
    };

    if (ready) app.takeTaps().forEach(tellingErrors(follow));
  }, [ready, waiting, app, overlays, filters, navigation]);
};

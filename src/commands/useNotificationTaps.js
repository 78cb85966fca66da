import { StackActions } from '@react-navigation/native';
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
    const show = (
      { kind, contactId, time, action },
      tapNumber,
      cameAfterForm,
    ) => {
      Keyboard.dismiss();
      if (!contactId) {
        navigation.navigate('Tabs', { screen: 'Active' }, { pop: true });
        return;
      }
      const remindedOf = kind === 'reminder' && !action ? time : undefined;
      const params = { contactId, remindedOf, tapNumber };
      // The form may have led to another contact, and Back then returns there.
      if (cameAfterForm)
        navigation.dispatch(StackActions.push('Detail', params));
      else navigation.navigate('Detail', params);
    };

    const follow = async (tap) => {
      const contact = app.findContact(tap.contactId);
      if (tap.contactId && !contact) return showRefusal('missing');

      const tapNumber = (count.current += 1);
      const screenShown = overlays.interrupt().then((cameAfterForm) => {
        const isLatest = tapNumber === count.current;
        if (isLatest) show(tap, tapNumber, cameAfterForm);
        return isLatest;
      });

      const commands = createContactCommands({
        app,
        overlays,
        filters,
        navigation,
        screenShown,
      });
      if (tap.action === 'save') await commands.saveToPhone(contact);
      if (tap.action === 'extend') await commands.finishExtend(contact, tap);
      return screenShown;
    };

    if (ready) app.takeTaps().forEach(tellingErrors(follow));
  }, [ready, waiting, app, overlays, filters, navigation]);
};

import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { useApp } from '../providers/AppProvider';
import { useFilters } from '../providers/FilterProvider';
import { useOverlays } from '../providers/OverlayProvider';
import { createContactCommands } from './contactCommands';

/** What the owner can do with a contact, with its questions and messages. */
export const useContactCommands = (navigation) => {
  const app = useApp();
  const { open } = useOverlays();
  const filters = useFilters();
  return useMemo(() => {
    const showContact = (contactId) => {
      Keyboard.dismiss();
      navigation.navigate('Detail', { contactId });
    };
    return createContactCommands({ app, open, filters, showContact });
  }, [app, open, filters, navigation]);
};

import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { useApp } from '../providers/AppProvider';
import { useFilters } from '../providers/FilterProvider';
import { useOverlays } from '../providers/OverlayProvider';
import { createContactCommands } from './contactCommands';

/** What the owner can do with a contact, with its questions and messages. */
export const useContactCommands = () => {
  const app = useApp();
  const overlays = useOverlays();
  const filters = useFilters();
  const navigation = useContext(NavigationContainerRefContext);
  return useMemo(
    () => createContactCommands({ app, overlays, filters, navigation }),
    [app, overlays, filters, navigation],
  );
};

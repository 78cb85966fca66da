import { useIsFocused } from '@react-navigation/native';
import { debounce } from 'es-toolkit/function/debounce';
import { useCallback, useSyncExternalStore } from 'react';
import { useApp } from '../../providers/AppProvider';
import { useFilters } from '../../providers/FilterProvider';

// Soon enough to be right when a swipe back uncovers the list.
const CATCH_UP_MS = 300;

/**
 * The contacts and the filter. A list that is not in front holds up no other
 * screen: it is drawn again only once a change has shown, and for no keystroke.
 */
export const useListInputs = () => {
  const inFront = useIsFocused();
  const app = useApp().state;
  const filters = useFilters().state;

  const onContacts = useCallback(
    (redraw) => {
      const later = debounce(redraw, CATCH_UP_MS);
      const unsubscribe = app.subscribe(inFront ? redraw : later);
      return () => {
        later.cancel();
        unsubscribe();
      };
    },
    [app, inFront],
  );
  const onFilter = useCallback(
    (redraw) => filters.subscribe(() => inFront && redraw()),
    [filters, inFront],
  );

  return {
    contacts: useSyncExternalStore(
      onContacts,
      () => app.getState().data.contacts,
    ),
    filter: useSyncExternalStore(onFilter, filters.getState),
  };
};

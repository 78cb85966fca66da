import { useDeferredValue, useSyncExternalStore } from 'react';
import { useAppState } from '../../providers/AppProvider';
import { useFilters } from '../../providers/FilterProvider';

const ignoreChanges = () => () => {};

/**
 * The contacts and the filter. A list that is not in front holds up no other
 * screen: it is drawn again only once a change has shown, and for no keystroke.
 */
export const useListInputs = (inFront) => {
  const contacts = useAppState(({ data }) => data.contacts);
  const deferred = useDeferredValue(contacts);
  const { subscribe, getState } = useFilters().state;
  return {
    contacts: inFront ? contacts : deferred,
    filter: useSyncExternalStore(inFront ? subscribe : ignoreChanges, getState),
  };
};

import { createContext, useContext, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { isActive } from '../rules/lists';
import { parseQuery } from '../rules/search/query';
import { ALL_LABELS, createSearch, underChip } from '../rules/search/search';
import { useApp } from './AppProvider';

export const NO_FILTER = { query: '', chip: ALL_LABELS };

// Each tab's query and chip. They live in memory only.
const createFilters = (app) => {
  const store = createStore(() => ({ Active: NO_FILTER, Archive: NO_FILTER }));
  const set = (tab, fields) =>
    store.setState((all) => ({ [tab]: { ...all[tab], ...fields } }));

  return {
    store,
    set,
    clearAll: () => store.setState(store.getInitialState()),

    /** Lifts whichever of its tab's filters would hide the contact. */
    reveal(id) {
      const contact = app.findContact(id);
      if (!contact) return;
      const tab = isActive(contact) ? 'Active' : 'Archive';
      const { query, chip } = store.getState()[tab];
      const region = app.device.region();
      const found = createSearch([contact], region).find(
        parseQuery(query, region),
      );
      if (found.matches.length === 0) set(tab, { query: '' });
      if (!underChip(contact, chip)) set(tab, { chip: ALL_LABELS });
    },
  };
};

const FilterContext = createContext();

export const useFilters = () => useContext(FilterContext);

export const useFilter = (tab) =>
  useStore(useFilters().store, (all) => all[tab]);

export const FilterProvider = ({ children }) => {
  const app = useApp();
  const [filters] = useState(() => createFilters(app));
  return (
    <FilterContext.Provider value={filters}>{children}</FilterContext.Provider>
  );
};

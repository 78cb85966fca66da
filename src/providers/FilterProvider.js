import { createContext, useContext, useState } from 'react';
import { createStore as createState, useStore as useSelected } from 'zustand';
import { isActive } from '../rules/lists';
import { parseQuery } from '../rules/search/query';
import { ALL_LABELS, createSearch, underChip } from '../rules/search/search';
import { useApp } from './AppProvider';

export const NO_FILTER = { query: '', chip: ALL_LABELS };

// Each tab's query and chip. They live in memory only.
const createFilters = (app) => {
  const state = createState(() => ({ Active: NO_FILTER, Archive: NO_FILTER }));
  const set = (tab, fields) =>
    state.setState((all) => ({ [tab]: { ...all[tab], ...fields } }));

  return {
    state,
    set,
    clearAll: () => state.setState(state.getInitialState()),

    /** Lifts whichever of its tab's filters would hide the contact. */
    reveal(id) {
      const contact = app.findContact(id);
      if (!contact) return;
      const tab = isActive(contact) ? 'Active' : 'Archive';
      const { query, chip } = state.getState()[tab];
      const region = app.state.getState().locale.region;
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
  useSelected(useFilters().state, (all) => all[tab]);

export const FilterProvider = ({ children }) => {
  const app = useApp();
  const [filters] = useState(() => createFilters(app));
  return (
    <FilterContext.Provider value={filters}>{children}</FilterContext.Provider>
  );
};

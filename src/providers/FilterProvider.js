import { createContext, useContext, useState } from 'react';
import { createStore as createState, useStore as useSelected } from 'zustand';
import { isActive } from '../rules/lists';
import { parseQuery } from '../rules/search/query';
import { ALL_LABELS, searchOf, underChip } from '../rules/search/search';
import { useApp } from './AppProvider';

export const NO_FILTER = { query: '', chip: ALL_LABELS };

const isFound = (contact, tab, query, { data, locale }) => {
  const words = parseQuery(query);
  if (words.length === 0) return true;
  const found = searchOf(data.contacts, locale.region).find(words, tab);
  return [...Object.values(found.groups()), found.close()].some((group) =>
    group.includes(contact),
  );
};

// Each tab's query and chip, and the id of a contact that its list has yet to
// scroll to. They live in memory only.
const createFilters = (app) => {
  const state = createState(() => ({ Active: NO_FILTER, Archive: NO_FILTER }));
  const set = (tab, fields) =>
    state.setState((all) => ({
      [tab]: { ...all[tab], revealId: undefined, ...fields },
    }));

  return {
    state,
    set,
    clearAll: () => state.setState(state.getInitialState()),
    noteRevealed: (tab) => set(tab, {}),

    /** Lifts the filters that would hide the contact, and scrolls to its card. */
    reveal(id) {
      const contact = app.findContact(id);
      if (!contact) return;
      const [tab, other] = isActive(contact)
        ? ['Active', 'Archive']
        : ['Archive', 'Active'];
      const { query, chip } = state.getState()[tab];
      set(tab, {
        query: isFound(contact, tab, query, app.state.getState()) ? query : '',
        chip: underChip(contact, chip) ? chip : ALL_LABELS,
        revealId: id,
      });
      // A search there shows this tab's cards too.
      if (state.getState()[other].query) set(other, { revealId: id });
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

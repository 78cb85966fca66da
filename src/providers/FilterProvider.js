import { createContext, useContext } from 'react';
import { createStore as createState } from 'zustand';
import { parseQuery } from '../rules/search/query';
import { ALL_LABELS, searchOf, underChip } from '../rules/search/search';

export const NO_FILTER = { query: '', chip: ALL_LABELS };

const isFound = (contact, query, { data, locale }) => {
  const words = parseQuery(query);
  if (words.length === 0) return true;
  const found = searchOf(data.contacts, locale.region).find(words, 'Active');
  return (
    Object.values(found.groups()).some((group) => group.includes(contact)) ||
    found.close().some((each) => each.contact === contact)
  );
};

// The query and the chip, which both tabs share, and the id of a contact that
// Active has yet to scroll to. They live in memory only.
export const createFilters = (app) => {
  const state = createState(() => NO_FILTER);
  const set = (fields) => state.setState({ revealId: undefined, ...fields });

  return {
    state,
    set,
    clear: () => set(NO_FILTER),

    /** Lifts the filters that would hide the contact, and scrolls to its card. */
    reveal(id) {
      const contact = app.findContact(id);
      if (!contact) return;
      const { query, chip } = state.getState();
      set({
        query: isFound(contact, query, app.state.getState()) ? query : '',
        chip: underChip(contact, chip) ? chip : ALL_LABELS,
        revealId: id,
      });
    },

    stopRevealing: () => state.getState().revealId && set({}),
  };
};

const FilterContext = createContext();

export const useFilters = () => useContext(FilterContext);

export const FilterProvider = FilterContext.Provider;

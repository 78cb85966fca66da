import { createContext, useContext, useRef } from 'react';

const DraftContext = createContext();

/** A ref to what was typed into a Quick add that the cap kept from saving. */
export const useKeptDraft = () => useContext(DraftContext);

export const DraftProvider = ({ children }) => (
  <DraftContext.Provider value={useRef()}>{children}</DraftContext.Provider>
);

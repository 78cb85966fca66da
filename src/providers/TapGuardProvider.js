import { createContext, useContext } from 'react';

const TapGuardContext = createContext();

export const TapGuardProvider = TapGuardContext.Provider;

/** The `admit` of createTapGuard. */
export const useTapGuard = () => useContext(TapGuardContext);

import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

const AppContext = createContext();

export const AppProvider = AppContext.Provider;

export const useApp = () => useContext(AppContext);

export const useAppState = (select) => useStore(useApp().state, select);

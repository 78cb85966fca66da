import { createContext, useContext } from 'react';
import { useStore as useSelected } from 'zustand';

const AppContext = createContext();

export const AppProvider = AppContext.Provider;

export const useApp = () => useContext(AppContext);

export const useAppState = (select) => useSelected(useApp().state, select);

export const useRegion = () => useAppState(({ locale }) => locale.region);

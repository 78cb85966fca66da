import { createContext, useContext, useState } from 'react';
import { createStore as createState, useStore as useSelected } from 'zustand';
import { DOUBLE_TAP_MS, isSecondTap, isStrayCall, touchOf } from './doubleTap';

const TapGuardContext = createContext();

/** `admit(event, { control, toggles, dials })` says whether a press may act. */
export const useTapGuard = () => useContext(TapGuardContext).admit;

/** Whether the next touch could still be the second half of a double tap. */
export const useJustTapped = () =>
  useSelected(useContext(TapGuardContext).justTapped);

const createGuard = () => {
  const justTapped = createState(() => false);
  let last;
  let timer;

  const admit = (event, traits) => {
    const place = touchOf(event);
    if (!place) return true;
    const touch = { ...place, ...traits };
    const second = isSecondTap(last, touch);
    const stray = isStrayCall(last, touch);
    // A third tap is no more meant than the second, wherever that one drifted.
    last = second ? { ...last, ...place } : touch;

    justTapped.setState(true);
    clearTimeout(timer);
    timer = setTimeout(() => justTapped.setState(false), DOUBLE_TAP_MS);
    return !second && !stray;
  };
  return { justTapped, admit };
};

export const TapGuardProvider = ({ children }) => {
  const [guard] = useState(createGuard);
  return (
    <TapGuardContext.Provider value={guard}>
      {children}
    </TapGuardContext.Provider>
  );
};

import { createContext, useContext, useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { createStore as createState, useStore as useSelected } from 'zustand';
import {
  DOUBLE_TAP_MS,
  isSecondTap,
  SAME_SPOT_PX,
  touchOf,
} from '../rules/taps';

const TapGuardContext = createContext();

/** `admit(event, toggle)` says whether a press may act. */
export const useTapGuard = () => useContext(TapGuardContext).admit;

const createGuard = () => {
  const state = createState(() => ({ last: undefined }));
  const admit = (event, toggle) => {
    const place = touchOf(event);
    if (!place) return true;
    const touch = { ...place, toggle };
    const { last } = state.getState();
    const second = isSecondTap(last, touch);
    // A third tap is no more meant than the second.
    state.setState({ last: second ? { ...last, time: touch.time } : touch });
    return !second;
  };
  return { state, admit };
};

// Fields, switches and the system's Back button ask no guard, so the spot of a
// tap is also covered for a moment.
const Cover = ({ state, admit }) => {
  const last = useSelected(state, (all) => all.last);
  const [lifted, setLifted] = useState();
  useEffect(() => {
    const timer = last && setTimeout(() => setLifted(last), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [last]);

  if (!last || last.toggle || last === lifted) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={(event) => {
        admit(event);
        return true;
      }}
      style={{
        // Touches are placed on the page, of which the preview is only a part.
        position: Platform.OS === 'web' ? 'fixed' : 'absolute',
        left: last.x - SAME_SPOT_PX,
        top: last.y - SAME_SPOT_PX,
        width: 2 * SAME_SPOT_PX,
        height: 2 * SAME_SPOT_PX,
      }}
    />
  );
};

export const TapGuardProvider = ({ children }) => {
  const [guard] = useState(createGuard);
  return (
    <TapGuardContext.Provider value={guard}>
      {children}
      <Cover {...guard} />
    </TapGuardContext.Provider>
  );
};

import { createContext, useContext, useRef } from 'react';
import { touchOf } from './doubleTap';

const TapGuardContext = createContext();

/** Its value is from createTapGuard. */
export const TapGuardProvider = TapGuardContext.Provider;

/** The handlers for a Pressable; see Touchable. */
export const useGuardedPress = (onPress, { justMoved, ...traits }) => {
  const admit = useContext(TapGuardContext);
  // Tells this control from every other.
  const control = useRef({}).current;
  return {
    onPressIn: () => (control.hadJustMoved = justMoved),
    onPress(event) {
      const misaimed = touchOf(event) && (justMoved || control.hadJustMoved);
      if (admit(event, { control, ...traits }) && !misaimed) onPress();
    },
  };
};

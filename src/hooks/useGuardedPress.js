import { useRef } from 'react';
import { touchOf } from '../providers/doubleTap';
import { useTapGuard } from '../providers/TapGuardProvider';

/** The handlers for a Pressable; see Touchable. */
export const useGuardedPress = ({
  onPress,
  disabled,
  toggles,
  dials,
  justMoved,
}) => {
  const admit = useTapGuard();
  const hadJustMoved = useRef(false);

  return {
    onPressIn: () => (hadJustMoved.current = justMoved),
    onPress(event) {
      const misaimed = touchOf(event) && (justMoved || hadJustMoved.current);
      // The ref also tells this control from every other.
      const traits = { control: hadJustMoved, toggles, dials };
      if (admit(event, traits) && !misaimed) onPress();
    },
    // Without this, VoiceOver activates a control by faking a touch on it.
    onAccessibilityTap: disabled ? undefined : onPress,
  };
};

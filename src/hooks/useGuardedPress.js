import { useRef } from 'react';
import { touchOf } from '../providers/doubleTap';
import { useTapGuard } from '../providers/TapGuardProvider';

/** The handlers for a Pressable; see Touchable. */
export const useGuardedPress = ({
  onPress,
  disabled,
  toggles,
  dials,
  contactId,
  justMoved,
}) => {
  const admit = useTapGuard();
  const atTouchStart = useRef({ contactId });

  return {
    onPressIn: () => (atTouchStart.current = { contactId, justMoved }),
    onPress(event) {
      const start = atTouchStart.current;
      const misaimed =
        touchOf(event) &&
        (justMoved || start.justMoved || start.contactId !== contactId);
      // The ref also tells this control from every other.
      const traits = { control: atTouchStart, toggles, dials };
      if (admit(event, traits) && !misaimed) onPress();
    },
    // Without this, VoiceOver activates a control by faking a touch on it.
    onAccessibilityTap: disabled ? undefined : onPress,
  };
};

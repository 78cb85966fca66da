import { useRef } from 'react';
import { useTapGuard } from '../providers/TapGuardProvider';
import { tellingErrors } from '../providers/toasts';
import { touchOf } from '../rules/taps';

/** The handlers for a Pressable; see Touchable. */
export const useGuardedPress = ({ onPress, disabled, subject, toggles }) => {
  const admit = useTapGuard();
  const touchedSubject = useRef(subject);
  const act = () => tellingErrors(onPress)();

  return {
    onPressIn: () => (touchedSubject.current = subject),
    onPress(event) {
      const swapped = touchOf(event) && touchedSubject.current !== subject;
      // The ref also tells this control from every other.
      if (admit(event, toggles && touchedSubject) && !swapped) act();
    },
    // Without this, VoiceOver activates a control by faking a touch on it.
    onAccessibilityTap: disabled ? undefined : act,
  };
};

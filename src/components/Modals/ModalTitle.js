import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, TextInput } from 'react-native';
import { Text } from '../Texts/Text';

// A view that is still off screen cannot take a screen reader's focus.
const SHOWN_AFTER_MS = 350;

/** Takes the screen reader's focus, unless a field already has it. */
export const ModalTitle = (props) => {
  const title = useRef();
  useEffect(() => {
    if (Platform.OS === 'web') return undefined;
    const timer = setTimeout(() => {
      if (TextInput.State.currentlyFocusedInput()) return;
      AccessibilityInfo.sendAccessibilityEvent(title.current, 'focus');
    }, SHOWN_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Text ref={title} $size="title" $bold role="heading" {...props} />;
};

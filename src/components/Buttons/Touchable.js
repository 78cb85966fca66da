import { Pressable } from 'react-native';
import { useGuardedPress } from '../../hooks/useGuardedPress';

const opacityOf = (pressed, disabled) => {
  if (disabled) return 0.45;
  return pressed ? 0.6 : 1;
};

/**
 * Anything that can be tapped: it has a role, shows that it is pressed, and
 * ignores the second half of a double tap, unless it `toggles`. A control that is
 * reused for another contact names its `subject`, and ignores a touch that
 * began on the one before.
 */
export const Touchable = ({ style, onPress, subject, toggles, ...props }) => {
  const { disabled } = props;
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        { opacity: opacityOf(pressed, disabled) },
        style,
      ]}
      {...useGuardedPress({ onPress, disabled, subject, toggles })}
      {...props}
    />
  );
};

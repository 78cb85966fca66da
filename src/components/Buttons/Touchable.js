import { Pressable } from 'react-native';

const opacityOf = (pressed, disabled) => {
  if (disabled) return 0.45;
  return pressed ? 0.6 : 1;
};

/** Anything that can be tapped: it has a role, and shows that it is pressed. */
export const Touchable = ({ style, disabled, ...props }) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({ pressed }) => [style, { opacity: opacityOf(pressed, disabled) }]}
    {...props}
  />
);

import { Platform, Pressable } from 'react-native';
import { useBusy } from '../../hooks/useBusy';
import { useGuardedPress } from '../../providers/TapGuardProvider';
import { BusyContext } from '../Icons/BusyIcon';

const opacityOf = (pressed, disabled) => {
  if (disabled) return 0.45;
  return pressed ? 0.6 : 1;
};

/**
 * Anything that can be tapped. It has a role, shows that it is pressed, and
 * ignores the second half of a double tap. While a promise from `onPress` is
 * pending, it takes no other press, and soon shows that it is busy.
 *
 * - `toggles`: it may be tapped again at once.
 * - `dials`: it ignores a slower second tap too, if another control got the first.
 * - `justMoved`: it ignores touches, which were aimed at what was there before.
 */
export const Touchable = ({
  style,
  onPress,
  toggles,
  dials,
  justMoved,
  children,
  ...props
}) => {
  const { disabled } = props;
  const { run, busy } = useBusy();
  const press = () => run(onPress);
  const handlers = useGuardedPress(press, { toggles, dials, justMoved });
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        { opacity: opacityOf(pressed, disabled) },
        style,
      ]}
      // Android would keep "busy" as the control's name for good.
      aria-busy={(busy && Platform.OS !== 'android') || undefined}
      // Without this, VoiceOver activates a control by faking a touch on it.
      onAccessibilityTap={disabled ? undefined : press}
      {...handlers}
      {...props}
    >
      <BusyContext value={busy}>{children}</BusyContext>
    </Pressable>
  );
};

import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useJustTapped } from '../../providers/TapGuardProvider';
import { Touchable } from '../Buttons/Touchable';

/**
 * A text input that the second half of a double tap cannot focus. An input takes
 * touches natively, so right after a tap a Touchable lies over it and decides.
 */
export const GuardedInput = ({ ref, Input = TextInput, ...props }) => {
  const input = useRef();
  useImperativeHandle(ref, () => input.current);
  const pointerEvents = useJustTapped() ? undefined : 'none';
  return (
    <View>
      <Input ref={input} {...props} />
      <Touchable
        unlisted
        style={[StyleSheet.absoluteFill, { pointerEvents }]}
        onPress={() => input.current.focus()}
      />
    </View>
  );
};

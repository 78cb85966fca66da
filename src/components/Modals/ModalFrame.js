import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useOwnOverlay } from '../../providers/OverlayProvider';
import { Touchable } from '../Buttons/Touchable';

const FADE_MS = 200;
const SHADE = {
  flex: 1,
  backgroundColor: 'black',
  animationName: { from: { opacity: 0 } },
  animationDuration: FADE_MS,
  transitionProperty: 'opacity',
  transitionDuration: FADE_MS,
};

const useAndroidBack = (active, onBack) => {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (!active || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => listener.remove();
  }, [active]);
};

/**
 * What sheets and dialogs share: a backdrop, and every way of leaving. None of
 * them depends on the children, so one that never shows can still be left.
 */
export const ModalFrame = ({ onLeave, children }) => {
  const { onTop, leaving } = useOwnOverlay();
  useAndroidBack(onTop, onLeave);
  return (
    <View
      collapsable={false}
      accessibilityViewIsModal={onTop}
      onAccessibilityEscape={onLeave}
      style={styles.frame}
    >
      <Touchable
        testID="backdrop"
        role="none"
        aria-hidden
        accessible={false}
        tabIndex={-1}
        style={styles.backdrop}
        onPress={onLeave}
      >
        <Animated.View style={{ ...SHADE, opacity: leaving ? 0 : 0.6 }} />
      </Touchable>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, pointerEvents: 'box-none' },
  backdrop: { position: 'absolute', inset: 0, opacity: 1 },
});

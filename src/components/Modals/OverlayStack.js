import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  OwnOverlayProvider,
  useOverlays,
  useOverlayState,
} from '../../providers/OverlayProvider';
import { topKeyOf } from '../../providers/overlays';
import { showRefusal } from '../../providers/toasts';

// Only the layer in front takes touches, keys and a screen reader's focus. A
// collapsable view would re-parent its native children each time that changes.
const Layer = ({ onTop, children }) => (
  <View
    collapsable={false}
    style={[styles.layer, !onTop && styles.untouchable]}
    aria-hidden={!onTop}
    inert={!onTop}
  >
    {children}
  </View>
);

const Overlay = ({ overlay: { Component, props, ...own }, onTop }) => (
  <Layer onTop={onTop}>
    <OwnOverlayProvider value={{ ...own, onTop }}>
      <ErrorBoundary
        fallback={null}
        onError={() => {
          showRefusal('unexpected');
          own.close();
        }}
      >
        <Component {...props} />
      </ErrorBoundary>
    </OwnOverlayProvider>
  </Layer>
);

/** Draws the sheets and dialogs over its `children`, the screens. */
export const OverlayStack = ({ children }) => {
  const { state } = useOverlays();
  const stack = useOverlayState((all) => all.stack);
  const topKey = useOverlayState(topKeyOf);

  // Before the next render, in which a new form may take the focus.
  useEffect(
    () =>
      state.subscribe((now, before) => {
        if (topKeyOf(now) !== topKeyOf(before)) Keyboard.dismiss();
      }),
    [state],
  );

  return (
    <>
      <Layer onTop={!topKey}>{children}</Layer>
      {stack.map((overlay) => (
        <Overlay
          key={overlay.key}
          overlay={overlay}
          onTop={overlay.key === topKey}
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
});

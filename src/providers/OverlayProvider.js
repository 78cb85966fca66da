import { createContext, useContext, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore as useSelected } from 'zustand';
import { createOverlays, openOverlays } from './overlays';
import { showRefusal } from './toasts';

const OverlaysContext = createContext();
const OwnContext = createContext();

/**
 * `open(Component, props)` shows a sheet or dialog above everything else. It
 * resolves with what that passes to `close`, or undefined if it was cancelled.
 */
export const useOverlays = () => useContext(OverlaysContext);

/** Inside a sheet or dialog: its { close, hold, leaving, onTop }. */
export const useOwnOverlay = () => useContext(OwnContext);

// What is covered is out of reach for screen readers and keyboards too. A
// collapsable view would re-parent its native children each time that changes.
const Layer = ({ covered, leaving, children }) => (
  <View
    collapsable={false}
    style={styles.layer}
    aria-hidden={covered || leaving}
    inert={covered}
  >
    {children}
  </View>
);

const Overlay = ({ Component, props, ...own }) => (
  <Layer covered={!own.onTop && !own.leaving} leaving={own.leaving}>
    <OwnContext.Provider value={own}>
      <ErrorBoundary
        fallback={null}
        onError={() => {
          showRefusal('unexpected');
          own.close();
        }}
      >
        <Component {...props} />
      </ErrorBoundary>
    </OwnContext.Provider>
  </Layer>
);

export const OverlayProvider = ({ children }) => {
  const [overlays] = useState(createOverlays);
  const state = useSelected(overlays.state);
  const top = openOverlays(state).at(-1);

  // Before the next render, in which a new form may take the focus.
  useEffect(
    () =>
      overlays.state.subscribe((now, before) => {
        if (openOverlays(now).length !== openOverlays(before).length) {
          Keyboard.dismiss();
        }
      }),
    [overlays],
  );

  return (
    <OverlaysContext.Provider value={overlays}>
      <Layer covered={top !== undefined}>{children}</Layer>
      {state.stack.map(({ key, ...overlay }) => (
        <Overlay key={key} {...overlay} onTop={key === top?.key} />
      ))}
    </OverlaysContext.Provider>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});

import { createContext, useCallback, useContext, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

const OverlayContext = createContext();

/**
 * `open(Component, props)` shows a sheet or dialog above everything else. It
 * resolves with what the component passes to its `onDone`.
 */
export const useOverlay = () => useContext(OverlayContext);

// What is covered is out of reach for screen readers and keyboards too. A
// collapsable view would re-parent its native children each time that changes.
const Layer = ({ covered, children }) => (
  <View
    collapsable={false}
    style={StyleSheet.absoluteFill}
    aria-hidden={covered}
    inert={covered}
  >
    {children}
  </View>
);

let lastKey = 0;

export const OverlayProvider = ({ children }) => {
  const [overlays, setOverlays] = useState([]);

  const open = useCallback(
    (Component, props) =>
      new Promise((resolve) => {
        Keyboard.dismiss();
        const key = (lastKey += 1);
        const onDone = (answer) => {
          setOverlays((all) => all.filter((each) => each.key !== key));
          resolve(answer);
        };
        const element = <Component {...props} onDone={onDone} />;
        setOverlays((all) => [...all, { key, element }]);
      }),
    [],
  );

  return (
    <OverlayContext.Provider value={open}>
      <Layer covered={overlays.length > 0}>{children}</Layer>
      {overlays.map(({ key, element }, index) => (
        <Layer key={key} covered={index < overlays.length - 1}>
          {element}
        </Layer>
      ))}
    </OverlayContext.Provider>
  );
};

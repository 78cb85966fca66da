import { useCallback, useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlayState } from '../../providers/OverlayProvider';
import { topOverlayOf } from '../../providers/overlays';
import { hideAllToasts, hideToast, useToast } from '../../providers/toasts';
import { LiveRegion } from './LiveRegion';
import { SlowLine } from './SlowLine';
import { ToastCard } from './ToastCard';

const GAP = 8;
const TITLE_ROW = 60;
// Given a style for its position, the library only fades the toast in place.
const IN_PLACE = { position: 'relative' };

// One for each toast: a shared one that is fading takes the next with it.
const Flash = ({ toast }) => (
  <FlashMessage
    ref={useCallback((flash) => flash?.showMessage(toast), [toast])}
    canRegisterAsDefault={false}
    position={IN_PLACE}
    MessageComponent={ToastCard}
    onHide={() => hideToast(toast.key)}
  />
);

// Beside the add button, a notice is off the Call buttons above it. Only a failure
// without Undo needs the whole width.
const marginsFor = (toast, addButton) =>
  toast?.failed && !toast.undo
    ? { marginBottom: addButton }
    : { marginRight: addButton };

const measure = (set) => (event) => set(event.nativeEvent.layout.height);

/**
 * The toast and the line about a slow phone. They are at the bottom, clear of the
 * keyboard, the `tabBar` and the `addButton`. Over a sheet or dialog they are at the
 * top, unless they would reach a sheet's title row there.
 */
export const Notices = ({ clearOf }) => {
  const toast = useToast();
  const insets = useSafeAreaInsets();
  const overlay = useOverlayState(topOverlayOf);
  const [room, setRoom] = useState(0);
  const [height, setHeight] = useState(0);
  useEffect(() => hideAllToasts, []);

  const { tabBar = 0, addButton = 0 } = overlay ? {} : clearOf;
  const needed = insets.top + height + TITLE_ROW + (overlay?.bodyHeight ?? 0);
  const place =
    overlay && needed <= room
      ? { paddingTop: insets.top }
      : {
          paddingBottom: insets.bottom + tabBar + GAP,
          justifyContent: 'flex-end',
        };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.host}>
      <View style={[styles.room, place]} onLayout={measure(setRoom)}>
        <View
          style={[styles.passes, marginsFor(toast, addButton)]}
          onLayout={measure(setHeight)}
        >
          <SlowLine />
          <LiveRegion
            repeatKey={toast?.key}
            text={
              toast &&
              [toast.failed && toast.about, toast.message]
                .filter(Boolean)
                .join(': ')
            }
            style={styles.passes}
          >
            {toast && <Flash key={toast.key} toast={toast} />}
          </LiveRegion>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  room: { flex: 1, pointerEvents: 'box-none' },
  passes: { pointerEvents: 'box-none' },
});

import { useCallback, useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlayState } from '../../providers/OverlayProvider';
import { topKeyOf } from '../../providers/overlays';
import {
  hideAllToasts,
  hideToast,
  setTopRoom,
  useToast,
} from '../../providers/toasts';
import { LiveRegion } from './LiveRegion';
import { SlowLine } from './SlowLine';
import { ToastCard } from './ToastCard';

const GAP = 8;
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

/**
 * The toast and the line about a slow phone. They are at the bottom, clear of the
 * keyboard, the `tabBar` and the `addButton`, or at the top over a sheet or dialog.
 */
export const Notices = ({ clearOf: { tabBar = 0, addButton = 0 } }) => {
  const toast = useToast();
  const insets = useSafeAreaInsets();
  const atTop = useOverlayState((state) => topKeyOf(state) !== undefined);
  useEffect(() => hideAllToasts, []);
  const place = atTop
    ? { paddingTop: insets.top }
    : {
        paddingBottom: insets.bottom + tabBar + GAP,
        justifyContent: 'flex-end',
      };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.host}>
      <View style={[styles.room, place]}>
        <View
          style={[styles.passes, !atTop && marginsFor(toast, addButton)]}
          onLayout={({ nativeEvent }) => setTopRoom(nativeEvent.layout.height)}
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

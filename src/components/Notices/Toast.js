import { useCallback, useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToast } from '../../providers/toasts';
import { LiveRegion } from './LiveRegion';
import { ToastCard } from './ToastCard';

// One for each toast: a shared one that is sliding away takes the next with it.
const Flash = ({ toast }) => (
  <FlashMessage
    ref={useCallback((flash) => flash?.showMessage(toast), [toast])}
    canRegisterAsDefault={false}
    position="bottom"
    MessageComponent={ToastCard}
    onHide={() => hideToast(toast.key)}
  />
);

/** At the bottom, above the keyboard and clear of `{ bottom, right }`. */
export const Toast = ({ clearOf: { bottom = 0, right = 0 } }) => {
  const toast = useToast();
  const insets = useSafeAreaInsets();
  useEffect(() => () => hideToast(), []);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.host}>
      <LiveRegion
        occasion={toast?.key}
        text={toast && [toast.about, toast.message].filter(Boolean).join(': ')}
        style={[
          styles.room,
          { marginBottom: insets.bottom + bottom, marginRight: right },
        ]}
      >
        {toast && <Flash key={toast.key} toast={toast} />}
      </LiveRegion>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  room: { flex: 1, pointerEvents: 'box-none' },
});

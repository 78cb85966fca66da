import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useOwnOverlay } from '../../providers/OverlayProvider';
import { Column } from '../Layout/Column';
import { ModalFrame } from './ModalFrame';
import { ModalTitle } from './ModalTitle';

const MARGIN = 16;

const Panel = styled.View`
  flex-shrink: 1;
  align-self: center;
  width: 100%;
  max-width: 420px;
  border-radius: ${({ theme }) => theme.radius}px;
  background-color: ${({ theme }) =>
    theme.dark ? theme.colors.card : theme.colors.page};
`;

/** Answers false when the owner leaves it. */
export const Dialog = ({ title, children }) => {
  const { top, bottom } = useSafeAreaInsets();
  const { close, leaving } = useOwnOverlay();
  if (leaving) return null;
  return (
    <ModalFrame onLeave={() => close(false)}>
      {/* Drawn in the app's own window, so that toasts show above it. */}
      <Modal
        isVisible
        coverScreen={false}
        hasBackdrop={false}
        animationIn="fadeIn"
        animationInTiming={150}
        style={[styles.modal, { paddingTop: top, paddingBottom: bottom }]}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={MARGIN}
          style={styles.centered}
        >
          <Panel role="dialog" aria-modal aria-label={title}>
            <ScrollView keyboardShouldPersistTaps="handled">
              <Column $padding={20} $gap={14}>
                <ModalTitle>{title}</ModalTitle>
                {children}
              </Column>
            </ScrollView>
          </Panel>
        </KeyboardAvoidingView>
      </Modal>
    </ModalFrame>
  );
};

const styles = StyleSheet.create({
  modal: { margin: MARGIN },
  centered: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
});

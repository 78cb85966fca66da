import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Column } from '../Layout/Column';
import { Text } from '../Texts/Text';

const Panel = styled.View`
  flex-shrink: 1;
  align-self: center;
  width: 100%;
  max-width: 420px;
  border-radius: ${({ theme }) => theme.radius}px;
  background-color: ${({ theme }) =>
    theme.dark ? theme.colors.card : theme.colors.page};
`;

export const Dialog = ({ title, onDismiss, children }) => {
  const { top, bottom } = useSafeAreaInsets();
  return (
    // Drawn in the app's own window, so that toasts show above it.
    <Modal
      isVisible
      coverScreen={false}
      animationIn="fadeIn"
      animationInTiming={150}
      backdropOpacity={0.6}
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
      style={[styles.modal, { paddingTop: top, paddingBottom: bottom }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={styles.centered}
      >
        <Panel
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onDismiss}
        >
          <ScrollView keyboardShouldPersistTaps="handled">
            <Column $padding={20} $gap={14}>
              <Text $size="title" $bold role="heading">
                {title}
              </Text>
              {children}
            </Column>
          </ScrollView>
        </Panel>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  modal: { margin: 16 },
  centered: { flex: 1, justifyContent: 'center' },
});

import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { REFUSAL_MESSAGES } from '../../config/messages';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from '../Icons/Icon';
import { Column } from '../Layout/Column';
import { Row } from '../Layout/Row';
import { Text } from '../Texts/Text';

export const showToast = (message) => showMessage({ message, duration: 2000 });

export const showRefusal = (reason) =>
  showMessage({
    message: REFUSAL_MESSAGES[reason],
    type: 'danger',
    duration: 5000,
  });

const Surface = styled(Row)`
  margin: ${({ $top }) => $top + 6}px 10px 0px;
  padding: 13px 14px;
  border-radius: ${({ theme }) => theme.radius}px;
  background-color: ${({ theme, $failed }) =>
    $failed ? theme.colors.danger : theme.colors.text};
`;

const Message = ({ message: { message, type } }) => {
  const failed = type === 'danger';
  useAnnouncement(message);
  return (
    <Surface $top={useSafeAreaInsets().top} $failed={failed} role="alert">
      <Icon name={failed ? 'alert-circle' : 'check-circle'} tone="page" />
      <Column $fill aria-live="polite">
        <Text $bold $tone="page">
          {message}
        </Text>
      </Column>
    </Surface>
  );
};

// At the top, where no keyboard hides it. Taps pass through to the header.
const Host = styled.View`
  position: absolute;
  inset: 0px;
`;

export const Toast = () => (
  <Host pointerEvents="none">
    <FlashMessage position="top" MessageComponent={Message} />
  </Host>
);

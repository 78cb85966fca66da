import styled from 'styled-components/native';
import { hideToast } from '../../providers/toasts';
import { Button } from '../Buttons/Button';
import { Touchable } from '../Buttons/Touchable';
import { Icon } from '../Icons/Icon';
import { Column } from '../Layout/Column';
import { Row } from '../Layout/Row';
import { Text } from '../Texts/Text';

const Surface = styled(Row)`
  margin: 8px 10px;
  padding-right: 10px;
  border-radius: ${({ theme }) => theme.radius}px;
  background-color: ${({ theme, $failed }) =>
    $failed ? theme.colors.failureToast : theme.colors.toast};
`;

const Words = styled(Touchable)`
  flex-grow: 1;
  flex-basis: 62%;
  flex-direction: row;
  align-items: center;
  gap: 10px;
  min-height: 60px;
  padding: 8px 0px 8px 14px;
`;

/** A tap dismisses it, and never reaches what it hides. */
export const ToastCard = ({
  message: { key, message, about, failed, undo, icon = 'check-circle' },
}) => (
  <Surface
    testID="toast"
    role="alert"
    $failed={failed}
    $wrap
    $justify="flex-end"
  >
    <Words accessibilityHint="Dismisses" onPress={() => hideToast(key)}>
      {!undo && <Icon name={failed ? 'alert-circle' : icon} tone="onToast" />}
      <Column $fill $gap={0}>
        {failed && about && (
          <Text $size="small" $tone="onToast" numberOfLines={2}>
            {about}
          </Text>
        )}
        <Text $size={failed ? 'small' : 'body'} $bold $tone="onToast">
          {message}
        </Text>
      </Column>
    </Words>
    {undo && (
      <Button
        testID="undo"
        kind="plain"
        icon="undo"
        tone={failed ? 'onToast' : 'toastAction'}
        label="Undo"
        onPress={undo}
      />
    )}
  </Surface>
);

import styled from 'styled-components/native';
import { Touchable } from '../../components/Buttons/Touchable';
import { Icon } from '../../components/Icons/Icon';
import { Column } from '../../components/Layout/Column';
import { Text } from '../../components/Texts/Text';
import { useApp, useAppState } from '../../providers/AppProvider';

const Strip = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: ${({ theme }) => theme.touch}px;
  padding: 0px 14px;
  background-color: ${({ theme }) => theme.colors.warningCard};
`;

export const RemindersOff = () => {
  const { device } = useApp();
  const permission = useAppState((state) => state.notificationPermission);
  return (
    permission === 'denied' && (
      <Strip
        accessibilityHint="Opens system settings"
        onPress={() => device.openSettings()}
      >
        <Icon name="bell-off-outline" size={20} tone="warning" />
        <Column $fill>
          <Text $size="small" $bold $tone="warning">
            Reminders off
          </Text>
        </Column>
        <Icon name="chevron-right" tone="warning" />
      </Strip>
    )
  );
};

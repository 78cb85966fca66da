import styled from 'styled-components/native';
import { Touchable } from '../../components/Buttons/Touchable';
import { BusyIcon } from '../../components/Icons/BusyIcon';
import { Icon } from '../../components/Icons/Icon';
import { Column } from '../../components/Layout/Column';
import { LiveRegion } from '../../components/Notices/LiveRegion';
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

const OFF = {
  text: 'Reminders off',
  icon: 'chevron-right',
  hint: 'Opens system settings',
  mend: (app) => app.device.openSettings(),
};
const FAILING = {
  text: 'Reminders could not be set',
  icon: 'refresh',
  hint: 'Tries again',
  mend: (app) => app.sweep(),
};

/** Why no reminder may come, if there is a reason. */
export const useReminderWarning = () =>
  useAppState(({ notificationPermission, schedulerFailing }) =>
    notificationPermission === 'denied' ? OFF : schedulerFailing && FAILING,
  );

export const ReminderWarning = ({ warning }) => {
  const app = useApp();
  return (
    <LiveRegion text={warning === FAILING && warning.text}>
      {warning && (
        <Strip
          accessibilityHint={warning.hint}
          onPress={() => warning.mend(app)}
        >
          <Icon name="bell-off-outline" size={20} tone="warning" />
          <Column $fill>
            <Text $size="small" $bold $tone="warning">
              {warning.text}
            </Text>
          </Column>
          <BusyIcon name={warning.icon} tone="warning" />
        </Strip>
      )}
    </LiveRegion>
  );
};

import { Icon } from '../../components/Icons/Icon';
import { GroupRow } from '../../components/Layout/GroupRow';
import { LiveRegion } from '../../components/Notices/LiveRegion';
import { useApp, useAppState } from '../../providers/AppProvider';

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
        <GroupRow
          icon="bell-off-outline"
          tone="warning"
          title={warning.text}
          accessibilityHint={warning.hint}
          onPress={() => warning.mend(app)}
        >
          <Icon name={warning.icon} tone="warning" />
        </GroupRow>
      )}
    </LiveRegion>
  );
};

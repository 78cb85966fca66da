import { useSettingsCommands } from '../../commands/useSettingsCommands';
import { Group } from '../../components/Layout/Group';
import { GroupRow } from '../../components/Layout/GroupRow';
import { useApp, useAppState } from '../../providers/AppProvider';
import { SwitchRow } from './SwitchRow';

const PERMISSION = {
  granted: 'Allowed',
  denied: 'Denied. Contacts still expire on time.',
  undetermined: 'Not asked yet. You are asked when you save a contact.',
};

export const RemindersGroup = () => {
  const app = useApp();
  const { setReminders } = useSettingsCommands();
  const enabled = useAppState(({ data }) => data.settings.remindersEnabled);
  const permission = useAppState((state) => state.notificationPermission);
  const failing = useAppState((state) => state.schedulerFailing);
  return (
    <Group title="Notifications">
      <SwitchRow
        testID="reminders-switch"
        icon="bell-outline"
        title="Reminders"
        caption="3 days before a contact expires. Expiry notices stay on either way."
        value={enabled}
        onChange={setReminders}
      />
      {failing && permission !== 'denied' && (
        <GroupRow
          icon="alert-outline"
          tone="warning"
          title="Reminders could not be set"
          caption="Some may not come. The app keeps trying."
        />
      )}
      <GroupRow
        icon="shield-check-outline"
        title="Notification permission"
        caption={PERMISSION[permission]}
      />
      <GroupRow
        icon="open-in-new"
        title="Open system settings"
        onPress={() => app.device.openSettings()}
      />
    </Group>
  );
};

import { useSettingsCommands } from '../../commands/useSettingsCommands';
import { Icon } from '../../components/Icons/Icon';
import { Group } from '../../components/Layout/Group';
import { GroupRow } from '../../components/Layout/GroupRow';
import { useApp, useAppState } from '../../providers/AppProvider';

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
  return (
    <Group title="Notifications">
      {/* The whole row is the switch, which makes a target a thumb can hit. */}
      <GroupRow
        testID="reminders-switch"
        role="switch"
        aria-checked={enabled}
        icon="bell-outline"
        title="Reminders"
        caption="3 days before a contact expires. Expiry notices stay on either way."
        onPress={() => setReminders(!enabled)}
      >
        <Icon
          name={enabled ? 'toggle-switch' : 'toggle-switch-off-outline'}
          tone={enabled ? 'accent' : 'muted'}
          size={52}
        />
      </GroupRow>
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

import { useSettingsCommands } from '../../commands/useSettingsCommands';
import { Group } from '../../components/Layout/Group';
import { GroupRow } from '../../components/Layout/GroupRow';
import { useApp } from '../../providers/AppProvider';

const PRIVACY =
  'There is no account, no tracking and no cloud sync, and no cloud backup copies your data. Only purchase checks reach the app store. These contacts are kept out of your address book, so an incoming call shows no name.';

export const DataGroup = () => {
  const { privacyUrl, device } = useApp();
  const { deleteAll } = useSettingsCommands();
  return (
    <Group title="Privacy">
      <GroupRow
        icon="cellphone-lock"
        title="All data stays on this phone"
        caption={PRIVACY}
      />
      {Boolean(privacyUrl) && (
        <GroupRow
          role="link"
          icon="open-in-new"
          title="Privacy policy"
          onPress={() => device.openLink(privacyUrl)}
        />
      )}
      <GroupRow
        testID="delete-all"
        icon="delete-outline"
        title="Delete all data"
        tone="danger"
        onPress={deleteAll}
      />
    </Group>
  );
};

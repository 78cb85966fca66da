import { Group } from '../../components/Layout/Group';
import { GroupRow } from '../../components/Layout/GroupRow';
import { ConfirmModal } from '../../components/Modals/ConfirmModal';
import { useAttempt } from '../../hooks/useAttempt';
import { useApp } from '../../providers/AppProvider';
import { useFilters } from '../../providers/FilterProvider';
import { useOverlay } from '../../providers/OverlayProvider';

const PRIVACY =
  'There is no account, no tracking and no cloud sync, and no cloud backup copies your data. Only purchase checks reach the app store. These contacts are kept out of your address book, so an incoming call shows no name.';

const DELETE_ALL = {
  title: 'Delete all data?',
  message:
    'Every contact, the archive, all activity and your settings are removed for good. What you saved to your address book stays there.',
  confirmLabel: 'Delete everything',
  destructive: true,
  wordToType: 'DELETE',
};

export const DataGroup = () => {
  const app = useApp();
  const open = useOverlay();
  const attempt = useAttempt();
  const filters = useFilters();

  const deleteAll = async () => {
    if (!(await open(ConfirmModal, DELETE_ALL))) return;
    const { refused } = await attempt(app.deleteAllData, 'All data deleted');
    if (!refused) filters.clearAll();
  };

  return (
    <Group title="Privacy">
      <GroupRow
        icon="cellphone-lock"
        title="All data stays on this phone"
        caption={PRIVACY}
      />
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

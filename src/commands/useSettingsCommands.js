import { ConfirmModal } from '../components/Modals/ConfirmModal';
import { useApp } from '../providers/AppProvider';
import { useFilters } from '../providers/FilterProvider';
import { useOverlays } from '../providers/OverlayProvider';
import { showRefusal, showToast } from '../providers/toasts';
import { PremiumModal } from '../sheets/premium/PremiumModal';

const DELETE_ALL = {
  title: 'Delete all data?',
  message:
    'Every contact, the archive, all activity and your settings are removed for good. What you saved to your address book stays there.',
  confirmLabel: 'Delete everything',
  destructive: true,
  wordToType: 'DELETE',
};

const worked = ({ refused }) => {
  if (refused) showRefusal(refused);
  return !refused;
};

/** What the buttons do that concern no single contact. */
export const useSettingsCommands = () => {
  const app = useApp();
  const { open, forms } = useOverlays();
  const filters = useFilters();

  return {
    setReminders: (on) => app.setRemindersEnabled(on).then(worked),
    acknowledgeDamage: () => app.acknowledgeDamage().then(worked),
    upgrade: () => open(PremiumModal),

    async deleteAll() {
      if (!(await open(ConfirmModal, DELETE_ALL))) return;
      if (!worked(await app.deleteAllData())) return;
      showToast('All data deleted');
      filters.clear();
      forms.draft = undefined;
    },
  };
};

import { ConfirmModal } from '../components/Modals/ConfirmModal';
import { useApp } from '../providers/AppProvider';
import { useKeptDraft } from '../providers/DraftProvider';
import { useFilters } from '../providers/FilterProvider';
import { useOverlays } from '../providers/OverlayProvider';
import { PremiumModal } from '../sheets/premium/PremiumModal';
import { createAttempt } from './attempt';

const DELETE_ALL = {
  title: 'Delete all data?',
  message:
    'Every contact, the archive, all activity and your settings are removed for good. What you saved to your address book stays there.',
  confirmLabel: 'Delete everything',
  destructive: true,
  wordToType: 'DELETE',
};

/** What the buttons do that concern no single contact. */
export const useSettingsCommands = () => {
  const app = useApp();
  const { open } = useOverlays();
  const attempt = createAttempt(open);
  const filters = useFilters();
  const keptDraft = useKeptDraft();

  return {
    setReminders: (on) => attempt(() => app.setRemindersEnabled(on)),
    acknowledgeDamage: () => attempt(app.acknowledgeDamage),
    upgrade: () => open(PremiumModal),

    async deleteAll() {
      if (!(await open(ConfirmModal, DELETE_ALL))) return;
      if (await attempt(app.deleteAllData, { success: 'All data deleted' })) {
        filters.clearAll();
        keptDraft.current = undefined;
      }
    },
  };
};

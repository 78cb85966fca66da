import { useCallback } from 'react';
import { PremiumModal } from '../components/Modals/PremiumModal';
import { showRefusal, showToast } from '../components/Notices/Toast';
import { useOverlay } from '../providers/OverlayProvider';

const LIFTED_BY_PREMIUM = ['cap', 'premium-only'];

/**
 * `attempt(action, successMessage)` runs an action and tells the owner how it
 * went. If premium would allow it, it offers that, then finishes the action.
 */
export const useAttempt = () => {
  const open = useOverlay();
  return useCallback(
    async (action, successMessage) => {
      let result = await action();
      while (LIFTED_BY_PREMIUM.includes(result.refused)) {
        const atCap = result.refused === 'cap';
        if (!(await open(PremiumModal, { atCap }))) return result;
        result = await action();
      }
      if (result.refused) showRefusal(result.refused);
      else if (successMessage) showToast(successMessage);
      return result;
    },
    [open],
  );
};

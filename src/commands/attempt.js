import { useMemo } from 'react';
import { FREE_ACTIVE_CONTACTS } from '../config/limits';
import { useOverlays } from '../providers/OverlayProvider';
import { showFailure, showRefusal, showToast } from '../providers/toasts';
import { PremiumModal } from '../sheets/premium/PremiumModal';

// For when the prompt was cancelled before the owner could answer it.
const LIFTED_BY_PREMIUM = {
  cap: `Free use allows ${FREE_ACTIVE_CONTACTS} active contacts`,
  'premium-only': 'Custom timers need Premium',
};

/**
 * `attempt(action, { success, about })` runs an action, and resolves to its
 * result, or to undefined once it has told of a refusal. If premium would allow
 * the action, it offers that and then finishes it. `about` names the contact.
 */
export const createAttempt =
  (open) =>
  async (action, { success, about } = {}) => {
    let result = await action();
    while (result.refused in LIFTED_BY_PREMIUM) {
      const atCap = result.refused === 'cap';
      const upgraded = await open(PremiumModal, { atCap });
      if (upgraded === undefined) {
        showFailure(LIFTED_BY_PREMIUM[result.refused], about);
      }
      if (!upgraded) return undefined;
      result = await action();
    }
    if (result.refused) {
      showRefusal(result.refused, about);
      return undefined;
    }
    if (success) showToast(success);
    return result;
  };

export const useAttempt = () => {
  const { open } = useOverlays();
  return useMemo(() => createAttempt(open), [open]);
};

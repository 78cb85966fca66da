import { showRefusal, showToast } from '../providers/toasts';
import { PremiumModal } from '../sheets/premium/PremiumModal';

const LIFTED_BY_PREMIUM = ['cap', 'premium-only'];

/**
 * `attempt(action, { success, about })` runs an action, and resolves to its
 * result, or to undefined once it has told of a refusal. If premium would allow
 * the action, it offers that and then finishes it. `about` names the contact.
 */
export const createAttempt =
  (open) =>
  async (action, { success, about } = {}) => {
    let result = await action();
    while (LIFTED_BY_PREMIUM.includes(result.refused)) {
      const atCap = result.refused === 'cap';
      const upgraded = await open(PremiumModal, { atCap });
      // Cancelled, perhaps before it was seen.
      if (upgraded === undefined) showRefusal(result.refused, about);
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

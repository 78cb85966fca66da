import { showRefusal } from '../providers/toasts';
import { PremiumModal } from '../sheets/premium/PremiumModal';

const LIFTED_BY_PREMIUM = ['cap', 'premium-only'];

/**
 * `attempt(action, { about, undo })` runs an action, and resolves to its result,
 * or to undefined once a toast with those options has told of a refusal. If
 * premium would allow the action, it offers that and then finishes it. The option
 * `firstTry` is a run of it that has already started.
 */
export const createAttempt =
  ({ open, rememberPlace }) =>
  async (action, { firstTry, ...toast }) => {
    const isStillThere = rememberPlace();
    let result = await (firstTry ?? action());
    while (
      LIFTED_BY_PREMIUM.includes(result.refused) &&
      (await isStillThere())
    ) {
      const upgraded = await open(PremiumModal, {
        atCap: result.refused === 'cap',
      });
      if (upgraded === false) return undefined;
      // Cancelled by a notification, perhaps before it was seen.
      if (!upgraded) break;
      result = await action();
    }
    if (!result.refused) return result;
    showRefusal(result.refused, toast);
    return undefined;
  };

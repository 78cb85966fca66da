import { createTurns } from '../rules/createTurns';
import { changeSettings } from '../rules/lifecycle';

export const createPremiumActions = ({ change, state, billing }) => {
  // Leaving the store's sheet also counts as a foreground. In turn, a slow
  // status check cannot undo the purchase that overtook it.
  const inTurn = createTurns();

  /** Resolves to { active, outcome } or { refused }. */
  const ask = (request) =>
    inTurn(async () => {
      const status = await request().catch(() => undefined);
      state.setState({ billingUnreachable: !status });
      if (!status) return { refused: 'billing-unreachable' };
      const { active, checkedAt, outcome } = status;
      if (outcome === 'cancelled') return { active: false, outcome };
      const saved = await change((data) =>
        changeSettings(data, {
          premiumActive: active,
          premiumCheckedAt: checkedAt,
        }),
      );
      return { ...saved, active, outcome };
    });

  return {
    premiumOnSale: billing.onSale,
    premiumOffer: () => inTurn(() => billing.getOffer()),
    checkPremium: () => ask(() => billing.getStatus()),
    buyPremium: () => ask(() => billing.purchase()),
    restorePremium: () => ask(() => billing.restore()),
  };
};

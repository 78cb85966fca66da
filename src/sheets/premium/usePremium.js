import { useApp, useAppState } from '../../providers/AppProvider';
import { showRefusal, showToast } from '../../providers/toasts';

const report = ({ refused, active, outcome }) => {
  if (refused) showRefusal(refused);
  else if (active) showToast('Premium is active');
  else if (outcome === 'pending') {
    showToast('Premium starts once the store confirms your payment');
  } else if (outcome !== 'cancelled') showRefusal('no-subscription');
};

export const usePremium = () => {
  const app = useApp();
  const unrecorded = useAppState(
    ({ purchaseUnrecorded, data }) =>
      purchaseUnrecorded && !data.settings.premiumActive,
  );
  return {
    unrecorded,
    buy: () => app.buyPremium().then(report),
    restore: () => app.restorePremium().then(report),
  };
};

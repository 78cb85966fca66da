import { useBusy } from '../../hooks/useBusy';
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
  const [busy, run] = useBusy();
  const unrecorded = useAppState(
    ({ purchaseUnrecorded, data }) =>
      purchaseUnrecorded && !data.settings.premiumActive,
  );
  const askBilling = (request) => run(() => request().then(report));
  return {
    busy,
    unrecorded,
    buy: () => askBilling(app.buyPremium),
    restore: () => askBilling(app.restorePremium),
  };
};

import { useApp, useAppState } from '../../providers/AppProvider';
import { showRefusal, showToast } from '../../providers/toasts';

const report = ({ refused, active, outcome }) => {
  if (refused) showRefusal(refused);
  else if (active) showToast('Premium is active');
  else if (!outcome) showRefusal('no-subscription');
};

const AMBER = { icon: 'timer-sand', tone: 'warning' };
const WAITING = { ...AMBER, title: 'Waiting for the store' };
const PENDING = {
  ...AMBER,
  title: 'Payment pending',
  caption: 'Premium starts once the store confirms your payment.',
};

const progressOf = ({ billingDialogs, paymentPending, data }) => {
  if (billingDialogs > 0) return WAITING;
  return paymentPending && !data.settings.premiumActive && PENDING;
};

export const usePremium = () => {
  const app = useApp();
  const unrecorded = useAppState(
    ({ purchaseUnrecorded, data }) =>
      purchaseUnrecorded && !data.settings.premiumActive,
  );
  return {
    unrecorded,
    /** The row to show while a purchase is under way. */
    progress: useAppState(progressOf),
    buy: () => app.buyPremium().then(report),
    restore: () => app.restorePremium().then(report),
  };
};

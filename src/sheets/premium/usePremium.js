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
const UNRECORDED = {
  ...AMBER,
  title: 'Premium is paid for',
  caption: 'Restore purchases to finish. You are not charged again.',
};

const progressOf = (state) => {
  if (state.data.settings.premiumActive) return false;
  if (state.purchaseUnrecorded) return UNRECORDED;
  return state.billingDialogs > 0 ? WAITING : state.paymentPending && PENDING;
};

/** `progress` is the row to show while a purchase is unfinished. */
export const usePremium = () => {
  const app = useApp();
  const progress = useAppState(progressOf);
  return {
    progress,
    isPaid: progress === UNRECORDED,
    buy: () => app.buyPremium().then(report),
    restore: () => app.restorePremium().then(report),
  };
};

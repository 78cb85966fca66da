import { showRefusal, showToast } from '../components/Notices/Toast';
import { useApp } from '../providers/AppProvider';
import { useSingleFlight } from './useSingleFlight';

const report = ({ refused, active, outcome }) => {
  if (refused) showRefusal(refused);
  else if (active) showToast('Premium is active');
  else if (outcome === 'pending') {
    showToast('Premium starts once the store confirms your payment');
  } else if (outcome !== 'cancelled') showRefusal('no-subscription');
};

export const usePremium = () => {
  const app = useApp();
  const [run, busy] = useSingleFlight();
  return {
    busy,
    buy: () => run(() => app.buyPremium().then(report)),
    restore: () => run(() => app.restorePremium().then(report)),
  };
};

import { useState } from 'react';
import { showRefusal, showToast } from '../components/Notices/Toast';
import { useApp } from '../providers/AppProvider';
import { oneAtATime } from './oneAtATime';

const report = ({ refused, active, outcome }) => {
  if (refused) showRefusal(refused);
  else if (active) showToast('Premium is active');
  else if (outcome === 'pending') {
    showToast('Premium starts once the store confirms your payment');
  } else if (outcome !== 'cancelled') showRefusal('no-subscription');
};

export const usePremium = () => {
  const app = useApp();
  const [busy, setBusy] = useState(false);
  const [askBilling] = useState(() =>
    oneAtATime((request) => {
      setBusy(true);
      return request()
        .then(report)
        .finally(() => setBusy(false));
    }),
  );
  return {
    busy,
    buy: () => askBilling(app.buyPremium),
    restore: () => askBilling(app.restorePremium),
  };
};

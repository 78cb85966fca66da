import { useEffect } from 'react';
import { useAppState } from '../providers/AppProvider';
import { showRefusal } from '../providers/toasts';

/** Tells a subscriber of a failed check. For others, offline is ordinary. */
export const useBillingWarning = () => {
  const unconfirmed = useAppState(
    ({ billingUnreachable, data }) =>
      billingUnreachable && data?.settings.premiumActive,
  );
  useEffect(() => {
    if (unconfirmed) showRefusal('billing-unreachable');
  }, [unconfirmed]);
};

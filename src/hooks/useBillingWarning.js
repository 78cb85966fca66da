import { useEffect } from 'react';
import { useAppState } from '../providers/AppProvider';
import { showRefusal } from '../providers/toasts';

/** Tells a subscriber, once, that a check failed. For others, being offline is ordinary. */
export const useBillingWarning = () => {
  const applies = useAppState(
    ({ billingUnreachable, data }) =>
      billingUnreachable && data?.settings.premiumActive,
  );
  useEffect(() => {
    if (applies) showRefusal('billing-unreachable');
  }, [applies]);
};

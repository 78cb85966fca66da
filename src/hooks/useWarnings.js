import { useEffect } from 'react';
import { useAppState } from '../providers/AppProvider';
import { showRefusal } from '../providers/toasts';

const useWarning = (reason, applies) => {
  const shown = useAppState(applies);
  useEffect(() => {
    if (shown) showRefusal(reason);
  }, [shown, reason]);
};

/** Tells the owner, once, of what fails with no tap to answer. */
export const useWarnings = () => {
  useWarning('scheduler-silent', ({ schedulerSilent }) => schedulerSilent);
  // For anyone but a subscriber, being offline is ordinary.
  useWarning(
    'billing-unreachable',
    ({ billingUnreachable, data }) =>
      billingUnreachable && data?.settings.premiumActive,
  );
};

import { useEffect } from 'react';
import { showRefusal } from '../components/Notices/Toast';
import { useAppState } from '../providers/AppProvider';

/** Tells a subscriber of a failed check. For others, offline is ordinary. */
export const useStoreWarning = () => {
  const unconfirmed = useAppState(
    ({ storeUnreachable, data }) =>
      storeUnreachable && data?.settings.premiumActive,
  );
  useEffect(() => {
    if (unconfirmed) showRefusal('store-unreachable');
  }, [unconfirmed]);
};

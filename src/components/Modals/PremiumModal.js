import { useEffect } from 'react';
import { CUSTOM_MAX_DAYS, FREE_ACTIVE_CONTACTS } from '../../config/limits';
import { useApp, useAppState } from '../../providers/AppProvider';
import { Button } from '../Buttons/Button';
import { Text } from '../Texts/Text';
import { Dialog } from './Dialog';
import { PremiumOffer } from './PremiumOffer';

/** Answers true once premium is active, false if the owner leaves. */
export const PremiumModal = ({ atCap, onDone }) => {
  const { premiumOnSale } = useApp();
  const active = useAppState(({ data }) => data.settings.premiumActive);
  useEffect(() => {
    if (active) onDone(true);
  }, [active, onDone]);

  const leave = () => onDone(false);
  return (
    <Dialog title="Upgrade to Premium" onDismiss={leave}>
      {atCap && (
        <Text $bold>
          Free use allows {FREE_ACTIVE_CONTACTS} active contacts. Archive one to
          make room, or go Premium.
        </Text>
      )}
      <Text>
        Premium gives you unlimited active contacts, and custom extends of 1 to{' '}
        {CUSTOM_MAX_DAYS} days.
      </Text>
      {premiumOnSale ? (
        <PremiumOffer />
      ) : (
        <Text $tone="muted">Premium is not on sale in this build.</Text>
      )}
      <Button label="Not now" kind="outlined" onPress={leave} />
    </Dialog>
  );
};

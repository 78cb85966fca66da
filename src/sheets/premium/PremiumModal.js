import { useEffect } from 'react';
import { CUSTOM_MAX_DAYS, FREE_ACTIVE_CONTACTS } from '../../config/limits';
import { useApp, useAppState } from '../../providers/AppProvider';
import { Button } from '../../components/Buttons/Button';
import { Text } from '../../components/Texts/Text';
import { Dialog } from '../../components/Modals/Dialog';
import { useOwnOverlay } from '../../providers/OverlayProvider';
import { PremiumOffer } from './PremiumOffer';

/** Answers true once premium is active, false if the owner leaves. */
export const PremiumModal = ({ atCap }) => {
  const { premiumOnSale } = useApp();
  const { close } = useOwnOverlay();
  const active = useAppState(({ data }) => data.settings.premiumActive);
  useEffect(() => {
    if (active) close(true);
  }, [active, close]);

  return (
    <Dialog title="Upgrade to Premium">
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
      <Button label="Not now" kind="outlined" onPress={() => close(false)} />
    </Dialog>
  );
};

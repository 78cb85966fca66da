import { useEffect } from 'react';
import { Button } from '../../components/Buttons/Button';
import { GroupRow } from '../../components/Layout/GroupRow';
import { Dialog } from '../../components/Modals/Dialog';
import { LiveRegion } from '../../components/Notices/LiveRegion';
import { Text } from '../../components/Texts/Text';
import { CUSTOM_MAX_DAYS } from '../../config/limits';
import { useApp, useAppState } from '../../providers/AppProvider';
import { useOwnOverlay } from '../../providers/OverlayProvider';
import { describeCap } from '../../rules/wording';
import { PremiumOffer } from './PremiumOffer';
import { usePremium } from './usePremium';

/** Answers true once premium is active, false if the owner leaves. */
export const PremiumModal = ({ atCap }) => {
  const { premiumOnSale } = useApp();
  const { close } = useOwnOverlay();
  const { progress } = usePremium();
  const active = useAppState(({ data }) => data.settings.premiumActive);
  const cap = useAppState(({ data }) => describeCap(data.contacts));
  useEffect(() => {
    if (active) close(true);
  }, [active, close]);

  const leave = () => close(false);
  if (!premiumOnSale) {
    return (
      <Dialog title="Limit reached">
        <Text>{cap}.</Text>
        <Button label="Close" kind="outlined" onPress={leave} />
      </Dialog>
    );
  }
  return (
    <Dialog title="Upgrade to Premium">
      {atCap && <Text $bold>{cap}, or go Premium.</Text>}
      <Text>
        Premium gives you unlimited active contacts, and custom extends of 1 to{' '}
        {CUSTOM_MAX_DAYS} days.
      </Text>
      <LiveRegion text={progress.title}>
        {progress && <GroupRow {...progress} />}
      </LiveRegion>
      <PremiumOffer />
      <Button label="Not now" kind="outlined" onPress={leave} />
    </Dialog>
  );
};

import { useCallback, useEffect, useState } from 'react';
import { Button } from '../../components/Buttons/Button';
import { TryAgain } from '../../components/Buttons/TryAgain';
import { Row } from '../../components/Layout/Row';
import { Text } from '../../components/Texts/Text';
import { useApp } from '../../providers/AppProvider';
import { describePeriod } from '../../rules/wording';
import { usePremium } from './usePremium';

const useOffer = () => {
  const app = useApp();
  const [answer, setAnswer] = useState({});
  const load = useCallback(
    () =>
      app.premiumOffer().then(
        (offer) => setAnswer({ offer }),
        () => setAnswer({ failed: true }),
      ),
    [app],
  );
  useEffect(() => {
    load();
  }, [load]);
  return { ...answer, load };
};

/** What both stores require before a purchase: name, price, terms and links. */
export const PremiumOffer = () => {
  const { openLink } = useApp().device;
  const { offer, failed, load } = useOffer();
  const { buy, restore, isPaid } = usePremium();
  const restoreButton = (
    <Button kind="outlined" label="Restore purchases" onPress={restore} />
  );

  if (isPaid) return restoreButton;
  if (failed) {
    return (
      <>
        <Text $tone="danger" role="alert">
          Could not reach the store. Check your connection.
        </Text>
        <TryAgain testID="buy-premium" onTry={load} />
      </>
    );
  }
  if (!offer) return <Text $tone="muted">Asking the store for its price…</Text>;

  const period = describePeriod(offer.period);
  const link = (label, url) => (
    <Button
      kind="plain"
      role="link"
      label={label}
      onPress={() => openLink(url)}
    />
  );
  return (
    <>
      <Text $bold>
        {offer.title}: {offer.price} every {period}
      </Text>
      <Text $size="caption" $tone="muted">
        Charged to your store account. It renews every {period} at this price
        until you cancel in the store’s subscription settings, at least 24 hours
        before the period ends.
      </Text>
      <Row $wrap $justify="space-evenly">
        {link('Terms of use', offer.termsUrl)}
        {link('Privacy policy', offer.privacyUrl)}
      </Row>
      <Button testID="buy-premium" label="Buy Premium" onPress={buy} />
      {restoreButton}
    </>
  );
};

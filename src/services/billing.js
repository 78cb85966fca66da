// The decisions about a subscription. The native module in billing/ only relays
// what StoreKit and Google Play say. Every call rejects if the store cannot be
// reached.
import { NativeEventEmitter } from 'react-native';

const statusOf = (active, outcome) => ({
  active,
  checkedAt: new Date().toISOString(),
  outcome,
});

const notOnSale = {
  onSale: false,
  getStatus: async () => statusOf(false),
  onChange: () => {},
};

export const createBilling = (native, { productId, termsUrl, privacyUrl }) => {
  if (!productId || !native) return notOnSale;

  // Both stores list only what is current, so a lapsed subscription is absent.
  const getStatus = async () => {
    const purchases = await native.purchases(productId);
    const paid = purchases.filter(({ state }) => state === 'purchased');
    // Play refunds what is not acknowledged within three days. If this fails,
    // the next check tries again.
    await Promise.allSettled(
      paid
        .filter(({ acknowledged }) => !acknowledged)
        .map(({ token }) => native.acknowledge(token)),
    );
    const waiting = purchases.some(({ state }) => state === 'pending');
    return statusOf(paid.length > 0, waiting ? 'pending' : undefined);
  };

  return {
    onSale: true,
    getStatus,

    getOffer: async () => ({
      ...(await native.product(productId)),
      termsUrl,
      privacyUrl,
    }),

    async purchase() {
      const answer = await native.purchase(productId);
      if (answer === 'cancelled') return statusOf(false, 'cancelled');
      const status = await getStatus();
      return answer === 'pending' ? { ...status, outcome: 'pending' } : status;
    },

    restore: async () =>
      (await native.sync()) === 'cancelled'
        ? statusOf(false, 'cancelled')
        : getStatus(),

    onChange(listener) {
      new NativeEventEmitter(native).addListener('purchasesChanged', listener);
    },
  };
};

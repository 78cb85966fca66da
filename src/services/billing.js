// The decisions about a subscription. The native module in billing/ only relays
// what StoreKit and Google Play say. A call rejects if the store cannot be
// reached, and with a Refusal if the store refuses a purchase.
import { NativeEventEmitter } from 'react-native';
import { STORE_DEADLINE_MS } from '../config/waits';
import { Refusal } from '../rules/Refusal';
import { withDeadline } from './deadlines';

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

  // StoreKit says once that a payment is pending, and never lists it as Play does.
  let saidPending = false;

  // Both stores list only what is current, so a lapsed subscription is absent.
  const getStatus = async () => {
    const purchases = await native.purchases(productId);
    const paid = purchases.filter(({ state }) => state === 'purchased');
    // Play refunds what is not acknowledged within three days. If this fails,
    // the next check tries again, so the status does not wait for it.
    Promise.allSettled(
      paid
        .filter(({ acknowledged }) => !acknowledged)
        .map(({ token }) => native.acknowledge(token)),
    );
    saidPending &&= paid.length === 0;
    const waiting =
      saidPending || purchases.some(({ state }) => state === 'pending');
    return statusOf(paid.length > 0, waiting ? 'pending' : undefined);
  };

  // The store's dialogs wait for the owner. Only the check after one is timed.
  const statusInTime = () => withDeadline(getStatus(), STORE_DEADLINE_MS);

  return {
    onSale: true,
    getStatus,

    getOffer: async () => ({
      ...(await native.product(productId)),
      termsUrl,
      privacyUrl,
    }),

    async purchase() {
      const answer = await native.purchase(productId).catch((error) => {
        throw error.code === 'unreachable'
          ? error
          : new Refusal('purchase-refused');
      });
      if (answer === 'cancelled') return statusOf(false, 'cancelled');
      saidPending = answer === 'pending';
      const status = await statusInTime().catch(() => statusOf(false));
      if (answer === 'pending') return { ...status, outcome: 'pending' };
      return status.active || status.outcome
        ? status
        : statusOf(false, 'unconfirmed');
    },

    async restore() {
      return (await native.sync()) === 'cancelled'
        ? statusOf(false, 'cancelled')
        : statusInTime();
    },

    onChange(listener) {
      new NativeEventEmitter(native).addListener('purchasesChanged', listener);
    },
  };
};

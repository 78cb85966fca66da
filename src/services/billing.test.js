import { DeviceEventEmitter } from 'react-native';
import { fakeNativeModule } from '../../testing/onPlatform';
import { settle } from '../../testing/settle';
import { createTestPhone } from '../../testing/testPhone';
import { createBilling } from './billing';

const PUBLISHER = {
  productId: 'premium',
  termsUrl: 'terms',
  privacyUrl: 'privacy',
};
const paid = { state: 'purchased', token: 'token', acknowledged: false };
const fail = () => Promise.reject(new Error('offline'));

afterEach(() => DeviceEventEmitter.removeAllListeners('purchasesChanged'));

const start = (purchases, answers) => {
  const native = fakeNativeModule({
    purchases: async () => purchases,
    ...answers,
  });
  const { app, phone } = createTestPhone().launch(() => ({
    billing: createBilling(native, PUBLISHER),
  }));
  const settings = async () => (await phone.stored()).settings;
  return { app, native, settings };
};

test('a completed purchase grants premium and is acknowledged', async () => {
  const { app, native, settings } = start([paid]);
  await app.buyPremium();
  expect(await settings()).toMatchObject({ premiumActive: true });
  expect(native.acknowledge.mock.calls).toEqual([['token']]);
  expect(native.sync).not.toHaveBeenCalled();
});

test('a failed acknowledgement is tried at each check until it holds', async () => {
  const purchases = [paid];
  const { app, native } = start(purchases, { acknowledge: fail });
  expect(await app.checkPremium()).toMatchObject({ active: true });
  await app.checkPremium();
  purchases[0] = { ...paid, acknowledged: true };
  await app.checkPremium();
  expect(native.acknowledge).toHaveBeenCalledTimes(2);
});

test.each([
  ['Play', [{ ...paid, state: 'pending' }], 'done', 'pending'],
  ['StoreKit', [], 'pending', 'pending'],
  ['an unverified one', [{ ...paid, state: 'unverified' }], 'done', undefined],
  ['a cancelled one', [], 'cancelled', 'cancelled'],
])(
  'an unfinished purchase grants nothing: %s',
  async (_, purchases, answer, outcome) => {
    const { app, native, settings } = start(purchases, {
      purchase: async () => answer,
    });
    expect(await app.buyPremium()).toEqual({ active: false, outcome });
    expect(await settings()).toMatchObject({ premiumActive: false });
    expect(native.acknowledge).not.toHaveBeenCalled();
  },
);

test('a purchase that completes later is picked up', async () => {
  const { settings } = start([paid]);
  DeviceEventEmitter.emit('purchasesChanged');
  await settle();
  expect(await settings()).toMatchObject({ premiumActive: true });
});

test('only a lapse ends premium: not an outage, nor a cancelled restore', async () => {
  const { app, native, settings } = start([paid], {
    sync: async () => 'cancelled',
  });
  await app.checkPremium();
  const before = await settings();
  native.purchases.mockImplementationOnce(fail);
  expect(await app.checkPremium()).toEqual({ refused: 'billing-unreachable' });
  await app.restorePremium();
  expect(await settings()).toEqual(before);
  native.purchases.mockResolvedValue([]);
  await app.checkPremium();
  expect(await settings()).toMatchObject({ premiumActive: false });
});

test('a slow check cannot undo a later purchase', async () => {
  const { app, native, settings } = start([paid]);
  native.purchases.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 20, [])),
  );
  await Promise.all([app.checkPremium(), app.buyPremium()]);
  expect(await settings()).toMatchObject({ premiumActive: true });
});

test('the offer joins the store’s price to the publisher’s links', async () => {
  const product = { title: 'Premium', price: '2,99 €', period: 'P1Y' };
  const { app } = start([], { product: async () => product });
  expect(await app.premiumOffer()).toEqual({
    ...product,
    termsUrl: 'terms',
    privacyUrl: 'privacy',
  });
});

test('with no product id nothing is on sale and nothing is granted', async () => {
  const billing = createBilling(
    fakeNativeModule({ purchases: async () => [paid] }),
    { productId: '' },
  );
  expect([billing.onSale, (await billing.getStatus()).active]).toEqual([
    false,
    false,
  ]);
});

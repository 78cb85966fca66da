import { DeviceEventEmitter } from 'react-native';
import { fakeNativeModule } from '../../testing/onPlatform';
import { holdNext, holdTimers, passTime, settle } from '../../testing/settle';
import { createTestPhone } from '../../testing/testPhone';
import { createBilling } from './billing';

const PUBLISHER = {
  productId: 'premium',
  termsUrl: 'terms',
  privacyUrl: 'privacy',
};
const paid = { state: 'purchased', token: 'token', acknowledged: false };
const fail = () => Promise.reject(new Error('offline'));

holdTimers();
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

test('an acknowledgement that hangs does not hold up premium', async () => {
  const { app } = start([paid], { acknowledge: () => new Promise(() => {}) });
  expect(await passTime(app.buyPremium())).toEqual({ active: true });
});

test.each([
  ['store', 'purchase-refused'],
  ['unreachable', 'billing-unreachable'],
])('a purchase that fails with the code %s is %s', async (code, refused) => {
  const { app } = start([], {
    purchase: () => Promise.reject(Object.assign(new Error(), { code })),
  });
  expect(await app.buyPremium()).toEqual({ refused });
  expect(app.state.getState()).toMatchObject({
    billingUnreachable: code === 'unreachable',
    purchaseUnrecorded: false,
  });
});

test.each([
  ['fails', fail],
  ['hangs', () => new Promise(() => {})],
  ['is empty', async () => []],
  ['is unverified', async () => [{ ...paid, state: 'unverified' }]],
])(
  'a payment is not lost if the list of purchases %s',
  async (_, purchases) => {
    const { app, native, settings } = start([], { purchases });
    expect(await passTime(app.buyPremium())).toEqual({
      refused: 'purchase-unrecorded',
    });
    expect(app.state.getState().purchaseUnrecorded).toBe(true);
    expect(await settings()).toMatchObject({ premiumActive: false });
    expect(native.acknowledge).not.toHaveBeenCalled();
    native.purchases.mockResolvedValue([paid]);
    await app.checkPremium();
    expect(app.state.getState().purchaseUnrecorded).toBe(false);
    expect(await settings()).toMatchObject({ premiumActive: true });
  },
);

test('the check after a restore has a deadline, and its sign-in has none', async () => {
  const { app, native } = start([paid]);
  const signIn = holdNext(native, 'sync');
  holdNext(native, 'purchases');
  const restoring = app.restorePremium();
  await passTime();
  await signIn();
  expect(await passTime(restoring)).toEqual({ refused: 'billing-unreachable' });
  expect(await app.restorePremium()).toEqual({ active: true });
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

import { holdNext, holdTimers, passTime, settle } from '../../testing/settle';
import { withHost } from '../../testing/testPhone';

holdTimers();

const start = async () => {
  const run = await withHost('1d');
  const status = () => {
    const { data, billingUnreachable, purchaseUnrecorded } =
      run.app.state.getState();
    return [
      data.settings.premiumActive ? 'premium' : 'free',
      billingUnreachable && 'unreachable',
      purchaseUnrecorded && 'unrecorded',
    ]
      .filter(Boolean)
      .join(', ');
  };
  return { ...run, status };
};

const answerOnce = (billing, name, fields) =>
  jest
    .spyOn(billing, name)
    .mockResolvedValueOnce({ active: false, checkedAt: null, ...fields });

test('a check that hangs blocks neither Buy nor Restore, nor doubts them later', async () => {
  const { app, billing, status } = await start();
  holdNext(billing, 'getStatus');
  const checking = app.checkPremium();
  expect(await app.buyPremium()).toEqual({ active: true });
  expect(await app.restorePremium()).toEqual({ active: true });
  expect(await passTime(checking)).toEqual({ refused: 'billing-unreachable' });
  expect(status()).toBe('premium');
});

test('a late answer counts', async () => {
  const { app, phone, status } = await start();
  phone.set({ subscribed: true, storeAnswers: false });
  await passTime(app.checkPremium());
  expect(status()).toBe('free, unreachable');
  phone.set({ storeAnswers: true });
  await settle();
  expect(status()).toBe('premium');
});

test('a check made while the sheet was open cannot undo the purchase', async () => {
  const { app, billing, status } = await start();
  const pay = holdNext(billing, 'purchase');
  const answer = holdNext(billing, 'getStatus');
  app.buyPremium();
  const checking = app.checkPremium();
  await pay();
  answerOnce(billing, 'getStatus');
  await answer();
  expect(await checking).toEqual({ active: false });
  expect(status()).toBe('premium');
});

test('a pending purchase cannot undo the newer check that found it paid', async () => {
  const { app, phone, billing, status } = await start();
  const close = holdNext(billing, 'purchase');
  app.buyPremium();
  phone.set({ subscribed: true });
  await app.checkPremium();
  answerOnce(billing, 'purchase', { outcome: 'pending' });
  await close();
  expect(status()).toBe('premium');
});

test('a cancelled restore leaves premium as it was', async () => {
  const { app, billing, status } = await start();
  await app.buyPremium();
  answerOnce(billing, 'restore', { outcome: 'cancelled' });
  expect(await app.restorePremium()).toEqual({
    active: false,
    outcome: 'cancelled',
  });
  expect(status()).toBe('premium');
});

test('a refused purchase is not an unreachable store', async () => {
  const { app, phone, status } = await start();
  phone.set({ payments: false });
  expect(await app.buyPremium()).toEqual({ refused: 'purchase-refused' });
  expect(status()).toBe('free');
  phone.set({ storeReachable: false });
  expect(await app.buyPremium()).toEqual({ refused: 'billing-unreachable' });
  expect(status()).toBe('free, unreachable');
});

test('a payment that cannot be written says so, until a check records it', async () => {
  const { app, phone, status } = await start();
  phone.set({ writes: false });
  expect(await app.buyPremium()).toEqual({ refused: 'purchase-unrecorded' });
  expect(status()).toBe('free, unrecorded');
  phone.set({ writes: true });
  await app.wake();
  expect(status()).toBe('premium');
});

test('an unconfirmed payment is checked again at once', async () => {
  const { app, phone, billing, status } = await start();
  answerOnce(billing, 'purchase', { outcome: 'unconfirmed' });
  phone.set({ subscribed: true });
  await app.buyPremium();
  await settle();
  expect(status()).toBe('premium');
});

test('only a restore can tell that an unconfirmed payment came to nothing', async () => {
  const { app, billing, status } = await start();
  answerOnce(billing, 'purchase', { outcome: 'unconfirmed' });
  expect(await app.buyPremium()).toEqual({ refused: 'purchase-unrecorded' });
  await app.checkPremium();
  expect(status()).toBe('free, unrecorded');
  expect(await app.restorePremium()).toEqual({ active: false });
  expect(status()).toBe('free');
});

test('an offer that hangs is given up', async () => {
  const { app, phone } = await start();
  expect(await app.premiumOffer()).toHaveProperty('price');
  phone.set({ storeAnswers: false });
  await expect(passTime(app.premiumOffer())).rejects.toThrow('No answer');
});

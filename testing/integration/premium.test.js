import { installApp, user } from './phone';

const PUBLISHER = {
  productId: 'premium',
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
};

const inSettings = async (publisher) => {
  const phone = await installApp(publisher);
  await user.tap('tab-settings');
  await user.see(/^0 of 25 active/);
  return phone;
};

const buy = async (answer) => {
  const phone = await inSettings(PUBLISHER);
  phone.billing.answer = answer;
  await user.press(/^Buy Premium/);
  await user.see('Premium: $1.99 every month');
  await user.tap('buy-premium');
  return phone;
};

const isPremium = (phone) => phone.stored('settings').premiumActive;

test('a purchase is acknowledged, lasts offline, and ends when it lapses', async () => {
  const phone = await buy('pays');
  await user.see('Premium is active');
  expect(phone.billing.purchase.acknowledged).toBe(true);

  phone.billing.reachable = false;
  await phone.restart();
  expect(isPremium(phone)).toBe(true);

  Object.assign(phone.billing, { reachable: true, purchase: undefined });
  await phone.leave();
  await phone.open();
  expect(isPremium(phone)).toBe(false);
});

test('a cancelled purchase grants nothing, and can be tried again', async () => {
  const phone = await buy('cancels');
  expect(isPremium(phone)).toBe(false);
  expect(await user.isDisabled('buy-premium')).toBe(false);
});

test('a pending purchase counts only once the store confirms it', async () => {
  const phone = await buy('defers');
  await phone.leave();
  await phone.open();
  await user.wait(10_000);
  await user.see('Payment pending');
  expect(isPremium(phone)).toBe(false);

  await phone.billing.completePending();
  await user.see('Premium is active');
  expect(phone.billing.purchase.acknowledged).toBe(true);
});

test('Restore finds a purchase from another phone, or says there is none', async () => {
  const phone = await inSettings(PUBLISHER);
  await user.press(/^Restore purchases/);
  await user.see(/no active subscription/);

  phone.billing.buyOnAnotherPhone();
  await user.press(/^Restore purchases/);
  await user.see('Premium is active');
  expect(isPremium(phone)).toBe(true);
});

test('with nothing on sale, Settings sells nothing and still links the privacy policy', async () => {
  const phone = await inSettings({ ...PUBLISHER, productId: '' });
  await user.seeNo('Buy Premium');
  await user.follow(/^Privacy policy/);
  expect(phone.links.opened).toEqual([PUBLISHER.privacyUrl]);
});

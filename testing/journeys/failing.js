import { contactRecords } from '../records';

export const openOffer = async (user) => {
  await user.tap('tab-settings');
  await user.press('Buy Premium');
};

export const storedNames = async (user) =>
  (await user.phone.stored()).contacts.map(({ name }) => name);

/** Buys at the cap under those switches, and opens the prompt again with no store. */
const buyAndReopenOffline = async (user, switches) => {
  await user.startWith({ contacts: contactRecords(25) });
  await user.fillIn('Host', '5550100');
  await user.tap('save-contact');
  await user.see(/^Test subscription/);
  await user.phone.set(switches);
  await user.tap('buy-premium');
  await user.press('Not now');
  await user.phone.set({ storeReachable: false, writes: true });
  await user.tap('save-contact');
};

export const failing = {
  async 'a purchase that the store refuses says so'(user) {
    await user.phone.set({ payments: false });
    await openOffer(user);
    await user.tap('buy-premium');
    await user.see(/The store refused the purchase/);
    await user.seeNo(/could not be reached/);
  },

  async 'a pending purchase counts once it clears'(user) {
    await user.phone.set({ paymentsClear: false });
    await openOffer(user);
    await user.tap('buy-premium');
    await user.see('Payment pending');
    await user.press('Not now');
    await user.see('Free plan');
    await user.see('Payment pending');
    await user.phone.set({ paymentsClear: true });
    await user.see('Premium is active');
    await user.seeNo('Payment pending');
  },

  async 'a payment that is not recorded offers Restore, and no Buy'(user) {
    await user.startWith({ contacts: contactRecords(25) });
    await user.fillIn('Host', '5550100');
    await user.tap('save-contact');
    await user.see(/^Test subscription/);
    await user.phone.set({ writes: false });
    await user.tap('buy-premium');
    await user.see(/not charged again/);
    await user.seeList('buy-premium');
    await user.phone.set({ writes: true });
    await user.press('Restore purchases');
    await user.until(async () =>
      user.expect(await storedNames(user)).toContain('Host'),
    );
  },

  async 'a pending payment shows without a price'(user) {
    await buyAndReopenOffline(user, { paymentsClear: false });
    await user.see('Payment pending');
  },

  async 'an unrecorded payment offers Restore without a price'(user) {
    await buyAndReopenOffline(user, { writes: false });
    await user.see(/not charged again/);
    await user.see('Restore purchases');
    await user.seeList('buy-premium');
  },

  async 'Settings offers no Buy once it is paid for'(user) {
    await openOffer(user);
    await user.phone.set({ writes: false });
    await user.tap('buy-premium');
    await user.see(/not charged again/);
    await user.press('Not now');
    await user.see('Premium is paid for');
    await user.seeNo('Buy Premium');
  },

  async 'a failed delete says that nothing was deleted'(user) {
    await user.add('Host', '5550100');
    await user.openRow('Host');
    await user.phone.set({ writes: false });
    await user.press('Delete');
    await user.tap('confirm');
    await user.see(/Nothing was deleted/);
    user.expect(await storedNames(user)).toEqual(['Host']);
  },
};

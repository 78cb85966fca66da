import { contactRecord, contactRecords } from '../records';

// The longest deadline, twice over, in either driver's usual waits.
const WAITS = 15;

const seeInTime = (user, text, waits = WAITS) =>
  user.see(text).catch((error) => {
    if (waits === 0) throw error;
    return seeInTime(user, text, waits - 1);
  });

const openOffer = async (user) => {
  await user.tap('tab-settings');
  await user.press('Buy Premium');
};

const storedNames = async (user) =>
  (await user.phone.stored()).contacts.map(({ name }) => name);

export const failing = {
  async 'a write that hangs keeps the form, and saves once at the next try'(
    user,
  ) {
    await user.fillIn('Host', '5550100');
    await user.phone.set({ writesAnswer: false });
    await user.tap('save-contact');
    await seeInTime(user, /storage is not answering/);
    await user.phone.set({ writesAnswer: true });
    await user.tap('save-contact');
    await user.seeRows('Host');
    await user.restart();
    await user.seeRows('Host');
  },

  async 'Call dials while a write hangs'(user) {
    await user.add('Host', '5550100');
    await user.phone.set({ writesAnswer: false });
    await user.press('Call Host');
    await user.until(async () =>
      user.expect(await user.phone.dialed()).toHaveLength(1),
    );
  },

  async 'a read that hangs ends in Try again, which shows that it tried'(user) {
    await user.add('Host', '5550100');
    await user.phone.set({ readsAnswer: false });
    await user.restart();
    await seeInTime(user, 'Could not read your contacts');
    await user.press('Try again');
    await user.see('Trying…');
    await seeInTime(user, 'Still failing after 2 attempts');
    await user.phone.set({ readsAnswer: true });
    await user.press('Try again');
    await user.seeRows('Host');
  },

  async 'a Scheduler that hangs is reported, and catches up'(user) {
    await user.phone.set({ schedulerAnswers: false });
    await user.add('Host', '5550100', '1w');
    await seeInTime(user, /notifications are not answering/);
    await user.tap('tab-settings');
    await user.see('Notifications are not answering');
    await user.phone.set({ schedulerAnswers: true });
    await user.seePending('reminder', 'expiry');
    await user.seeNo('Notifications are not answering');
  },

  async 'a store that hangs ends in Try again, and then sells'(user) {
    await user.phone.set({ storeAnswers: false });
    await user.restart();
    await openOffer(user);
    await seeInTime(user, /^Could not reach the store. Check/);
    await user.phone.set({ storeAnswers: true, storeReachable: false });
    await user.press('Try again');
    await user.see('Still failing after 2 attempts');
    await user.phone.set({ storeReachable: true });
    await user.press('Try again');
    await user.see(/^Test subscription/);
    await user.tap('buy-premium');
    await user.see('Premium is active');
  },

  async 'an address book that hangs says so, and gets no twin'(user) {
    await user.startWith({ contacts: [contactRecord('Host')] });
    await user.openRow('Host');
    await user.phone.set({ addressBookAnswers: false });
    await user.tap('detail-save-to-phone');
    await seeInTime(user, /address book did not answer/);
    await user.phone.set({ addressBookAnswers: true });
    await user.tap('detail-save-to-phone');
    await user.press('Keep active');
    await user.seeTimeline('Saved to phone');
    user.expect(await user.phone.addressBook()).toHaveLength(1);
  },

  async 'a purchase that the store refuses says so'(user) {
    await user.phone.set({ payments: false });
    await openOffer(user);
    await user.tap('buy-premium');
    await user.see(/The store refused the purchase/);
    await user.seeNo(/could not be reached/);
  },

  async 'a payment that is not recorded offers Restore, and no Buy'(user) {
    await user.startWith({ contacts: contactRecords(25) });
    await user.fillIn('Host', '5550100');
    await user.tap('save-contact');
    await user.see(/^Test subscription/);
    await user.phone.set({ writes: false });
    await user.tap('buy-premium');
    await user.see(/You have paid.*not charged again/);
    await user.seeList('buy-premium');
    await user.phone.set({ writes: true });
    await user.press('Restore purchases');
    await user.until(async () =>
      user.expect(await storedNames(user)).toContain('Host'),
    );
  },

  async 'Settings offers no Buy once it is paid for'(user) {
    await openOffer(user);
    await user.phone.set({ writes: false });
    await user.tap('buy-premium');
    await user.see(/You have paid.*not charged again/);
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

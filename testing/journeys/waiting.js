// Slow is not failed. `user.wait` lets the app's timers run ahead.
import { contactRecord, DAY, HOUR } from '../records';
import { openOffer, storedNames } from './failing';

const SLOW_STORAGE = 'Storage is slow. Your latest changes are not stored yet';

const withAnnaAndBob = (user) =>
  user.startWith({
    contacts: [
      contactRecord('Anna', { phone: '5550101' }),
      contactRecord('Bob', { phone: '5550102', left: 11 * DAY }),
    ],
  });

const seeDialled = async (user, count) => {
  await user.wait(1000);
  await user.until(async () =>
    user.expect(await user.phone.dialed()).toHaveLength(count),
  );
};

/** Saves the open form while storage hangs, and asks to leave once that is slow. */
const saveAndCancel = async (user, control = 'save-contact') => {
  await user.phone.set({ writesAnswer: false });
  await user.tap(control);
  await user.wait(5000);
  await user.see(SLOW_STORAGE);
  await user.press('Cancel');
};

export const waiting = {
  async 'calls dial while storage hangs, one line says so, and all are counted'(
    user,
  ) {
    await withAnnaAndBob(user);
    await user.openRow('Anna');
    await user.phone.set({ writesAnswer: false });
    for (const [at, button] of ['call', 'message', 'call'].entries()) {
      await user.tap(`detail-${button}`);
      await seeDialled(user, at + 1);
    }
    await user.tap('detail-save-to-phone');
    await user.wait(30_000);
    await user.seeList('slow-line', SLOW_STORAGE);
    await user.seeList('toast');
    await user.seeFact('Calls0');

    await user.phone.set({ writesAnswer: true });
    await user.press('Keep active');
    await user.seeTimeline('Saved to phone', 'Called', 'Messaged', 'Called');
    await user.seeList('slow-line');
  },

  async 'a slow Save locks the form, and then saves once'(user) {
    await user.fillIn('Host', '5550100');
    await user.phone.set({ writesAnswer: false });
    await user.tap('save-contact');
    await user.see('Saving…');
    user.expect(await user.isDisabled('save-contact')).toBe(true);
    await user.tapOutside();
    user.expect(await user.isEditable('phone-input')).toBe(false);
    await user.wait(20_000);
    await user.see(SLOW_STORAGE);
    await user.phone.set({ writesAnswer: true });
    await user.see('Host saved for 1 day');
    await user.restart();
    await user.seeRows('Host');
  },

  async 'a form left in mid-save lets no other open until the save answers'(
    user,
  ) {
    await withAnnaAndBob(user);
    await user.fillIn('Host', '5550100');
    await saveAndCancel(user);
    await user.press('Close');
    await user.tap('add-contact');
    await user.see('Your last change is still being saved');
    await user.openRow('Anna');
    await user.press('Edit');
    await user.tap('detail-extend');
    await user.seeList(/^(name-input|timer-1d)$/);
    await user.back();
    await user.phone.set({ writesAnswer: true });
    await user.see('Host saved for 1 day');
    await user.fillIn('Host', '5550100');
    await user.see(/already saved as Host$/);
  },

  async 'a slow Extend is left without a question, and goes on'(user) {
    await withAnnaAndBob(user);
    await user.openRow('Anna');
    await user.tap('detail-extend');
    await saveAndCancel(user, 'timer-1m');
    await user.seeFact('Calls0');
    await user.phone.set({ writesAnswer: true });
    await user.see(/^Anna extended until /);
  },

  async 'a save that lands takes the question about leaving with it'(user) {
    await user.fillIn('Host', '5550100');
    await saveAndCancel(user);
    await user.see(/^Still saving/);
    await user.phone.set({ writesAnswer: true });
    await user.seeRows('Host');
  },

  async 'a slow save fails in its own form, though a reminder was tapped'(
    user,
  ) {
    await withAnnaAndBob(user);
    await user.fillIn('Host', '5550100');
    await user.phone.set({ writesAnswer: false });
    await user.tap('save-contact');
    await user.phone.tap((await user.phone.pending())[0].id);
    await user.phone.set({ writes: false, writesAnswer: true });
    await user.see('Could not save');
    await user.phone.set({ writes: true });
    await user.type('name-input', 'Lisbon host');
    await user.tap('save-contact');
    await user.see(/^Anna expires on /);
    await user.press(/saved for 1 day$/);
    await user.seeList('toast');
  },

  async 'two failures about one contact are both told, and a retry ends one'(
    user,
  ) {
    await withAnnaAndBob(user);
    await user.openRow('Anna');
    await user.phone.set({ writesAnswer: false });
    await user.press('Delete');
    await user.tap('confirm');
    await user.tap('detail-call');
    await seeDialled(user, 1);
    await user.phone.set({ writes: false, writesAnswer: true });
    await user.press(/the call was not counted$/);
    await user.seeList('toast', 'AnnaCould not delete');
    await user.phone.set({ writes: true });
    await user.press('Delete');
    await user.tap('confirm');
    await user.press(/Anna deleted$/);
    await user.seeList('toast');
  },

  async 'a notification’s Extend that was refused is not tried behind a later change'(
    user,
  ) {
    await withAnnaAndBob(user);
    const [reminder] = await user.seePending(
      'reminder',
      'reminder',
      'expiry',
      'expiry',
    );
    await user.phone.set({ writesAnswer: false });
    await user.press('Call Bob');
    await user.phone.tap(reminder.id, 'extend');
    await user.press('Archive now');
    await user.phone.set({ writesAnswer: true });
    await user.see('Anna archived');
    await user.wait(1000);
    await user.seeTimeline('Archived');
  },

  async 'a slow Undo leaves a search alone that was typed meanwhile'(user) {
    await withAnnaAndBob(user);
    await user.openRow('Anna');
    await user.press('Archive now');
    await user.see('Anna archived');
    await user.back();
    await user.phone.set({ writesAnswer: false });
    await user.tap('undo');
    await user.type('search-input', 'bob');
    await user.phone.set({ writesAnswer: true });
    await user.see('Anna restored, as before');
    user.expect(await user.value('search-input')).toBe('bob');
  },

  async 'while a write waits, cards expire and a reminder opens'(user) {
    await user.startWith({
      contacts: [contactRecord('Anna', { left: HOUR }), contactRecord('Bob')],
    });
    const [, reminder] = await user.seePending('expiry', 'reminder', 'expiry');
    await user.phone.set({ writesAnswer: false });
    await user.press('Call Bob');
    await user.phone.skip(7 * DAY);
    await user.seeRows('Bob');
    await user.phone.tap(reminder.id);
    await user.see('Let it go');
  },

  async 'a slow address book is waited for, and makes one entry'(user) {
    await withAnnaAndBob(user);
    await user.openRow('Anna');
    await user.phone.set({ addressBookAnswers: false });
    await user.tap('detail-save-to-phone');
    await user.until(async () =>
      user.expect(await user.isBusy('detail-save-to-phone')).toBe(true),
    );
    await user.wait(6000);
    await user.see(/^Your address book is slow/);
    await user.back();
    await user.openRow('Anna');
    await user.tap('detail-save-to-phone');
    await user.phone.set({ addressBookAnswers: true });
    await user.press('Keep active');
    await user.seeTimeline('Saved to phone');
    user.expect(await user.phone.addressBook()).toHaveLength(1);

    await user.restart();
    await user.openRow('Anna');
    await user.tap('detail-save-to-phone');
    await user.see('Save Anna again?');
  },

  async 'a late result covers no other contact’s question'(user) {
    await withAnnaAndBob(user);
    await user.openRow('Anna');
    await user.phone.set({ addressBookAnswers: false });
    await user.tap('detail-save-to-phone');
    await user.back();
    await user.openRow('Bob');
    await user.press('Delete');
    await user.phone.set({ addressBookAnswers: true });
    await user.see('Anna saved to your phone');
    await user.see('Delete Bob?');
    await user.tap('confirm');
    await user.seeRows('Anna');
    user.expect(await storedNames(user)).toEqual(['Anna']);
  },

  async 'a slow read shows that it is working, offers Try again, and opens'(
    user,
  ) {
    await user.add('Host', '5550100');
    await user.phone.set({ readsAnswer: false });
    await user.restart();
    await user.see('Opening your contacts…');
    await user.wait(5000);
    await user.see('Storage is slow');
    await user.press('Try again');
    await user.wait(5000);
    await user.see('Tried 2 times');
    await user.phone.set({ readsAnswer: true });
    await user.seeRows('Host');
  },

  async 'a Scheduler that hangs is reported, and catches up'(user) {
    await user.phone.set({ schedulerAnswers: false });
    await user.add('Host', '5550100', '1w');
    // Each pass tries twice.
    await user.wait(5000);
    await user.wait(5000);
    await user.see('Reminders could not be set');
    await user.tap('tab-settings');
    await user.see(/The app keeps trying/);
    await user.phone.set({ schedulerAnswers: true });
    await user.seePending('reminder', 'expiry');
    await user.seeNo('Reminders could not be set');
  },

  async 'a store that hangs ends in Try again, and a slow purchase counts'(
    user,
  ) {
    await user.phone.set({ storeAnswers: false });
    await openOffer(user);
    await user.see(/^Asking the store/);
    await user.wait(15_000);
    await user.see(/^Could not reach the store. Check/);
    await user.phone.set({ storeAnswers: true, storeReachable: false });
    await user.press('Try again');
    await user.see('Tried 2 times');
    await user.phone.set({ storeReachable: true, purchaseAnswers: false });
    await user.press('Try again');
    await user.see(/^Test subscription/);
    await user.tap('buy-premium');
    await user.wait(60_000);
    await user.until(async () =>
      user.expect(await user.isBusy('buy-premium')).toBe(true),
    );
    await user.see('Waiting for the store');
    await user.press('Not now');
    await user.see('Waiting for the store');
    await user.phone.set({ purchaseAnswers: true });
    await user.seeNo('Waiting for the store');
    await user.see('Premium is active');
  },
};

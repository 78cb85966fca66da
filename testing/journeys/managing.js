import { addDays } from 'date-fns';
import { contactRecord, contactRecords, DAY } from '../records';

const openHost = async (user, data) => {
  await user.startWith({ contacts: [contactRecord('Host')], ...data });
  await user.openRow('Host');
};

export const managing = {
  async 'the row calls, and the detail messages'(user) {
    await user.add('Host', '5550100');
    await user.press('Call Host');
    await user.openRow('Host');
    await user.tap('detail-message');
    await user.seeTimeline('Messaged', 'Called', 'Created');
    await user.seeFact('Messages1');
  },

  async 'with no calling nothing is logged; a failed write still calls'(user) {
    await openHost(user);
    await user.phone.set({ canCall: false });
    await user.tap('detail-call');
    await user.see('Calling not available on this device');
    await user.phone.set({ canCall: true, writes: false });
    await user.tap('detail-call');
    await user.see('Could not save, so the call was not counted');
    await user.seeFact('Calls0');
    user.expect(await user.phone.dialed()).toHaveLength(1);
  },

  async 'Edit changes the notifications’ name but no timer'(user) {
    await openHost(user);
    const [before] = await user.seePending('reminder', 'expiry');
    await user.press('Edit');
    await user.type('name-input', 'Lisbon host');
    await user.tap('label-travel');
    await user.tap('save-contact');
    await user.seeTimeline('Edited name, label');
    const [after] = await user.phone.pending();
    user
      .expect(after)
      .toEqual({ ...before, title: 'Lisbon host expires in 3 days' });
  },

  async 'Delete removes events and notifications, after a confirm'(user) {
    await user.add('Host', '5550100', '1w');
    await user.openRow('Host');
    await user.press('Delete');
    await user.press('Cancel');
    await user.press('Delete');
    await user.tap('confirm');
    await user.see('No temporary contacts yet');
    await user.seePending();
    user
      .expect(await user.phone.stored())
      .toMatchObject({ contacts: [], events: [] });
  },

  async 'saving an already saved contact asks first'(user) {
    await openHost(user, {
      contacts: [contactRecord('Host', { savedToPhone: true })],
    });
    await user.press('Archive now');
    await user.seeTimeline('Archived');
    await user.tap('detail-save-to-phone');
    await user.press('Cancel');
    user.expect(await user.phone.addressBook()).toHaveLength(0);
    await user.tap('detail-save-to-phone');
    await user.press('Save again');
    await user.see('Host saved to your phone');
  },

  async 'a restore at the cap offers premium before any timer'(user) {
    await user.startWith({
      contacts: [...contactRecords(25), contactRecord('Host', { left: -DAY })],
    });
    await user.tap('tab-archive');
    await user.openRow('Host');
    await user.tap('detail-restore');
    await user.see('Upgrade to Premium');
    await user.seeList('timer-1d');
    await user.tap('buy-premium');
    await user.tap('timer-1d');
    await user.seeTimeline('Restored for 1 day');
  },

  async 'over the cap, the prompt says how many to archive'(user) {
    await user.startWith({
      contacts: [...contactRecords(26), contactRecord('Host', { left: -DAY })],
    });
    await user.tap('tab-archive');
    await user.press('Restore Host');
    await user.see(/and you have 26. Archive 2 to make room/);
    await user.press('Not now');
    await user.seeRows('Host');
  },

  async 'premium extends by a custom number of days'(user) {
    await openHost(user);
    await user.tap('detail-extend');
    await user.press(/^Custom/);
    await user.tap('buy-premium');
    await user.type('custom-days', '366');
    await user.see('Enter a whole number of days, 1 to 365');
    await user.type('custom-days', '45');
    await user.press('Apply');
    await user.seeTimeline('Extended for 45 days');
    const [contact] = (await user.phone.stored()).contacts;
    user.expectAbout(contact.expiresAt, addDays(Date.now(), 45).getTime());
    user.expect(contact.timerChoice).toBe('1m');
  },

  async 'an unreachable store leaves the last known status'(user) {
    await user.phone.seed({ settings: { premiumActive: true } });
    await user.phone.set({ storeReachable: false });
    await user.restart();
    await user.see(/Could not reach the store/);
    await user.tap('tab-settings');
    await user.see('Premium is active');
  },

  async 'a contact saved before asks again, whatever was edited since'(user) {
    await user.add('Mira', '2025550143');
    await user.openRow('Mira');
    await user.tap('detail-save-to-phone');
    await user.press('Keep active');
    await user.press('Edit');
    await user.type('phone-input', '+1 202 555 0143');
    await user.tap('save-contact');
    await user.tap('detail-save-to-phone');
    await user.see('Save Mira again?');
    user.expect(await user.phone.addressBook()).toHaveLength(1);
  },

  async 'Restore purchases says when there is none'(user) {
    await user.tap('tab-settings');
    await user.press('Restore purchases');
    await user.see('The store has no active subscription for you');
    await user.see('Free plan');
  },
};

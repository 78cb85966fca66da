import { format } from 'date-fns';
import { contactRecord, contactRecords, DAY, HOUR } from '../records';

const addAndRemind = async (user) => {
  await user.add('Host', '5550100', '1w');
  const [reminder, expiry] = await user.seePending('reminder', 'expiry');
  await user.phone.skip(4 * DAY + 2 * HOUR);
  return { reminder, expiry };
};

export const reminders = {
  async 'permission is asked at the first save'(user) {
    await user.tap('tab-settings');
    await user.see(/^Not asked yet/);
    await user.tap('tab-active');
    await user.add('Host', '5550100');
    await user.seeNo('Reminders off');
    await user.tap('tab-settings');
    await user.see('Allowed');
    await user.phone.set({ notifications: false });
    await user.phone.skip(0);
    await user.see(/^Denied/);
  },

  async 'without permission a banner shows and contacts still expire'(user) {
    await user.phone.set({ notifications: false });
    await user.add('Host', '5550100', '1h');
    await user.see('Reminders off');
    await user.phone.skip(HOUR);
    await user.seeRows();
    await user.phone.skip(-DAY);
    await user.tap('tab-archive');
    await user.seeRows('Host');
  },

  async 'the banner has the date and the only Extend, and Let it go changes nothing'(
    user,
  ) {
    const { reminder } = await addAndRemind(user);
    const before = await user.phone.stored();
    await user.phone.tap(reminder.id);
    await user.see(/^Host expires on \w{3}, \w{3} \d+.*Keep this contact\?$/);
    const eachOnce = async () => {
      await user.seeList('detail-extend', 'Extend');
      await user.seeList('detail-save-to-phone', 'Save to phone');
    };
    await eachOnce();
    await user.press('Let it go');
    await user.seeNo('Let it go');
    await eachOnce();
    user.expect(await user.phone.stored()).toEqual(before);
  },

  async 'Extend tells the new date'(user) {
    const { reminder } = await addAndRemind(user);
    await user.phone.tap(reminder.id);
    await user.press('Extend');
    await user.tap('timer-1w');
    const [, expiry] = await user.seePending('reminder', 'expiry');
    await user.seeList(
      'toast',
      `Host extended until ${format(expiry.fireAt, 'EEE, MMM d')}`,
    );
  },

  async 'a reminder does not urge saving a contact that is saved'(user) {
    await user.add('Host', '5550100', '1w');
    const [before] = await user.seePending('reminder', 'expiry');
    user.expect(before.body).toContain('save it to your phone');
    await user.openRow('Host');
    await user.tap('detail-save-to-phone');
    await user.press('Keep active');
    const [after] = await user.phone.pending();
    user.expect(after.body).toMatch(/^It is already in your address book/);
  },

  async 'the Extend action acts once'(user) {
    const { reminder } = await addAndRemind(user);
    await user.phone.tap(reminder.id, 'extend');
    await user.phone.tap(reminder.id, 'extend');
    await user.seeTimeline('Extended for 1 week', 'Created');
  },

  async 'the Save action saves, then offers to archive'(user) {
    const { reminder } = await addAndRemind(user);
    await user.phone.tap(reminder.id, 'save');
    await user.press('Archive too');
    await user.seeTimeline('Archived', 'Saved to phone', 'Created');
    await user.seePending();
  },

  async 'an expiry notice opens the archived contact'(user) {
    const { reminder, expiry } = await addAndRemind(user);
    await user.phone.skip(4 * DAY);
    await user.phone.tap(expiry.id);
    await user.seeList('detail-restore', 'Restore');
    await user.seeList('detail-call');
    await user.phone.tap(reminder.id, 'extend');
    await user.seeTimeline('Restored for 1 week', 'Archived', 'Created');
  },

  async 'a stale tap never shortens, and says when the contact is gone'(user) {
    const { reminder } = await addAndRemind(user);
    await user.openRow('Host');
    await user.tap('detail-extend');
    await user.see(/sooner than its current expiry/);
    await user.tap('timer-1m');
    await user.seeTimeline('Extended for 1 month', 'Created');
    await user.phone.tap(reminder.id, 'extend');
    await user.see(/already has more than a week/);
    await user.press('Delete');
    await user.tap('confirm');
    await user.see('No temporary contacts yet');
    await user.phone.tap(reminder.id);
    await user.see('That contact has been deleted');
  },

  async 'Extend from a notification respects the cap'(user) {
    await user.startWith({
      contacts: [contactRecord('Host', { left: 4 * DAY })],
    });
    const [reminder] = await user.seePending('reminder', 'expiry');
    await user.startWith({
      contacts: [...contactRecords(25), contactRecord('Host', { left: -DAY })],
    });
    await user.phone.tap(reminder.id, 'extend');
    await user.tap('buy-premium');
    await user.seeTimeline('Restored for 1 week');
  },

  async 'the switch cancels reminders and keeps expiry notices'(user) {
    await user.add('Host', '5550100', '1w');
    await user.tap('tab-settings');
    await user.tap('reminders-switch');
    await user.seePending('expiry');
    await user.tap('reminders-switch');
    await user.seePending('reminder', 'expiry');
  },
};

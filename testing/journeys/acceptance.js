// The product's twelve acceptance checks.
import { addDays, addMonths } from 'date-fns';
import { contactRecord, contactRecords, DAY, HOUR, MINUTE } from '../records';

export const acceptance = {
  async '1. quick add'(user) {
    await user.see('No temporary contacts yet');
    await user.add('Plumber', '5551234567', '1d', 'services');
    await user.seeRows(/Plumber5551234567Services(24h|23h 5\dm) left/);
    await user.seePending('expiry');
  },

  async '2. a week sets a reminder and an expiry notice'(user) {
    await user.add('Host', '5551234567', '1w');
    const [reminder, expiry] = await user.seePending('reminder', 'expiry');
    const [contact] = (await user.phone.stored()).contacts;
    user.expectAbout(reminder.fireAt, Date.now() + 4 * DAY);
    user.expectAbout(expiry.fireAt, Date.now() + 7 * DAY);
    user
      .expect(Date.parse(expiry.fireAt) - Date.parse(reminder.fireAt))
      .toBe(72 * HOUR);
    user.expect(contact).toMatchObject({
      expiresAt: expiry.fireAt,
      reminderNotificationId: reminder.id,
      expiryNotificationId: expiry.id,
    });
  },

  async '3. automatic archiving'(user) {
    await user.add('Courier', '5551234567', '1h');
    await user.phone.skip(61 * MINUTE);
    await user.restart();
    await user.see('No temporary contacts yet');
    await user.tap('tab-archive');
    await user.openRow('Courier');
    await user.seeTimeline(
      'Archived when its timer ended',
      'Created for 1 hour',
    );
  },

  async '4. restore'(user) {
    await user.startWith({ contacts: [contactRecord('Host', { left: -DAY })] });
    await user.tap('tab-archive');
    await user.press('Restore Host');
    await user.tap('timer-1m');
    await user.see('Archive is empty');
    await user.tap('tab-active');
    await user.seeRows('Host');
    const [, expiry] = await user.seePending('reminder', 'expiry');
    user.expectAbout(expiry.fireAt, addMonths(Date.now(), 1).getTime());
  },

  async '5. label filter'(user) {
    await user.add('Mira', '5550101', '1d', 'dating');
    await user.add('Plumber', '5550102', '1d', 'services');
    await user.add('Host', '5550103');
    await user.tap('filter-dating');
    await user.seeRows('Mira');
  },

  async '6. search'(user) {
    await user.add('Plumber', '5551234567');
    await user.add('Host', '5559991200');
    await user.type('search-input', '555 12');
    await user.seeRows('Plumber');
  },

  async '7. call tracking'(user) {
    await user.add('Plumber', '5551234567');
    await user.openRow('Plumber');
    await user.tap('detail-call');
    await user.seeFact('Calls1');
    await user.seeTimeline('Called', 'Created');
    user
      .expect(await user.phone.dialed())
      .toEqual([{ kind: 'call', number: '5551234567' }]);
  },

  async '8. save to phone, denied and then granted'(user) {
    await user.add('Plumber', '5551234567', '1d', 'services');
    await user.openRow('Plumber');
    const before = await user.phone.stored();
    await user.phone.set({ contacts: false });
    await user.tap('detail-save-to-phone');
    await user.see(/needs the contacts permission/);
    await user.press('Not now');
    user.expect(await user.phone.stored()).toEqual(before);
    user.expect(await user.phone.addressBook()).toEqual([]);

    await user.phone.set({ contacts: true });
    await user.tap('detail-save-to-phone');
    await user.press('Keep active');
    await user.seeFact('Address bookSaved');
    await user.seeTimeline('Saved to phone', 'Created');
    user.expect(await user.phone.addressBook()).toEqual([
      {
        name: 'Plumber',
        phone: '5551234567',
        note: 'From Temp Contacts, label: Services',
      },
    ]);
  },

  async '9. validation'(user) {
    await user.tap('add-contact');
    await user.see('New contact');
    await user.seeNo(/^Enter a/);
    await user.type('name-input', '   ');
    await user.see('Enter a name');
    await user.seeNo('Enter a phone number');
    await user.type('phone-input', '5551234567');
    user.expect(await user.isDisabled('save-contact')).toBe(true);
    await user.type('name-input', 'Plumber');
    user.expect(await user.isDisabled('save-contact')).toBe(false);
    await user.type('phone-input', '12');
    await user.see(/Too few digits/);
    user.expect(await user.isDisabled('save-contact')).toBe(true);
  },

  async '10. extend from a reminder'(user) {
    await user.add('Host', '5551234567', '1w');
    const [old] = await user.seePending('reminder', 'expiry');
    await user.phone.skip(4 * DAY + 2 * HOUR);
    await user.phone.tap(old.id);
    await user.see('Let it go');
    await user.press('Extend');
    await user.tap('timer-1w');
    await user.seeTimeline('Extended for 1 week', 'Created');
    await user.seeNo('Let it go');
    const [reminder, expiry] = await user.seePending('reminder', 'expiry');
    const now = Date.now() + 4 * DAY + 2 * HOUR;
    user.expectAbout(expiry.fireAt, addDays(now, 7).getTime());
    user.expectAbout(reminder.fireAt, addDays(now, 4).getTime());
  },

  async '11. the free cap'(user) {
    await user.startWith({ contacts: contactRecords(25) });
    await user.fillIn('Plumber', '5551234567', '1h');
    await user.tap('save-contact');
    await user.see(/You can have 25 active contacts at a time.*or go Premium/);
    await user.press('Not now');
    user.expect(await user.value('name-input')).toBe('Plumber');
    user.expect((await user.phone.stored()).contacts).toHaveLength(25);

    await user.tap('save-contact');
    await user.see(/\$0\.00 every month/);
    await user.tap('buy-premium');
    await user.see('Plumber saved for 1 hour');
    await user.see('Plumber');
    user.expect((await user.phone.stored()).contacts).toHaveLength(26);
  },

  async '12. delete all data'(user) {
    await user.startWith({
      contacts: [contactRecord('Host'), contactRecord('Mira', { left: -DAY })],
    });
    await user.seePending('reminder', 'expiry');
    await user.tap('tab-settings');
    await user.tap('delete-all');
    await user.type('confirm-input', 'delet');
    user.expect(await user.isDisabled('confirm')).toBe(true);
    await user.type('confirm-input', 'delete ');
    await user.tap('confirm');
    await user.seePending();
    await user.tap('tab-archive');
    await user.see('Archive is empty');
    await user.restart();
    await user.see('No temporary contacts yet');
  },
};

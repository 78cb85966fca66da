import { contactRecord, DAY } from '../records';

export const adding = {
  async 'the last timer is preselected, also after a restart'(user) {
    await user.fillIn('Mira', '5550101');
    user.expect(await user.isChecked('timer-1d')).toBe(true);
    await user.see(/No reminder\.$/);
    await user.tap('timer-1w');
    await user.see(/Reminder on /);
    await user.tap('save-contact');
    await user.seeRows('Mira');
    await user.restart();
    await user.tap('add-contact');
    user.expect(await user.isChecked('timer-1w')).toBe(true);
  },

  async 'a double tap saves once'(user) {
    await user.fillIn('Mira', '5550101');
    await user.doubleTap('save-contact');
    await user.seeRows('Mira');
    user.expect((await user.phone.stored()).contacts).toHaveLength(1);
  },

  async 'a duplicate can be opened or saved anyway'(user) {
    await user.add('Mira', '+1 202 555 0143');
    await user.fillIn('Twin', '(202) 555-0143');
    await user.tap('save-contact');
    await user.see(/already saved as Mira$/);
    await user.press('Open existing');
    await user.seeTimeline('Created');
    await user.back();
    await user.fillIn('Twin', '(202) 555-0143');
    await user.press('Save anyway');
    await user.seeRows('Mira', 'Twin');
  },

  async 'an archived duplicate is offered for restoring'(user) {
    await user.startWith({ contacts: [contactRecord('Host', { left: -DAY })] });
    await user.fillIn('Someone', '555-0100', '1w', 'travel');
    await user.see('In the Archive as Host');
    await user.press('Restore');
    await user.see('Someone restored for 1 week');
    await user.seeRows(/Someone.*Travel/);
  },

  async 'restoring a duplicate keeps whichever number has a +'(user) {
    const [local, withPlus] = ['05336040077', '+905336040077'];
    for (const [phone, typed] of [
      [local, withPlus],
      [withPlus, local],
    ]) {
      await user.startWith({
        contacts: [contactRecord('Ali', { phone, left: -DAY })],
      });
      await user.fillIn('', typed);
      await user.press('Restore');
      await user.seeRows('+90 533 604 00 77');
    }
  },

  async 'only a number with 00 is offered its + form'(user) {
    await user.fillIn('Mira', '2025550143');
    await user.seeNo(/^Use /);
    await user.type('phone-input', '001 202 555 0143');
    await user.press('Use +1 202 555 0143');
    await user.tap('save-contact');
    await user.seeRows('+1 202 555 0143');
    user
      .expect((await user.phone.stored()).contacts[0].phone)
      .toBe('+12025550143');
  },

  async 'a failed write keeps what was typed'(user) {
    await user.fillIn('Mira', '5550101');
    await user.phone.set({ writes: false });
    await user.tap('save-contact');
    await user.see('Could not save');
    await user.seePending();
    await user.phone.set({ writes: true });
    await user.tap('save-contact');
    await user.seeRows('Mira');
  },

  async 'a failed read shows an error and overwrites nothing'(user) {
    await user.add('Mira', '5550101', '1w');
    await user.seePending('reminder', 'expiry');
    await user.phone.set({ reads: false });
    await user.restart();
    await user.see('Could not read your contacts');
    await user.seePending('reminder', 'expiry');
    await user.phone.set({ reads: true });
    await user.press('Try again');
    await user.seeRows('Mira');
  },

  async 'a damaged record is reported until acknowledged'(user) {
    await user.startWith({ contacts: [contactRecord('Mira'), { id: 'torn' }] });
    await user.seeRows('Mira');
    await user.restart();
    await user.see(/saved data was damaged/);
    await user.press('Got it');
    await user.seeNo(/saved data was damaged/);
  },

  async 'a pasted megabyte is refused, and search survives one'(user) {
    await user.fillIn('a'.repeat(1e6), '1'.repeat(1e6));
    await user.see(/Name is too long/);
    await user.see(/Too long: use at most 20 digits/);
    user.expect(await user.isDisabled('save-contact')).toBe(true);
    await user.press('Cancel');
    await user.press('Discard');
    await user.add('Kit', '5550100');
    await user.type('search-input', 'ab'.repeat(5e5));
    await user.see('Nothing matches');
  },
};

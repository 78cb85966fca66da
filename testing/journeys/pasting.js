import { contactRecord, contactRecords, DAY } from '../records';

const storedContacts = async (user) => (await user.phone.stored()).contacts;

export const pasting = {
  async 'a message pasted as the name gives its number, and asks for a name'(
    user,
  ) {
    await user.tap('add-contact');
    await user.type(
      'name-input',
      'Good news: your driver Youssef (+212 612-345678) will meet you at 14:30',
    );
    await user.see('Found a number. Tap to fill it in.');
    await user.seeNo(/too long|Enter a/);
    await user.seeList('number-offer', /^Use \+212 612-345678$/);
    await user.tap('number-offer');
    user.expect(await user.value('phone-input')).toBe('+212 612-345678');
    await user.see('Whose number is this?');
    await user.seeNo('Enter a name');
    await user.type('name-input', 'Youssef');
    await user.tap('save-contact');
    await user.see('Youssef saved for 1 day');
    user
      .expect(await storedContacts(user))
      .toMatchObject([{ name: 'Youssef', phone: '+212612345678' }]);
  },

  async 'what Name held before a paste is kept, with or without line breaks'(
    user,
  ) {
    await user.tap('add-contact');
    const message = 'Hi, it is Sam.\nCall 415-555-0143\nany time';
    for (const [changes, name] of [
      [['Locksmith ', `Locksmith ${message}`], 'Locksmith'],
      [
        ['Locksmith ', `Locksmith ${message.replaceAll('\n', ' ')}`],
        'Locksmith',
      ],
      [['Host', `${message}Host`], 'Host'],
      [['Flat 12', 'Flat 12415-555-0143'], 'Flat 12'],
      [['Kit', `Kit${message}`, `Kit${message}!`], 'Kit'],
      [['Dan', 'Dave 415-555-0143'], 'Dave'],
      [
        ['Kit', `Kit${message}`, 'Tax guy 415-555-014', 'Tax guy 415-555-0143'],
        'Tax guy',
      ],
    ]) {
      await user.type('phone-input', '');
      for (const text of changes) await user.type('name-input', text);
      await user.tap('number-offer');
      user.expect(await user.value('name-input')).toBe(name);
      user.expect(await user.value('phone-input')).toBe('415-555-0143');
    }
  },

  async 'an attachment’s placeholder is no part of a name or a search'(user) {
    await user.add('\uFFFCAnn\uFFFCLee', '555\uFFFC0100');
    user
      .expect(await storedContacts(user))
      .toMatchObject([{ name: 'Ann Lee', phone: '5550100' }]);
    await user.type('search-input', 'lee\uFFFC\nann');
    await user.see('1 result');
  },

  async 'digits in the name are no offer once a number is typed'(user) {
    await user.fillIn('Airbnb 48213957', '41');
    await user.see(/^Too few digits/);
    await user.seeList('number-offer');
  },

  async 'digits with no words name their fault, above any offers'(user) {
    await user.fillIn('Pat', '202 555 0143,202 555 0199');
    await user.see(/two numbers/);
    await user.seeList('number-offer', '202 555 0143', '202 555 0199');
    await user.type('phone-input', '*67 415 555 0143');
    await user.see('A number cannot contain * or #');
    await user.type('phone-input', '917-555-0143 24');
    await user.see(/spare digits/);
    await user.press('917555014324');
    await user.tap('save-contact');
    await user.seeRows('917555014324');
  },

  async 'a name that labels a number is offered, until one is typed'(user) {
    await user.fillIn('', 'Mike: 415-555-0155');
    await user.seeList('number-offer', 'Use 415-555-0155');
    await user.seeNo('Enter a name');
    await user.type('name-input', 'Plumber');
    await user.seeList('number-offer');
    user.expect(await user.isDisabled('save-contact')).toBe(false);
    await user.type('name-input', '');
    await user.tap('number-offer');
    await user.tap('save-contact');
    await user.seeRows(/Mike.*415.*555.?0155/);
  },

  async 'an offer under the number leaves a typed name alone'(user) {
    await user.fillIn('Plumber', 'Ann 202-555-0143, Bob 202-555-0199');
    await user.see('Found 2 numbers. Tap the one to keep.');
    user.expect(await user.isDisabled('save-contact')).toBe(true);
    await user.press('202-555-0199');
    await user.tap('save-contact');
    await user.seeRows(/Plumber.*202.*555.?0199/);
  },

  async 'offers keep their tags, and an extension is mentioned'(user) {
    await user.fillIn(
      'Rosa',
      'Fax: 312-555-0147 Office: 312-555-0148 x12 Cell: 312.555.0149',
    );
    await user.see('Found 3 numbers. Extension 12 will be left out.');
    await user.seeList(
      'number-offer',
      'Cell 312.555.0149',
      'Office 312-555-0148',
      'Fax 312-555-0147',
    );
  },

  async 'a number that cannot be from here gets a hint, and can be saved'(
    user,
  ) {
    await user.fillIn('Inés', '912 345 678');
    await user.see('Check the digits, or start with + and the country code');
    await user.tap('save-contact');
    await user.seeRows('912345678');
  },

  async 'search’s Add sees the whole of a long paste'(user) {
    await user.startWith({ contacts: [contactRecord('Mira')] });
    const message = `This is Dana from Bay Movers. ${'We bring blankets, boxes and tape. '.repeat(8)}`;
    await user.type(
      'search-input',
      `${message.slice(0, 185)} call 415-555-0143 ${message.slice(185)}`,
    );
    await user.press('Add as a new contact');
    user.expect(await user.value('name-input')).toBe('');
    user.expect(await user.value('phone-input')).toBe('415-555-0143');
  },

  async 'an odd length after a + gets a hint, and can be saved'(user) {
    await user.fillIn('Mira', '+1 202 555');
    await user.see('This looks too short for its country');
    await user.tap('save-contact');
    await user.seeRows('+1202555');
  },

  async 'at the cap the sheet says so, and keeps the draft'(user) {
    await user.startWith({ contacts: contactRecords(25) });
    await user.tap('add-contact');
    await user.see(/what you type is kept/);
    await user.press('Cancel');
    await user.fillIn('Pat', '5550100', '1h', 'gig');
    await user.press('Cancel');
    await user.openRow('Guest 1');
    await user.press('Archive now');
    await user.back();
    await user.tap('add-contact');
    await user.tap('save-contact');
    await user.see('Pat saved for 1 hour');
    user
      .expect((await storedContacts(user)).at(-1))
      .toMatchObject({ phone: '5550100', labelId: 'gig' });
    await user.tap('add-contact');
    user.expect(await user.value('name-input')).toBe('');
  },

  async 'at the cap, a newer draft replaces the older'(user) {
    await user.startWith({ contacts: contactRecords(25) });
    await user.fillIn('Older', '5550100');
    await user.press('Cancel');
    await user.type('search-input', 'Newer');
    await user.press('Add as a new contact');
    await user.press('Cancel');
    await user.press('Clear filters');
    await user.tap('add-contact');
    user.expect(await user.value('name-input')).toBe('Newer');
  },

  async 'Delete all forgets a kept draft'(user) {
    await user.startWith({ contacts: contactRecords(25) });
    await user.fillIn('Pat', '5550100');
    await user.press('Cancel');
    await user.tap('tab-settings');
    await user.tap('delete-all');
    await user.type('confirm-input', 'delete');
    await user.tap('confirm');
    await user.tap('tab-active');
    await user.tap('add-contact');
    user.expect(await user.value('name-input')).toBe('');
  },

  async 'restoring a number that is already active warns first'(user) {
    await user.startWith({
      contacts: [
        contactRecord('Old', { phone: '2025550143', left: -DAY }),
        contactRecord('New', { phone: '+12025550143' }),
      ],
    });
    const restore = async () => {
      await user.press('Restore Old');
      await user.tap('timer-1d');
      await user.see('This number is already saved as New');
    };
    await user.tap('tab-archive');
    await restore();
    await user.press('Open existing');
    await user.seeList('detail-call', 'Call');
    await user.back();
    await restore();
    await user.press('Restore anyway');
    await user.see('Old restored for 1 day');
  },

  async 'a national number is shown grouped, and dialled as stored'(user) {
    await user.add('Mira', '202.555.0143');
    await user.openRow('Mira');
    await user.see('(202) 555-0143');
    await user.tap('detail-call');
    await user.seeFact('Calls1');
    user
      .expect(await user.phone.dialed())
      .toEqual([{ kind: 'call', number: '2025550143' }]);
  },

  async 'a saved contact says that edits do not reach the address book'(user) {
    await user.add('Mira', '5550101');
    await user.openRow('Mira');
    await user.tap('detail-save-to-phone');
    await user.press('Keep active');
    await user.seeFact('Address bookSaved');
    await user.press('Edit');
    await user.type('phone-input', '5550102');
    await user.tap('save-contact');
    await user.seeTimeline('Edited number', 'Saved to phone', 'Created');
    await user.seeFact('Address bookSaved');
    await user.see('Edits here do not reach your address book.');
  },

  async 'a stored number that would be refused today does not block Edit'(
    user,
  ) {
    await user.startWith({
      contacts: [contactRecord('Mira', { phone: '+00442079460123' })],
    });
    await user.openRow('Mira');
    await user.press('Edit');
    await user.type('name-input', 'Mira Vale');
    await user.tap('save-contact');
    await user.seeTimeline(/^Edited name[A-Z]/);
  },
};

// The address book, the dialer, the system's settings and Android's Back.
import { Platform } from 'react-native';
import { DAY, MINUTE } from '../records';
import { installApp, user } from './phone';

const isAndroid = Platform.OS === 'android';

const onDetail = async () => {
  const phone = await installApp();
  await user.add('Mira Vale', '+1 202 555 0143', '1d', 'dating');
  await user.openRow('Mira Vale');
  return phone;
};

test.each(isAndroid ? ['authorized'] : ['authorized', 'limited'])(
  'Save to phone makes an entry when access is %s',
  async (answer) => {
    const phone = await onDetail();
    phone.addressBook.answer = answer;
    await user.tap('detail-save-to-phone');
    await user.press('Archive too');
    await user.seeTimeline('Archived', 'Saved to phone', 'Created');
    expect(phone.addressBook.entries).toEqual([
      {
        givenName: 'Mira Vale',
        phoneNumbers: [{ label: 'mobile', number: '+12025550143' }],
        note: isAndroid ? expect.stringContaining('Dating') : undefined,
      },
    ]);
    expect(phone.stored('contacts')).toMatchObject([
      { savedToPhone: true, deviceContactId: '1' },
    ]);
  },
);

test('Save to phone, refused, changes nothing and leads to system settings', async () => {
  const phone = await onDetail();
  const before = phone.storage.text();
  phone.addressBook.answer = 'denied';
  await user.tap('detail-save-to-phone');
  await user.see(/needs the contacts permission/);
  await user.press('Open system settings');
  expect(phone.links.opened).toEqual(['settings']);
  expect(phone.addressBook.entries).toEqual([]);
  expect(phone.storage.text()).toBe(before);
});

test('a call and a message open their apps and are logged, unless nothing can call', async () => {
  const phone = await onDetail();
  await user.tap('detail-call');
  await phone.open();
  await user.tap('detail-message');
  await phone.open();
  expect(phone.links.opened).toEqual(['tel:+12025550143', 'sms:+12025550143']);

  phone.links.schemes = [];
  await user.tap('detail-call');
  await user.see('Calling not available on this device');
  await user.seeTimeline('Messaged', 'Called', 'Created');
});

test('back from a long call, it is counted, nothing has failed and the clock runs', async () => {
  const phone = await onDetail();
  const answer = phone.storage.holdWrites();
  await user.tap('detail-call');
  await user.wait(1000);
  expect([phone.links.opened.length, phone.isActive()]).toEqual([1, false]);

  // On Android the timer for this line is paused with all others.
  await user.wait(10 * MINUTE);
  expect(await user.countText(/^Storage is slow/)).toBe(isAndroid ? 0 : 1);
  await phone.step(answer);
  await phone.open();
  await user.seeFact('Calls1');
  await user.seeNo(/slow|Could not/);
  await user.see('23h 50m left');

  await user.tap('detail-call');
  phone.wait(DAY);
  await phone.open();
  await user.seeTimeline('Archived when', 'Called', 'Called', 'Created');
});

test('times follow the 24-hour switch', async () => {
  const phone = await onDetail();
  await user.see(/Jan 7, 3:30\sPM/);
  await phone.leave();
  phone.settings.uses24HourClock = true;
  await phone.open();
  await user.see(/Jan 7, 15:30/);
});

// The same ways out, by each platform's own gesture.
describe(isAndroid ? 'Back' : 'the escape gesture', () => {
  const leave = (phone) => (isAndroid ? phone.pressBack() : user.escape());

  test('closes a sheet, then a dialog, and stays on the screen beneath', async () => {
    const phone = await onDetail();
    await user.tap('detail-extend');
    await user.seeList('timer-1w', '1 week');
    await leave(phone);
    await user.seeList('timer-1w');

    await user.press('Delete');
    await user.seeList('confirm', 'Delete');
    await leave(phone);
    await user.seeList('confirm');
    await user.seeTimeline('Created');
  });

  test('asks before it drops what was typed, and leaves the question first', async () => {
    const phone = await installApp();
    await user.fillIn('Host', '5550100');
    await leave(phone);
    await user.see('Discard what you typed?');
    await leave(phone);
    await user.seeNo('Discard what you typed?');
    expect(await user.value('name-input')).toBe('Host');
    expect(phone.isActive()).toBe(true);
  });

  if (isAndroid) {
    test('then goes to the list, and only then leaves the app', async () => {
      const phone = await onDetail();
      await phone.pressBack();
      await user.seeRows('Mira Vale');
      expect(phone.isActive()).toBe(true);
      await phone.pressBack();
      expect(phone.isActive()).toBe(false);
    });
  }
});

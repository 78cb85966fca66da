// Real pastes: a field changes text on its way in.
import { groupBy } from 'es-toolkit';
import { lightTheme } from '../src/config/theme';
import { PASTED_MESSAGES } from '../testing/cases/messages';
import { ACCEPTED, MESSAGES, REFUSED } from '../testing/cases/numbers';
import { contactRecord, DAY } from '../testing/records';
import { test } from './browserUser';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const paste = async ({ page, byId }, id, text, after = '') => {
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await byId(id).fill(after);
  await page.keyboard.press('ControlOrMeta+V');
};

const bare = (text) => text.replace(/[^\d+]/g, '');

for (const [region, cases] of Object.entries(
  groupBy(ACCEPTED, (each) => each[2] ?? 'US'),
)) {
  test.describe(region, () => {
    test.use({ locale: `en-${region}` });

    test('each pasted number is stored as itself', async ({ user, page }) => {
      test.slow();
      await user.startWith({
        contacts: [contactRecord('Pat', { phone: '000' })],
      });
      await user.openRow('Pat');
      for (const [typed, phone] of cases) {
        // By keyboard, which is not held back as taps on one spot are.
        await user.button('Edit').press('Enter');
        await paste(user, 'phone-input', typed);
        await page.keyboard.press('Enter');
        await user.seeList('save-contact');
        user
          .expect((await user.phone.stored()).contacts[0].phone, typed)
          .toBe(phone);
      }
    });
  });
}

test('each refused paste names its cause, unless it is words that hold a number', async ({
  user,
}) => {
  await user.fillIn('Pat', '');
  for (const [typed, cause, offers] of REFUSED) {
    await paste(user, 'phone-input', typed);
    const isCalm = offers.length > 0 && /[a-z]/i.test(typed);
    await user
      .expect(user.page.getByRole('dialog'), typed)
      .toContainText(isCalm ? /Found (a|\d+) number/ : cause);
    user
      .expect((await user.texts('number-offer')).map(bare), typed)
      .toEqual(offers);
    user.expect(await user.isDisabled('save-contact')).toBe(true);
  }
});

for (const field of ['name-input', 'phone-input']) {
  test(`a message in ${field} fills in both with one tap`, async ({ user }) => {
    await user.tap('add-contact');
    for (const [message, name, phone] of MESSAGES) {
      await user.type('name-input', '');
      await user.type('phone-input', '');
      await paste(user, field, message);
      await user.click(user.byId('number-offer').first());
      user.expect(await user.value('name-input')).toBe(name);
      user.expect(bare(await user.value('phone-input'))).toBe(phone);
      user.expect(await user.isDisabled('save-contact')).toBe(name === '');
    }
  });
}

for (const [region, messages] of Object.entries(
  groupBy(PASTED_MESSAGES, (each) => each.region ?? 'US'),
)) {
  test.describe(region, () => {
    test.use({ locale: `en-${region}` });

    test('a message of several lines gets the right offers, and no red', async ({
      user,
    }) => {
      await user.tap('add-contact');
      for (const { pasted, offers } of messages) {
        await paste(user, 'name-input', pasted);
        await user.until(async () =>
          user
            .expect((await user.texts('number-offer')).map(bare), pasted)
            .toEqual(offers),
        );
        if (offers.length > 0) {
          await user
            .expect(user.page.locator('[aria-invalid=true]'))
            .toHaveCount(0);
        }
      }
    });
  });
}

const expectInk = (user, text, tone) => {
  const [r, g, b] = lightTheme.colors[tone]
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16));
  return user
    .expect(user.page.getByText(text))
    .toHaveCSS('color', `rgb(${r}, ${g}, ${b})`);
};

test('a number that is being dictated gets only grey remarks', async ({
  user,
  page,
}) => {
  await user.fillIn('Pat', '');
  for (const groups of [
    ['+90', ' 532', ' 417', ' 00'],
    ['+1', ' (415)'],
  ]) {
    await user.type('phone-input', '');
    for (const group of groups) {
      await page.keyboard.type(group);
      await expectInk(user, /^Too few digits|too short/, 'muted');
    }
  }
  await user.byId('name-input').focus();
  await expectInk(user, /too short/, 'warning');
  await user.type('phone-input', '41');
  await expectInk(user, /^Too few digits/, 'danger');
});

test('an offer keeps a name typed before the paste, or else asks for one', async ({
  user,
}) => {
  const message = "Hi it's Anna. The plumber's number is 415-555-0143";
  await user.tap('add-contact');
  await paste(user, 'name-input', message);
  await user.tap('number-offer');
  await user.expect(user.byId('name-input')).toBeFocused();
  await expectInk(user, 'Whose number is this?', 'muted');
  await user.type('phone-input', '');
  await paste(user, 'name-input', message, 'Locksmith ');
  await user.tap('number-offer');
  await user.tap('save-contact');
  await user.seeRows('Locksmith(415) 555-0143');
});

test.describe('a traveller with a German phone', () => {
  test.use({ locale: 'de-DE' });

  // [name, how, text, what is dialled]
  const MET = [
    ['Werkstatt', 'typed', '+49 (0) 7131 / 12 34 56 - 10', '+49713112345610'],
    ['Pousada', 'typed', '(21) 98844-0010', '21988440010'],
    ['João', 'typed', '(11) 9 6123-4567', '11961234567'],
    ['Mehmet', 'typed', '+90 532 417 00 21', '+905324170021'],
    ['Jonas', 'typed', '0171/3920012', '01713920012'],
    ['Inês', 'pasted', 'https://wa.me/351912345678', '+351912345678'],
    ['Camille', 'pasted', 'Tél. : 06.39.98.12.34', '0639981234'],
    [
      'Fahrer',
      'message',
      'Your driver waits at Gate 13, call him on 0533 604 00 77.\nProblems? Call us on +44 20 7946 0421',
      '05336040077',
    ],
    ['Paket', 'message', 'DHL driver 07700900123', '07700900123'],
    ['Ärztin', 'message', 'this is Dr. Patel, ring 98765 43210', '9876543210'],
  ];

  test('dials each of ten numbers as it was given', async ({ user }) => {
    for (const [name, how, text, dialled] of MET) {
      await user.fillIn(name, '', name === 'Werkstatt' ? '1w' : '1m');
      if (how === 'typed')
        await user.byId('phone-input').pressSequentially(text);
      if (how === 'pasted') await paste(user, 'phone-input', text);
      if (how === 'message') {
        await paste(user, 'name-input', text, name);
        await user.press(new RegExp([...dialled].join(' ?')));
      }
      await user.seeNo(/^Use |\.\.$/);
      await user.tap('save-contact');
      await user.button(`Call ${name}`).press('Enter');
    }
    await user.until(async () =>
      user
        .expect((await user.phone.dialed()).map(({ number }) => number))
        .toEqual(MET.map((each) => each[3])),
    );

    await user.phone.skip(4 * DAY);
    await user.press('Simulated phone');
    await user.see('Werkstatt expires in 3 days');
    await user.press('Open');
    await user.see(/^Werkstatt expires on /);
    await user.phone.skip(3 * DAY);
    await user.seeTimeline(
      'Archived when its timer ended',
      'Called',
      'Created',
    );
  });
});

for (const [width, height] of [
  [320, 568],
  [390, 844],
]) {
  test(`no hint moves the timer control at ${width} px`, async ({
    user,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await user.startWith({
      contacts: [
        contactRecord('Dan the plumber', { phone: '2025550143' }),
        contactRecord('Inés, Lisbon flat', { phone: '2025550177', left: -DAY }),
      ],
    });
    await user.fillIn('Pat', '');
    await user.byId('phone-input').hover();
    const places = async () => [
      await user.byId('timer-1d').boundingBox(),
      await user.byId('phone-input').boundingBox(),
    ];
    const atFirst = await places();
    for (const typed of [
      '2',
      '+1 202',
      '2025550143',
      '2025550177',
      '2025550166',
      '555-0143 555-0199',
      '555,01,x',
    ]) {
      await user.type('phone-input', typed);
      // A warning is bold once the cursor has left the field.
      await user.byId('phone-input').blur();
      await user.atRest();
      user.expect(await places(), typed).toEqual(atFirst);
    }
  });
}

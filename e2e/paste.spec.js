// Real pastes: a field changes text on its way in.
import { groupBy } from 'es-toolkit';
import { PASTED_MESSAGES } from '../testing/cases/messages';
import { ACCEPTED, MESSAGES, REFUSED } from '../testing/cases/numbers';
import { contactRecord, DAY } from '../testing/records';
import { test } from './browserUser';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const paste = async ({ page, byId }, id, text) => {
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await byId(id).fill('');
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

test('each refused paste offers its whole numbers calmly, or else names its cause', async ({
  user,
}) => {
  await user.fillIn('Pat', '');
  for (const [typed, cause, offers] of REFUSED) {
    await paste(user, 'phone-input', typed);
    await user
      .expect(user.page.getByRole('dialog'), typed)
      .toContainText(offers.length > 0 ? /Found (a|\d+) number/ : cause);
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

test('too few digits is said after a pause, or on leaving the field', async ({
  user,
  page,
}) => {
  await page.clock.install();
  await user.restart();
  await user.fillIn('Pat', '');
  await user.byId('phone-input').hover();
  await page.clock.pauseAt(Date.now() + 30_000);
  const said = () => user.countText(/^Too few digits/);
  await page.keyboard.type('2');
  await page.clock.runFor(400);
  user.expect(await said()).toBe(0);
  await page.clock.runFor(200);
  await user.see(/^Too few digits/);
  await page.keyboard.type('0');
  user.expect(await said()).toBe(0);
  await user.byId('name-input').focus();
  await user.see(/^Too few digits/);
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
      // Leaving the field shows at once what would wait for a pause.
      await user.byId('phone-input').blur();
      await user.atRest();
      user.expect(await places(), typed).toEqual(atFirst);
    }
  });
}

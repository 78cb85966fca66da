// One tap acts once, on what the owner saw.
import { contactRecord, contactRecords, DAY } from '../testing/records';
import { test } from './browserUser';

test.use({ hasTouch: true, viewport: { width: 375, height: 667 } });

const ANN = contactRecord('Ann', { phone: '5550101', labelId: 'travel' });
const BOB = contactRecord('Bob', {
  phone: '5550102',
  labelId: 'travel',
  left: 11 * DAY,
});

const loggedTypes = async (user) =>
  (await user.phone.stored()).events.map(({ type }) => type);

const openAnn = async (user) => {
  await user.startWith({ contacts: [ANN, BOB] });
  await user.openRow('Ann');
};

// Where one control lies over another depends on the fonts, so look for it.
const overlap = (a, b) => {
  const left = Math.max(a.x, b.x);
  const right = Math.min(a.x + a.width, b.x + b.width);
  const top = Math.max(a.y, b.y);
  const bottom = Math.min(a.y + a.height, b.y + b.height);
  return right - left > 10 && bottom - top > 10
    ? { x: (left + right) / 2, y: (top + bottom) / 2 }
    : undefined;
};

/** Finds a phone height at which the Delete question's `answer` covers `under`. */
const stackUp = async (user, answer, under) => {
  const { page } = user;
  const beneath = await user.button(under).boundingBox();
  // By keyboard, so that the double tap that follows has no tap before it.
  await user.button('Delete').press('Enter');
  await user.see('Delete Ann?');
  for (let height = 560; height < 900; height += 20) {
    await page.setViewportSize({ width: 375, height });
    await user.atRest();
    const spot = overlap(beneath, await user.button(answer).boundingBox());
    if (spot) return spot;
  }
  throw new Error(`${answer} never covers ${under}`);
};

for (const gap of [120, 350]) {
  test.describe(`${gap} ms apart`, () => {
    test('Delete leaves its question waiting', async ({ user, finger }) => {
      await openAnn(user);
      await finger.aim(user.button('Delete'));
      const spot = await stackUp(user, 'Delete', 'Delete');
      await user.button('Cancel').press('Enter');
      await user.atRest();
      await finger.doubleTapAt(spot, gap);
      await user.atRest();
      await user.see('Delete Ann?');
      user.expect((await user.phone.stored()).contacts).toHaveLength(2);
    });

    test('a question’s Cancel presses nothing beneath it', async ({
      user,
      finger,
    }) => {
      await openAnn(user);
      await finger.aim(user.button('Delete'));
      const spot = await stackUp(user, 'Cancel', 'Archive now');
      await finger.doubleTapAt(spot, gap);
      await user.atRest();
      await user.seeNo('Delete Ann?');
      user.expect(await loggedTypes(user)).toEqual([]);
    });

    test('Extend leaves the picker waiting', async ({ user, finger }) => {
      await openAnn(user);
      await finger.doubleTap(user.byId('detail-extend'), gap);
      await user.see('Extend Ann');
      user.expect(await loggedTypes(user)).toEqual([]);
    });

    test('Restore on a low row leaves the picker waiting', async ({
      user,
      finger,
    }) => {
      await user.startWith({ contacts: contactRecords(4, { left: -DAY }) });
      await user.tap('tab-archive');
      await finger.doubleTap(user.button('Restore Guest 1'), gap);
      await user.see('Restore Guest 1');
      user.expect(await loggedTypes(user)).toEqual([]);
    });

    for (const chip of ['all', 'travel']) {
      test(`a swiped row’s Archive now archives one, under ${chip}`, async ({
        user,
        finger,
      }) => {
        await user.startWith({ contacts: [ANN, BOB] });
        await user.tap(`filter-${chip}`);
        await finger.swipeLeft(user.byId('contact-row').first());
        await finger.doubleTap(user.button('Archive now'), gap);
        await user.seeRows('Bob');
        user.expect(await loggedTypes(user)).toEqual(['archived']);
        user.expect(await user.phone.dialed()).toEqual([]);
      });
    }

    test('Call and Message each dial and count once', async ({
      user,
      finger,
    }) => {
      await openAnn(user);
      await finger.doubleTap(user.byId('detail-call'), gap);
      await finger.doubleTap(user.byId('detail-message'), gap);
      user.expect(await loggedTypes(user)).toEqual(['called', 'messaged']);
      user.expect(await user.phone.dialed()).toHaveLength(2);
    });

    test('Save saves, and asks nothing', async ({ user, finger }) => {
      await user.fillIn('Pat', '5550103', '1h');
      await finger.doubleTap(user.byId('save-contact'), gap);
      await user.see('Pat saved for 1 hour');
      await user.seeRows('Pat');
      await user.seeNo('Discard what you typed?');
    });
  });
}

test('a quick tap somewhere else works, and so does toggling a chip', async ({
  user,
  finger,
}) => {
  await user.startWith({ contacts: [ANN, BOB] });
  await finger.doubleTap(user.byId('filter-dating'), 150);
  await user.seeRows('Ann', 'Bob');
  const [ann, bob] = [
    await finger.aim(user.button('Call Ann')),
    await finger.aim(user.button('Call Bob')),
  ];
  const start = Date.now();
  await finger.tapAt(ann, start);
  await finger.tapAt(bob, start + 120);
  await user.until(async () =>
    user.expect(await user.phone.dialed()).toHaveLength(2),
  );
});

test('a finger that drifts as it taps again and again acts once', async ({
  user,
  finger,
}) => {
  await openAnn(user);
  const { x, y } = await finger.aim(user.byId('detail-call'));
  const start = Date.now();
  for (const tap of [0, 1, 2, 3])
    await finger.tapAt({ x: x - 30 + 20 * tap, y }, start + 400 * tap);
  await user.atRest();
  user.expect(await loggedTypes(user)).toEqual(['called']);
});

test('a finger that keeps tapping is heard after a second and a half', async ({
  user,
  finger,
}) => {
  await user.startWith({ contacts: [ANN] });
  const call = await finger.aim(user.button('Call Ann'));
  const start = Date.now();
  for (const tap of [0, 1, 2, 3, 4])
    await finger.tapAt(call, start + 450 * tap);
  await user.until(async () =>
    user.expect(await loggedTypes(user)).toEqual(['called', 'called']),
  );
});

test('a keyboard is never held back', async ({ user, page }) => {
  await openAnn(user);
  await user.byId('detail-call').focus();
  await page.keyboard.press('Enter');
  await user.seeFact('Calls1');
  await page.keyboard.press('Enter');
  await user.seeFact('Calls2');
});

test('a contact’s whole life, with every button tapped twice', async ({
  user,
  finger,
}) => {
  const twice = (id) => finger.doubleTap(user.byId(id));
  await twice('add-contact');
  await user.type('name-input', 'Host');
  await user.type('phone-input', '5550100');
  await twice('timer-1w');
  await twice('save-contact');
  const [reminder] = await user.seePending('reminder', 'expiry');
  await user.phone.skip(4 * DAY);
  await user.phone.tap(reminder.id);
  await finger.doubleTap(user.button('Extend'));
  await twice('timer-1w');
  await finger.doubleTap(user.button('Archive now'));
  await twice('undo');
  await user.phone.skip(7 * DAY);
  await twice('detail-restore');
  await twice('timer-1d');
  await user.seeTimeline(
    'Restored for 1 day',
    'Archived when its timer ended',
    'Restored',
    'Archived',
    'Extended for 1 week',
    'Created for 1 week',
  );
  user
    .expect((await user.phone.stored()).contacts)
    .toMatchObject([{ labelId: null, callCount: 0 }]);
});

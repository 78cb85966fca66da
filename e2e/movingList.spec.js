// A list that moves never opens the dialer on somebody else.
import { contactRecord, contactRecords, DAY, HOUR } from '../testing/records';
import { test } from './browserUser';

test.use({ hasTouch: true, viewport: { width: 375, height: 667 } });

const PEOPLE = [
  contactRecord('Ann', { phone: '5550101', left: HOUR }),
  contactRecord('Bob', { phone: '5550102', left: 2 * DAY }),
  contactRecord('Cy', { phone: '5550103', left: 3 * DAY }),
];

const outcome = async ({ phone }) => ({
  logged: (await phone.stored()).events.map(({ type }) => type),
  dialled: (await phone.dialed()).map(({ number }) => number),
});

const seeOutcome = (user, logged, dialled = []) =>
  user.until(async () =>
    user.expect(await outcome(user)).toEqual({ logged, dialled }),
  );

for (const width of [320, 414]) {
  test(`at ${width} px, a late second tap on Archive now calls nobody`, async ({
    user,
    finger,
    page,
  }) => {
    await page.setViewportSize({ width, height: 667 });
    await user.startWith({ contacts: PEOPLE });
    const call = await user.button('Call Ann').boundingBox();
    await finger.swipeLeft(user.byId('contact-row').first());
    const spot = await finger.aim(user.button('Archive now'));
    const archive = await user.button('Archive now').boundingBox();
    user.expect(archive.x + archive.width).toBeLessThan(call.x - 44);
    await finger.doubleTapAt(spot, 700);
    await user.seeFact('Calls0');
    await seeOutcome(user, ['archived']);
  });
}

test('a late second tap on Save calls nobody beneath it', async ({
  user,
  finger,
  page,
}) => {
  await user.startWith({ contacts: contactRecords(8) });
  await user.fillIn('Pat', '5550100', '1h');
  const save = await finger.aim(user.byId('save-contact'));
  const call = await page.getByLabel('Call Guest 1').boundingBox();
  // Puts Save right over the first Call button.
  const height = 667 + Math.round(call.y + call.height / 2 - save.y);
  await page.setViewportSize({ width: 375, height });
  const spot = await finger.aim(user.byId('save-contact'));
  await finger.doubleTapAt(spot, 800);
  user
    .expect(Math.abs((await finger.aim(user.button('Call Pat'))).y - spot.y))
    .toBeLessThan(10);
  await user.button('Call Guest 1').press('Enter');
  await seeOutcome(user, ['created', 'called'], ['5560000']);
});

test('three are archived in a row, each swipe starting at the last tap', async ({
  user,
  finger,
  page,
}) => {
  // On the narrowest phone, such a swipe has the least room.
  await page.setViewportSize({ width: 320, height: 568 });
  await user.startWith({ contacts: contactRecords(5) });
  await finger.swipeLeft(user.byId('contact-row').first());
  for (const guest of [1, 2, 3]) {
    await user.seeList('swiped-name', `Guest ${guest}`);
    const spot = await finger.aim(user.button('Archive now'));
    const time = Date.now();
    await finger.tapAt(spot, time);
    await user.see(`Guest ${guest} archived`);
    await finger.swipeAt(spot, { dx: -spot.x }, time + 300);
  }
  await user.seeRows('Guest 4', 'Guest 5');
  await seeOutcome(user, ['archived', 'archived', 'archived']);
});

test('Call is ignored just as the card above expires, and works soon after', async ({
  user,
  finger,
  page,
}) => {
  await page.clock.install();
  await user.startWith({ contacts: PEOPLE });
  const bobs = await finger.aim(user.button('Call Bob'));
  // Stopped, so that however slow the machine, the tap comes in time.
  await page.clock.pauseAt(Date.now() + 30_000);
  await user.phone.skip(HOUR);
  await user.seeRows('Bob', 'Cy');
  await finger.tapAt(bobs);
  await page.clock.runFor(600);
  await page.clock.resume();
  await finger.tap(user.button('Call Bob'));
  await seeOutcome(user, ['archived', 'called'], ['5550102']);
});

test('a touch that began on a contact who then expires calls nobody else', async ({
  user,
  finger,
}) => {
  await user.startWith({ contacts: PEOPLE });
  await finger.down(await finger.aim(user.button('Call Ann')));
  await user.phone.skip(HOUR);
  await finger.up();
  await user.seeRows('Bob', 'Cy');
  await user.button('Call Cy').press('Enter');
  await seeOutcome(user, ['archived', 'called'], ['5550103']);
});

test('the focus follows the person when the card above expires', async ({
  user,
  page,
}) => {
  await user.startWith({ contacts: PEOPLE });
  await user.button('Call Bob').focus();
  await user.phone.skip(HOUR);
  await user.seeRows('Bob', 'Cy');
  await page.keyboard.press('Enter');
  await seeOutcome(user, ['archived', 'called'], ['5550102']);
});

test('typing a search and tapping Call at once calls that person', async ({
  user,
  finger,
}) => {
  await user.startWith({ contacts: PEOPLE });
  await user.type('search-input', 'ann');
  const first = await finger.aim(user.button('Call Ann'));
  await user.type('search-input', 'cy');
  await finger.tapAt(first);
  await seeOutcome(user, ['called'], ['5550103']);
});

const expectSwipeClosedBy = async (user, finger, leave) => {
  await user.startWith({ contacts: PEOPLE });
  await finger.swipeLeft(user.byId('contact-row').first());
  await user.seeList('swiped-name', 'Ann');
  await leave();
  await user.seeList('swiped-name');
  await user.expect(user.byId('add-contact')).toBeVisible();
};

test('a search that hides the open row brings + back', async ({
  user,
  finger,
}) => {
  await expectSwipeClosedBy(user, finger, () =>
    user.type('search-input', 'cy'),
  );
  await finger.tap(user.button('Call Cy'));
  await seeOutcome(user, ['called'], ['5550103']);
});

test('a swiped card is closed after a visit to another tab', async ({
  user,
  finger,
}) => {
  await expectSwipeClosedBy(user, finger, async () => {
    await user.tap('tab-archive');
    await user.tap('tab-active');
  });
  await finger.tap(user.button('Call Ann'));
  await seeOutcome(user, ['called'], ['5550101']);
});

test('the Undo toast gives way to the next card’s actions', async ({
  user,
  finger,
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 735 });
  await user.startWith({ contacts: contactRecords(8) });
  const { y } = await user.byId('contact-row').nth(4).boundingBox();
  await finger.swipeAt({ x: 280, y: y + 10 }, { dx: -220 });
  const spot = await finger.aim(user.button('Archive now'));
  await finger.tapAt(spot);
  await user.see('Guest 5 archived');
  user.expect((await user.byId('toast').boundingBox()).y).toBeLessThan(spot.y);
  await finger.swipeAt({ x: 280, y: y + 10 }, { dx: -220 });
  await user.atRest();
  await finger.outlastLastTap();
  await finger.tapAt(spot);
  await seeOutcome(user, ['archived', 'archived']);
});

test('a card swiped on the Archive tab leaves Active its add button', async ({
  user,
  finger,
}) => {
  await user.startWith({ contacts: PEOPLE });
  await user.tap('tab-archive');
  await user.type('search-input', 'bob');
  await finger.swipeLeft(user.byId('elsewhere-row'));
  await user.seeList('swiped-name', 'Bob');
  await user.tap('tab-active');
  await user.expect(user.byId('add-contact')).toBeVisible();
});

for (const way of ['Save', 'Enter']) {
  test(`+ opens a new sheet while the one left by ${way} slides away`, async ({
    user,
    finger,
    page,
  }) => {
    await page.clock.install();
    await user.restart();
    const add = await finger.aim(user.byId('add-contact'));
    await user.fillIn('Pat', '5550100');
    const save = await finger.aim(user.byId('save-contact'));
    // Stopped, so that the old sheet still lies over the button.
    await page.clock.pauseAt(Date.now() + 30_000);
    await (way === 'Save' ? finger.tapAt(save) : page.keyboard.press('Enter'));
    await user.seeList('save-contact');
    await finger.tapAt(add);
    await user.expect(user.byId('name-input')).toBeFocused();
    await page.keyboard.type('Kit');
    await page.clock.resume();
    await user
      .expect(page.getByRole('dialog', { includeHidden: true }))
      .toHaveCount(1);
    await user.expect(user.byId('name-input')).toHaveValue('Kit');
  });
}

// What keeps a mistake cheap, where only a browser can show it.
import {
  contactRecord,
  contactRecords,
  DAY,
  eventRecords,
} from '../testing/records';
import { test } from './browserUser';

test.use({ hasTouch: true, viewport: { width: 375, height: 667 } });

const apart = (a, b) =>
  a.x >= b.x + b.width ||
  b.x >= a.x + a.width ||
  a.y >= b.y + b.height ||
  b.y >= a.y + a.height;

test('one row is open at a time, named, and clear of the add button', async ({
  user,
  finger,
  page,
}) => {
  await user.startWith({ contacts: contactRecords(5) });
  await finger.swipeLeft(user.byId('contact-row').nth(0));
  await user.seeList('swiped-name', 'Guest 1');
  await finger.swipeLeft(user.byId('contact-row').nth(3));
  await user.seeList('swiped-name', 'Guest 4');
  await user.expect(user.byId('swiped-name')).toBeInViewport({ ratio: 1 });
  await user.seeList('add-contact');
  await finger.aim(user.button('Archive now'));
  await page.screenshot({ path: 'out/screens/swipe.png' });
  await finger.tap(user.button('Message'));
  await user.seeList('swiped-name');
  await user.expect(user.byId('add-contact')).toBeVisible();
  user
    .expect(await user.phone.dialed())
    .toEqual([{ kind: 'sms', number: '5560003' }]);
});

test('the add button returns when the open row expires', async ({
  user,
  finger,
}) => {
  await user.startWith({ contacts: contactRecords(1) });
  await finger.swipeLeft(user.byId('contact-row'));
  await user.seeList('add-contact');
  await user.phone.skip(11 * DAY);
  await user.expect(user.byId('add-contact')).toBeVisible();
});

test('a toast covers no title, Back, tab or add button', async ({
  user,
  page,
}) => {
  await user.add('Pat', '5550100');
  const clearOf = async (...controls) => {
    await user.byId('toast').hover();
    const toast = await user.byId('toast').boundingBox();
    for (const control of controls) {
      user.expect(apart(toast, await control.boundingBox())).toBe(true);
    }
  };
  const title = (name) => page.getByRole('heading', { name, exact: true });
  await clearOf(
    title('Active'),
    user.byId('add-contact'),
    user.byId('tab-archive'),
  );
  await user.openRow('Pat');
  await user.press('Archive now');
  await user.see('Pat archived');
  await clearOf(title('Contact'), user.button('Go back'));
});

for (const [width, height] of [
  [320, 568],
  [360, 340],
  [390, 844],
]) {
  test(`at ${width}x${height} a failure is centred and short, and leaves Save where it was`, async ({
    user,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    const expectClearOf = (...ids) =>
      user.until(async () => {
        const toast = await user.byId('toast').boundingBox();
        user.expect(toast.x + toast.width / 2).toBeCloseTo(width / 2, 0);
        user.expect(toast.height).toBeLessThan(75);
        for (const id of ids) {
          user
            .expect(apart(toast, await user.byId(id).boundingBox()), id)
            .toBe(true);
        }
      });
    await user.startWith({ contacts: [contactRecord('Ann')] });
    await user.phone.set({ writes: false });
    await user.button('Call Ann').press('Enter');
    await expectClearOf('add-contact');
    await user.tap('toast');

    await user.fillIn('Pat', '5550101');
    await user.atRest();
    const save = await user.byId('save-contact').boundingBox();
    await user.tap('save-contact');
    await expectClearOf('save-contact', 'name-input', 'phone-input');
    if (height > 800) await expectClearOf('label-dating', 'label-gig');
    await user.atRest();
    user.expect(await user.byId('save-contact').boundingBox()).toEqual(save);
    await page.screenshot({ path: `out/screens/failure-${height}.png` });
  });
}

test('with room for both, a failure is clear of the dialog', async ({
  user,
  page,
}) => {
  await user.phone.set({ payments: false });
  await user.tap('tab-settings');
  await user.press('Buy Premium');
  await user.tap('buy-premium');
  await user.see(/The store refused the purchase/);
  await user.atRest();
  const toast = await user.byId('toast').boundingBox();
  const dialog = await page.getByRole('dialog').boundingBox();
  user.expect(apart(toast, dialog)).toBe(true);
});

test('the line about slow storage leaves the last card’s Call free', async ({
  user,
  page,
}) => {
  await page.clock.install();
  await user.startWith({ contacts: contactRecords(8) });
  await user.phone.set({ writesAnswer: false });
  await user.press('Call Guest 1');
  await user.wait(6000);
  await user.byId('contact-list').evaluate((list) => list.scrollBy(0, 2000));
  await user.atRest();
  const boxes = [user.byId('slow-line'), user.button('Call Guest 8')].map(
    (each) => each.boundingBox(),
  );
  user.expect(apart(...(await Promise.all(boxes)))).toBe(true);
});

test('a toast raised while the last one fades is shown', async ({
  user,
  page,
}) => {
  await user.startWith({ contacts: [contactRecord('Ann')] });
  await user.phone.set({ canCall: false });
  await user.press('Call Ann');
  await user.phone.set({ canCall: true, writes: false });
  await user.byId('toast').click();
  await user.phone.set({ canCall: false });
  await user.press('Call Ann');
  await user.phone.set({ canCall: true });
  await user.byId('toast').hover();
  // In the page, to catch the first frame of the fade.
  await page.evaluate(async () => {
    const { style } = document.querySelector(
      '[data-testid=toast]',
    ).parentElement;
    for (const isFading of [false, true]) {
      while (style.opacity < 1 !== isFading)
        await new Promise(requestAnimationFrame);
    }
    document.querySelector('[aria-label="Call Ann"]').click();
  });
  await user.atRest();
  await user.seeList('toast', 'AnnCould not save');
});

test('a reminder’s banner is scrolled into view', async ({ user }) => {
  await user.startWith({
    contacts: [contactRecord('Host')],
    events: eventRecords(40, 'id-Host'),
  });
  const [reminder] = await user.seePending('reminder', 'expiry');
  await user.openRow('Host');
  await user.byId('contact-detail').evaluate((node) => node.scrollBy(0, 600));
  await user.expect(user.byId('detail-call')).not.toBeInViewport();
  await user.phone.tap(reminder.id);
  await user.expect(user.byId('reminder-banner')).toBeInViewport({ ratio: 1 });
});

test('with its animations stalled, a sheet can still be left', async ({
  user,
  finger,
  page,
}) => {
  const add = await finger.aim(user.byId('add-contact'));
  await page.evaluate(() => {
    window.requestAnimationFrame = () => 0;
  });
  await finger.tapAt(add);
  await user.seeNo('No temporary contacts yet');
  await user.expect(user.byId('save-contact')).not.toBeInViewport();
  await finger.tapAt({ x: 60, y: 300 });
  await user.see('No temporary contacts yet');
  await user.expect(page.getByTestId('backdrop')).toHaveCount(0);
});

test('a sheet that did not open is mounted again', async ({
  user,
  finger,
  page,
}) => {
  const add = await finger.aim(user.byId('add-contact'));
  // The first one never learns its size.
  await page.evaluate(() => {
    const { observe } = ResizeObserver.prototype;
    ResizeObserver.prototype.observe = () => {};
    addEventListener('focusin', () =>
      setTimeout(() => (ResizeObserver.prototype.observe = observe), 500),
    );
  });
  await finger.tapAt(add);
  await user.expect(user.byId('save-contact')).not.toBeInViewport();
  await user.expect(user.byId('save-contact')).toBeInViewport();
  await user.expect(user.byId('name-input')).toBeFocused();
});

// What only a browser can show: focus, gestures, scrolling and real timers.
import {
  contactRecord,
  contactRecords,
  eventRecords,
  MINUTE,
} from '../testing/records';
import { test } from './browserUser';

test('a contact takes three taps: add, next, save', async ({ user, page }) => {
  await user.tap('add-contact');
  await user.expect(user.byId('name-input')).toBeFocused();
  await page.keyboard.type('Plumber');
  await page.keyboard.press('Enter');
  await user.expect(user.byId('phone-input')).toBeFocused();
  await user
    .expect(user.byId('phone-input'))
    .toHaveAttribute('inputmode', 'tel');
  await page.keyboard.type('5551234567');
  await user.tap('save-contact');
  await user.seeRows('Plumber');
});

test('a tap outside the sheet asks before dropping typed text', async ({
  user,
}) => {
  await user.tap('add-contact');
  await user.seeNo('No temporary contacts yet');
  await user.tapOutside();
  await user.see('No temporary contacts yet');

  await user.fillIn('Plumber', '555');
  await user.tapOutside();
  await user.press('Keep editing');
  user.expect(await user.value('name-input')).toBe('Plumber');
  await user.tapOutside();
  await user.press('Discard');
  await user.see('No temporary contacts yet');
});

test('a swipe offers actions and does not open the contact', async ({
  user,
  page,
}) => {
  await user.startWith({ contacts: [contactRecord('Host')] });
  const swipe = async () => {
    await user.seeNo('Archive now');
    await user.byId('contact-row').hover();
    await user.atRest();
    const { y } = await user.byId('contact-row').boundingBox();
    await page.mouse.move(300, y + 30);
    await page.mouse.down();
    await page.mouse.move(60, y + 30, { steps: 15 });
    await page.mouse.up();
  };
  await swipe();
  await user.press('Message');
  await swipe();
  await user.press('Archive now');
  await user.see('No temporary contacts yet');
  user
    .expect(await user.phone.dialed())
    .toEqual([{ kind: 'sms', number: '5550100' }]);
});

test('the scroll position survives a visit to the detail', async ({ user }) => {
  await user.startWith({ contacts: contactRecords(300) });
  await user.type('search-input', 'guest');
  const list = user.byId('contact-list');
  const scrollTop = () => list.evaluate((node) => node.scrollTop);
  await user.until(async () => {
    await list.evaluate((node) => node.scrollBy(0, 500));
    user.expect(await scrollTop()).toBeGreaterThan(6000);
  });
  await user.expect(user.byId('search-input')).toBeFocused();
  const row = await list.evaluate(() => {
    const card = document
      .elementFromPoint(150, 450)
      .closest('[data-testid=contact-row]');
    const next =
      card ??
      document.elementFromPoint(150, 470).closest('[data-testid=contact-row]');
    return next.querySelector('button').ariaLabel.split(',')[0];
  });
  const before = await scrollTop();
  await user.openRow(row);
  await user.seeFact('Calls0');
  await user.back();
  await user.expect(list.getByLabel(new RegExp(`^${row},`))).toBeInViewport();
  user.expect(await scrollTop()).toBe(before);
});

test('the countdown ticks, and archives with no other prompt', async ({
  user,
  page,
}) => {
  await page.clock.install();
  await user.startWith({
    contacts: [contactRecord('Host', { left: 2.5 * MINUTE })],
  });
  await user.seeRows('3m left');
  await page.clock.fastForward(MINUTE);
  await user.seeRows('2m left');
  await page.clock.fastForward(1.5 * MINUTE);
  await user.see('No temporary contacts yet');
});

test('a contact’s whole life, through the simulated phone’s panel', async ({
  user,
}) => {
  await user.add('Host', '5550100', '1w');
  await user.press('Simulated phone');
  await user.press('Skip 4 days');
  await user.press('Extend 1 week');
  await user.seeTimeline('Extended for 1 week', 'Created');
  await user.press('Simulated phone');
  await user.press('Skip 1 week');
  await user.see('Host has expired');
  await user.restart();
  await user.tap('tab-archive');
  await user.press('Restore Host');
  await user.tap('timer-1d');
  await user.tap('tab-active');
  await user.seeRows('Host');
});

test('on a small phone the form scrolls, and Save stays in reach', async ({
  user,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 360 });
  await user.fillIn('Plumber', '5550100');
  await user.byId('phone-input').hover();
  await page.mouse.wheel(0, 600);
  await user.expect(user.byId('label-gig')).toBeInViewport();
  await user.expect(user.byId('save-contact')).toBeInViewport();
});

// A 360x640 screen, less the status bar, the navigation bar and a keyboard.
test('with the keyboard up, name, number, timer and Save are all in view', async ({
  user,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 310 });
  await user.fillIn(' ', '2025550143');
  await user.see('Enter a name');
  for (const id of ['name-input', 'phone-input', 'timer-1m', 'save-contact']) {
    await user.expect(user.byId(id)).toBeInViewport({ ratio: 1 });
  }
  const error = await page.getByText('Enter a name').boundingBox();
  const next = await page.getByText('Phone number').boundingBox();
  user.expect(next.y - error.y - error.height).toBeGreaterThan(5);
  await page.screenshot({ path: 'out/screens/keyboard-up.png' });
});

test('a long timeline draws only what is near the screen', async ({ user }) => {
  await user.startWith({
    contacts: [contactRecord('Host')],
    events: eventRecords(5000, 'id-Host'),
  });
  await user.openRow('Host');
  await user.until(async () => {
    await user
      .byId('contact-detail')
      .evaluate((node) => node.scrollBy(0, 2000));
    user
      .expect(
        await user.byId('contact-detail').evaluate((node) => node.scrollTop),
      )
      .toBeGreaterThan(15_000);
  });
  user.expect(await user.byId('timeline-entry').count()).toBeLessThan(200);
});

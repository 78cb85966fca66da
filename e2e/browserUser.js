// Drives the preview in Chromium. testing/jestUser.js is its twin.
import { setTimeout as sleep } from 'node:timers/promises';
import { test as base, expect } from '@playwright/test';
import { DOUBLE_TAP_MS, STRAY_CALL_MS } from '../src/config/waits';
import { withShortcuts } from '../testing/journeys/shortcuts';
import { aimAt, createFinger } from './finger';
import { atRest } from './rest';

const PHONE_CALLS = [
  'skip',
  'pending',
  'tap',
  'addressBook',
  'dialed',
  'set',
  'stored',
  'seed',
];

export const createBrowserUser = (page) => {
  // Like a screen reader, it leaves out what is covered or on another tab.
  const reachable = (locator) =>
    locator.and(page.locator(':not([aria-hidden="true"] *):visible'));
  const byId = (id) => reachable(page.getByTestId(id));
  const button = (name) =>
    page.getByRole('button', { name, exact: true }).first();
  const opened = () =>
    page
      .getByTestId('tab-active')
      .or(page.getByText(/^Try again$|^Opening your/))
      .waitFor();

  // A script is quicker than a hand, and two clicks on one spot would count once.
  let last;
  const click = async (locator, pause = DOUBLE_TAP_MS) => {
    const spot = await aimAt(locator);
    if (Math.hypot(spot.x - last?.x, spot.y - last?.y) < 44) {
      await sleep(last.time + pause - Date.now());
    }
    await locator.click();
    last = { ...spot, time: Date.now() };
  };

  return withShortcuts({
    page,
    click,
    atRest: () => atRest(page),
    byId,
    button,
    opened,
    expect,
    phone: Object.fromEntries(
      PHONE_CALLS.map((name) => [
        name,
        (...args) =>
          page.evaluate(
            ([call, given]) => window.phone[call](...given),
            [name, args],
          ),
      ]),
    ),
    until: (check) => expect(check).toPass({ timeout: 8000, intervals: [50] }),
    tap: (id) => click(byId(id)),
    doubleTap: (id) => byId(id).dblclick({ delay: 40 }),
    press: (name) =>
      click(button(name), /^Call /.test(name) ? STRAY_CALL_MS : undefined),
    tapOutside: () =>
      page
        .getByTestId('backdrop')
        .last()
        .click({ position: { x: 200, y: 8 } }),
    type: (id, text) => byId(id).fill(text),
    submit: (id) => byId(id).press('Enter'),
    back: () => click(button('Go back')),
    value: (id) => byId(id).inputValue(),
    isDisabled: (id) => byId(id).isDisabled(),
    isEditable: (id) => byId(id).isEditable(),
    isBusy: async (id) => (await byId(id).getAttribute('aria-busy')) === 'true',
    /** Needs `page.clock.install()` and a restart first. */
    wait: (ms) => page.clock.fastForward(ms),
    isChecked: (id) => byId(id).isChecked(),
    countText: (text) =>
      reachable(page.getByText(text, { exact: true })).count(),
    texts: (id) => byId(id).allTextContents(),
    async restart() {
      await page.reload();
      await opened();
    },
  });
};

/** Every test also fails on a page error, or a request beyond the preview. */
export const test = base.extend({
  finger: async ({ page }, provide) => provide(await createFinger(page)),
  user: async ({ page, baseURL }, provide) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('request', (request) => {
      if (!request.url().startsWith(baseURL)) faults.push(request.url());
    });
    const user = createBrowserUser(page);
    await page.goto('/');
    await user.opened();
    await provide(user);
    expect(faults).toEqual([]);
  },
});

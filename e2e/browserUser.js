// Drives the preview in Chromium. testing/jestUser.js is its twin.
import { test as base, expect } from '@playwright/test';
import { withShortcuts } from '../testing/journeys/shortcuts';
import { createFinger } from './finger';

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
    page.getByTestId('tab-active').or(page.getByText('Try again')).waitFor();

  return withShortcuts({
    page,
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
    tap: (id) => byId(id).click(),
    doubleTap: (id) => byId(id).dblclick({ delay: 40 }),
    press: (name) => button(name).click(),
    tapOutside: () =>
      page
        .getByTestId('backdrop')
        .last()
        .click({ position: { x: 200, y: 8 } }),
    type: (id, text) => byId(id).fill(text),
    submit: (id) => byId(id).press('Enter'),
    back: () => page.getByLabel(/back$/i).click(),
    value: (id) => byId(id).inputValue(),
    isDisabled: (id) => byId(id).isDisabled(),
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

// Tours every screen in each setting, checks it, and leaves a screenshot in
// out/screens to look at.
import axe from 'axe-core';
import { contactRecord, contactRecords, DAY, HOUR } from '../testing/records';
import { test } from './browserUser';

const LONG_NAME =
  'Maximiliana Wolfeschlegelsteinhausenbergerdorff, the upstairs'.slice(0, 60);

const EVERYDAY = [
  ['Dan the plumber', '+12025550143', 'services', 5.4 * HOUR],
  ['Mira Vale', '+12025550177', 'dating', 2.2 * DAY],
  ['Inés, Lisbon flat', '+351912345678', 'travel', 5.3 * DAY],
  ['Theo Marsh', '2025550118', 'events', 6.8 * DAY],
  ['Okafor Studio', '+442079460123', 'gig', 24 * DAY],
  ['Mirabel Cho', '2025550190', null, -3 * DAY],
];
const AWKWARD = [
  [LONG_NAME, '12345678901234567890', 'services', HOUR],
  ['أمل عبد الرحمن', '+971501234567', 'travel', 2 * HOUR],
];

const SETTINGS = {
  light: { colorScheme: 'light', people: EVERYDAY },
  dark: { colorScheme: 'dark', people: EVERYDAY },
  narrow: { width: 320, height: 568, people: [...AWKWARD, ...EVERYDAY] },
  large: { width: 320, textScale: 2, people: [...AWKWARD, ...EVERYDAY] },
};

// A browser has no text size setting that reaches pixel sizes, so this does
// what a phone's does: it scales all text but icons and initials.
const scaleText = (scale) => {
  const texts = [...document.querySelectorAll('#app [dir], #app input')].filter(
    (node) =>
      !node.dataset.scaled &&
      !node.closest('[aria-hidden] > [dir], [dir][aria-hidden]'),
  );
  const sizes = texts.map((node) =>
    parseFloat(getComputedStyle(node).fontSize),
  );
  texts.forEach((node, index) => {
    node.dataset.scaled = 'yes';
    node.style.fontSize = `${sizes[index] * scale}px`;
  });
};

const findLayoutFaults = () => {
  const shown = (selector) =>
    [...document.querySelectorAll(`#app :is(${selector})`)].filter(
      (node) => node.checkVisibility() && !node.closest('[aria-hidden="true"]'),
    );
  const small = shown(
    'button, a, input, [role=radio], [role=checkbox], [role=switch]',
  ).filter(
    ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44,
  );
  const clipped = shown('div[dir]').filter(
    (node) =>
      !node.closest('[data-testid^=filter-]') &&
      (node.scrollWidth > node.clientWidth + 1 ||
        node.getBoundingClientRect().left < -1 ||
        node.getBoundingClientRect().right > window.innerWidth + 1),
  );
  return [
    ...small.map((node) => `too small: ${node.ariaLabel ?? node.textContent}`),
    ...clipped.map((node) => `clipped: ${node.textContent}`),
  ];
};

const tour = async (user, people, look) => {
  await look('empty');
  const contacts = people.map(([name, phone, labelId, left]) =>
    contactRecord(name, { phone, labelId, left }),
  );
  await user.startWith({ contacts });
  await look('active');
  await user.type('search-input', 'mira');
  await look('search');
  await user.type('search-input', 'plimber');
  await look('no-match');
  await user.press('Clear filters');

  await user.tap('add-contact');
  await look('blank');
  await user.press('Cancel');
  await user.fillIn('Sam Reed', '2025550166', '1w', 'dating');
  await look('add');
  await user.type('phone-input', '2025550177');
  await look('duplicate');
  await user.type('phone-input', '202-555-01O6');
  await look('error');
  await user.type(
    'phone-input',
    'Office: 202-555-0166 x12 Cell: +351 912 345 678',
  );
  await look('offers');
  await user.press('Cancel');
  await user.press('Discard');

  await user.openRow(people[0][0]);
  await user.tap('detail-call');
  await user.tap('detail-message');
  await user.seeTimeline('Messaged', 'Called');
  await look('detail');
  await user.tap('detail-extend');
  await look('extend');
  await user.phone.set({ writesAnswer: false, writes: false });
  await user.tap('timer-1w');
  await user.see(/^Storage is slow/);
  await look('saving');
  await user.phone.set({ writesAnswer: true });
  await user.see('Could not save');
  await look('failure');
  await user.phone.set({ writes: true });
  await user.press(/Could not save$/);
  await user.press('Cancel');
  await user.press('Archive now');
  await look('undo');
  await user.tap('detail-restore');
  await look('restore');
  await user.tap('timer-as-before');
  // Left alone, this toast could fade while a later screen is measured.
  await user.press(/restored, as before$/);
  await user.seeList('toast');
  await user.phone.tap(
    (await user.phone.pending()).find(({ kind }) => kind === 'reminder').id,
  );
  await user.see('Let it go');
  await look('reminder');
  await user.back();

  await user.tap('tab-archive');
  await look('archive');
  await user.tap('tab-settings');
  await look('settings');
  await user.tap('delete-all');
  await look('delete-all');

  await user.phone.set({ notifications: false });
  await user.startWith({ contacts: [...contactRecords(25), { id: 'torn' }] });
  await look('notices');
  await user.fillIn('Sam Reed', '2025550166');
  await look('at-cap');
  await user.tap('save-contact');
  await user.see('Terms of use');
  await look('premium');
  await user.phone.set({ reads: false });
  await user.restart();
  await look('unreadable');
};

for (const [name, setting] of Object.entries(SETTINGS)) {
  const {
    colorScheme = 'light',
    width = 390,
    height = 844,
    textScale = 1,
  } = setting;

  test.describe(name, () => {
    test.use({
      colorScheme,
      viewport: { width, height },
      deviceScaleFactor: 2,
    });

    test('every screen fits and is accessible', async ({ user, page }) => {
      test.slow();
      await tour(user, setting.people, async (screen) => {
        // Contrast is measured on pixels, so fades have to end first.
        await user.atRest();
        if (textScale > 1) {
          await page.evaluate(scaleText, textScale);
          await user.atRest();
        }
        await page.screenshot({
          path: `out/screens/${name}-${screen}.png`,
          style: '#panel { display: none }',
        });
        await page.evaluate(axe.source);
        const { violations } = await page.evaluate(() => window.axe.run());
        const serious = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) =>
            nodes.map(({ html }) => `${id}: ${html}`),
          );
        const faults = [...serious, ...(await page.evaluate(findLayoutFaults))];
        user.expect.soft(faults, screen).toEqual([]);
      });
    });
  });
}

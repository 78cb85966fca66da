import { DAY, HOUR } from '../records';
import { installApp, START, user } from './phone';

const REMINDER = 'Host expires in 3 days';
const NOTICE = 'Host has expired';

/** What is pending for a contact that was given a week at `time`. */
const weekFrom = (time) => [
  [REMINDER, time + 4 * DAY],
  [NOTICE, time + 7 * DAY],
];

const withHost = async (timer = '1w') => {
  const phone = await installApp();
  await user.add('Host', '5550100', timer);
  return phone;
};

const eventsOn = (phone) => phone.stored('events').map(({ type }) => type);

test('the first save asks for notifications, sets them, and outlasts a restart', async () => {
  const phone = await installApp();
  const { notifications } = phone;
  await user.see('No temporary contacts yet');
  expect(notifications.timesAsked).toBe(0);

  await user.add('Host', '5550100', '1w');
  expect(notifications.timesAsked).toBe(1);
  expect(notifications.pending()).toEqual(weekFrom(START));

  await phone.restart();
  await user.add('Plumber', '5550101', '1h');
  await user.seeRows('Plumber', 'Host');
  await user.seeNo('Reminders off');
  expect(notifications.timesAsked).toBe(1);
});

test('no failure shows behind the permission prompt, and Allow sets both', async () => {
  const { notifications, step } = await installApp();
  let allow;
  notifications.ownersAnswer = new Promise((resolve) => (allow = resolve));
  await user.add('Host', '5550100', '1w');
  await user.wait(1000);
  await user.seeNo('Reminders could not be set');
  await step(allow);
  expect(notifications.pending()).toEqual(weekFrom(START));
});

test('a refusal shows Reminders off, and the contact still expires', async () => {
  const phone = await installApp();
  phone.notifications.allows = false;
  await user.add('Host', '5550100', '1h');
  await user.see('Reminders off');
  await user.tap('tab-settings');
  await user.press(/^Open system settings/);
  expect(phone.links.opened).toEqual(['settings']);

  await phone.leave();
  phone.wait(HOUR);
  await phone.open();
  await user.tap('tab-archive');
  await user.seeRows('Host');
});

describe.each([
  ['an open app', async () => {}],
  ['an app in the background', (phone) => phone.leave()],
  ['a closed app', (phone) => phone.endProcess()],
])('a reminder, with %s', (_, putAway) => {
  const tapReminder = async (...press) => {
    const phone = await withHost();
    await putAway(phone);
    phone.wait(4 * DAY);
    await phone.notifications.tap(REMINDER, ...press);
    return phone;
  };

  test('its tap opens the contact with the choices', async () => {
    await tapReminder();
    await user.see('Let it go');
    await user.seeTimeline('Created');
  });

  test('Extend gives a week from now', async () => {
    const phone = await tapReminder('Extend 1 week');
    await user.seeTimeline('Extended for 1 week', 'Created');
    expect(phone.notifications.pending()).toEqual(weekFrom(START + 4 * DAY));
  });

  test('Save to phone makes one entry', async () => {
    const phone = await tapReminder('Save to phone');
    await user.press('Keep active');
    await user.seeTimeline('Saved to phone', 'Created');
    expect(phone.addressBook.entries).toMatchObject([{ givenName: 'Host' }]);
  });
});

describe.each([
  ['a launch from Recents', (phone) => phone.endProcess(), 'restart'],
  ['a reload', async () => {}, 'reload'],
])('%s', (_, beforeTap, relaunch) => {
  test.each([undefined, 'Extend 1 week'])(
    'does not replay a tap with the action %s',
    async (action) => {
      const phone = await withHost();
      await beforeTap(phone);
      phone.wait(4 * DAY);
      await phone.notifications.tap(REMINDER, action);
      const events = phone.stored('events');
      phone.wait(HOUR);
      await phone[relaunch]();
      await user.seeRows('Host');
      await user.seeList('contact-detail');
      expect(phone.stored('events')).toEqual(events);
    },
  );
});

test('a tap acts though its event was lost in a slow start, and so does the next', async () => {
  const phone = await withHost();
  await phone.endProcess();
  for (const losesEvent of [true, false]) {
    phone.wait(4 * DAY);
    await phone.notifications.tap(REMINDER, 'Extend 1 week', { losesEvent });
  }
  expect(eventsOn(phone)).toEqual(['created', 'extended', 'extended']);
});

test('a reminder that comes again after the clock went back can be tapped again', async () => {
  const phone = await withHost();
  for (let round = 0; round < 2; round += 1) {
    phone.wait(4 * DAY);
    await phone.notifications.tap(REMINDER);
    await user.see('Let it go');
    await user.back();
    await phone.leave();
    phone.wait(-4 * DAY + HOUR);
    await phone.open();
    await user.seeNo('Let it go');
  }
});

test('the tray keeps a true notice through a launch, and its tap opens the archived contact', async () => {
  const phone = await installApp();
  await user.add('R&D <3', '5550100', '1h');
  await phone.endProcess();
  phone.wait(HOUR);
  await phone.open();
  const title = `${phone.isAndroid ? 'R&amp;D &lt;3' : 'R&D <3'} has expired`;
  expect(phone.notifications.tray()).toEqual([title]);
  await phone.notifications.tap(title);
  await user.seeTimeline('Archived', 'Created');
});

test.each([
  ['in the background', (phone) => phone.leave()],
  ['with no process', (phone) => phone.endProcess()],
])(
  'the background task archives %s, then says it has finished',
  async (_, putAway) => {
    const phone = await withHost();
    await putAway(phone);
    phone.wait(7 * DAY);
    expect(phone.notifications.tray()).toEqual([REMINDER, NOTICE]);
    expect(await phone.backgroundFetch.run()).toMatchObject([
      { contacts: [{ status: 'archived' }], tray: [NOTICE] },
    ]);
  },
);

test.each([true, false])(
  'Delete all leaves no contact and no notification (they can be listed: %s)',
  async (canList) => {
    const phone = await withHost();
    const { notifications } = phone;
    phone.wait(4 * DAY);
    notifications.canList = canList;
    await user.tap('tab-settings');
    await user.tap('delete-all');
    await user.type('confirm-input', 'delete');
    await user.tap('confirm');
    await user.see('All data deleted');
    expect([notifications.pending(), notifications.tray()]).toEqual([[], []]);
    expect(phone.storage.text()).not.toMatch(/Host|5550100/);
    await phone.restart();
    await user.see('No temporary contacts yet');
  },
);

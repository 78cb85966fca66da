// Faults that no journey can cause, made by breaking a rule or a service.
import { fireEvent, screen } from '@testing-library/react-native';
import { step } from '../testing/jestDriver';
import { launchJestUser } from '../testing/jestUser';
import { contactRecord } from '../testing/records';
import * as lifecycle from './rules/lifecycle';
import * as lists from './rules/lists';

const UNEXPECTED = 'Something went wrong. Please try again';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Until the returned function is called. React logs what it catches. */
const breakRule = (rules, name) => {
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(rules, name).mockImplementation(() => {
      throw new Error('Broken');
    }),
  ];
  return () => spies.forEach((spy) => spy.mockRestore());
};

const withAnn = async (adapt) => {
  const user = await launchJestUser(adapt);
  await user.startWith({ contacts: [contactRecord('Ann')] });
  return user;
};

test('a screen that fails to draw offers Try again', async () => {
  const user = await withAnn();
  const mend = breakRule(lists, 'timelineOf');
  await user.openRow('Ann');
  await user.see('Something went wrong');
  mend();
  await user.press('Try again');
  await user.seeFact('Calls0');
});

test('a sheet that fails to draw says so, and leaves no layer', async () => {
  const user = await withAnn();
  const mend = breakRule(lifecycle, 'isAtCap');
  await user.tap('add-contact');
  await user.see(UNEXPECTED);
  await user.seeRows('Ann');
  mend();
  await user.add('Pat', '5550101');
  await user.seeRows('Pat', 'Ann');
});

test('an action that throws says so, keeps the form and works next time', async () => {
  const user = await withAnn();
  await user.fillIn('Pat', '5550101');
  const mend = breakRule(lifecycle, 'addContact');
  await user.tap('save-contact');
  await user.see(UNEXPECTED);
  mend();
  await user.tap('save-contact');
  await user.seeRows('Pat', 'Ann');
});

test('so does a button whose service rejects, and the error is logged', async () => {
  const user = await withAnn(({ device }) => ({
    device: {
      ...device,
      openSettings: () => Promise.reject(new Error('No settings')),
    },
  }));
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  await user.tap('tab-settings');
  await user.press('Open system settings');
  await user.see(UNEXPECTED);
  expect(log.mock.calls).toEqual([[expect.stringContaining('No settings')]]);
  log.mockRestore();
});

test('a Scheduler that throws is told on the list, until a tap sets them', async () => {
  let broken = true;
  const user = await withAnn(({ scheduler }) => ({
    scheduler: {
      ...scheduler,
      permissionStatus: async () => 'granted',
      schedule: (...call) =>
        broken ? Promise.reject(new Error('No')) : scheduler.schedule(...call),
    },
  }));
  await user.see('Reminders could not be set');
  broken = false;
  await user.press(/^Reminders could not be set/);
  await user.seePending('reminder', 'expiry');
  await user.seeNo('Reminders could not be set');
});

test('a press repeated while its call is under way dials once', async () => {
  const answers = [];
  const user = await withAnn(({ dialer }) => ({
    dialer: {
      ...dialer,
      canCall: () => new Promise((answer) => answers.push(answer)),
    },
  }));
  await user.press('Call Ann');
  await user.press('Call Ann');
  await step(() => answers.forEach((answer) => answer(true)));
  await user.openRow('Ann');
  await user.seeTimeline('Called');
});

test('a screen reader’s press passes right after a touch', async () => {
  const user = await withAnn();
  await user.openRow('Ann');
  await user.doubleTap('detail-call');
  await user.seeTimeline('Called');
  await step(() =>
    fireEvent(screen.getByTestId('detail-call'), 'accessibilityTap'),
  );
  await user.seeTimeline('Called', 'Called');
});

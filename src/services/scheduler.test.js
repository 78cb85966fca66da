// Runs the notification library's real JavaScript, validators included. Only
// its native module is faked.
import { fakeNativeModule, onPlatform } from '../../testing/onPlatform';
import { settle } from '../../testing/settle';
import { contactRecord } from '../../testing/records';
import { planNotifications } from '../rules/notificationPlan';

jest.mock('./backgroundTask', () => ({}));

const NAME = '<b>A & B</b>';
const [reminder, expiry] = planNotifications(
  { contacts: [contactRecord(NAME)], settings: { remindersEnabled: true } },
  Date.now(),
);

const start = (os, answers) => {
  const native = fakeNativeModule({
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
    ...answers,
  });
  return onPlatform(os, { NotifeeApiModule: native }, () => {
    const { AppRegistry, DeviceEventEmitter } = require('react-native');
    const headless = jest.spyOn(AppRegistry, 'registerHeadlessTask');
    const scheduler = require('./scheduler').createScheduler();
    const events = require('react-native-notify-kit/dist/utils');
    const foreground = events.kReactNativeNotifeeNotificationEvent;
    return {
      native,
      scheduler,
      schedule: ({ id, fireAt, actions, ...payload }) =>
        scheduler.schedule(id, fireAt, payload, actions),
      emitWhileOpen: (event) => DeviceEventEmitter.emit(foreground, event),
      emitWhileClosed: (event) =>
        os === 'ios'
          ? DeviceEventEmitter.emit(
              events.kReactNativeNotifeeNotificationBackgroundEvent,
              event,
            )
          : headless.mock.calls.find(([name]) => name === foreground)[1]()(
              event,
            ),
    };
  });
};

test('Android gets escaped text, an exact alarm and actions that open the app', async () => {
  const { native, schedule } = start('android');
  await schedule(reminder);
  const [[notification, trigger]] = native.createTriggerNotification.mock.calls;
  const opens = (id) => ({ pressAction: { id, launchActivity: 'default' } });
  expect(notification).toMatchObject({
    id: reminder.id,
    title: '&lt;b&gt;A &amp; B&lt;/b&gt; expires in 3 days',
    android: {
      ...opens('default'),
      smallIcon: 'ic_notification',
      actions: [opens('extend'), opens('save')],
    },
  });
  expect(native.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({
      id: notification.android.channelId,
      sound: 'default',
    }),
  );
  const { AlarmType } = require('react-native-notify-kit');
  expect(trigger).toMatchObject({
    timestamp: reminder.fireAt,
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
});

test('iOS gets plain text, and a category on reminders only', async () => {
  const { native, schedule } = start('ios');
  await schedule(reminder);
  await schedule(expiry);
  const [first, second] = native.createTriggerNotification.mock.calls.map(
    ([sent]) => sent,
  );
  expect(first.title).toBe(`${NAME} expires in 3 days`);
  expect(second.ios.categoryId).toBeUndefined();
  const actions = ['extend', 'save'].map((id) => ({ id, foreground: true }));
  expect(native.setNotificationCategories.mock.calls).toMatchObject([
    [[{ id: first.ios.categoryId, actions }]],
  ]);
});

test('on Android an expiry notice has a silent channel of its own', async () => {
  const { native, schedule } = start('android');
  await schedule(reminder);
  await schedule(expiry);
  const [sounding, silent] = native.createTriggerNotification.mock.calls.map(
    ([{ android }]) =>
      native.createChannel.mock.calls
        .flat()
        .find(({ id }) => id === android.channelId),
  );
  expect(sounding).toMatchObject({ id: 'expiry', sound: 'default' });
  expect(silent).toMatchObject({ id: 'expiry-notices', vibration: false });
  expect(silent.sound).toBeUndefined();
});

test('on iOS only a reminder sounds and lights the screen', async () => {
  const { native, schedule } = start('ios');
  await schedule(reminder);
  await schedule(expiry);
  expect(
    native.createTriggerNotification.mock.calls.map(([{ ios }]) => [
      ios.sound,
      ios.interruptionLevel,
    ]),
  ).toStrictEqual([
    ['default', undefined],
    [undefined, 'passive'],
  ]);
});

test('a channel that failed is made at the next try', async () => {
  const { native, schedule } = start('android');
  native.createChannel.mockRejectedValueOnce(new Error('busy'));
  await expect(schedule(reminder)).rejects.toThrow('busy');
  await schedule(reminder);
  expect(native.createTriggerNotification).toHaveBeenCalledTimes(1);
});

test('so is one that never answered, and then no more', async () => {
  const { native, schedule } = start('android');
  native.createChannel.mockReturnValueOnce(new Promise(() => {}));
  schedule(reminder);
  await schedule(reminder);
  await schedule(reminder);
  // The one that hangs, then both channels once.
  expect(native.createChannel).toHaveBeenCalledTimes(3);
  expect(native.createTriggerNotification).toHaveBeenCalledTimes(2);
});

test('of the Android channels, only the reminders’ counts as denied', async () => {
  const { scheduler } = start('android', {
    getNotificationSettings: async () => ({ authorizationStatus: 1 }),
    isChannelBlocked: async (id) => id === 'expiry',
  });
  expect(await scheduler.permissionStatus()).toBe('denied');
});

describe.each(['android', 'ios'])('on %s', (os) => {
  const notification = { id: reminder.id, data: { setAt: '1' } };
  const extended = { notification, pressAction: { id: 'extend' } };
  const [PRESS, ACTION_PRESS, DELIVERED] = [1, 2, 3];

  const listen = (initial) => {
    const held = [initial];
    const run = start(os, { getInitialNotification: async () => held.pop() });
    const taps = [];
    run.scheduler.onTap(async (tap) => taps.push(tap));
    return { ...run, taps };
  };

  test('a time in the past rejects', () =>
    expect(
      start(os).schedule({ ...expiry, fireAt: Date.now() - 1 }),
    ).rejects.toThrow(/future/));

  test.each([
    [-1, 'undetermined'],
    [0, 'denied'],
    [1, 'granted'],
    [2, 'granted'],
  ])('status %i is %s', async (authorizationStatus, expected) => {
    const { scheduler } = start(os, {
      getNotificationSettings: async () => ({ authorizationStatus }),
    });
    expect(await scheduler.permissionStatus()).toBe(expected);
  });

  test('lists what is pending and displayed, and cancels both kinds', async () => {
    const { scheduler, native } = start(os, {
      getTriggerNotificationIds: async () => ['a'],
      getDisplayedNotifications: async () => [
        { id: 'b', notification: { id: 'b', title: 'Ann' } },
      ],
    });
    expect(await scheduler.list()).toEqual({
      pending: ['a'],
      displayed: [{ id: 'b', title: 'Ann' }],
    });
    await scheduler.cancel('b');
    const ALL_KINDS = 0;
    if (os === 'ios')
      expect(native.cancelNotification).toHaveBeenCalledWith('b');
    else
      expect(native.cancelAllNotificationsWithIds).toHaveBeenCalledWith(
        ['b'],
        ALL_KINDS,
        null,
      );
  });

  test('a tap is relayed, and a delivery is not', () => {
    const { emitWhileOpen, taps } = listen(null);
    emitWhileOpen({ type: DELIVERED, detail: { notification } });
    emitWhileOpen({
      type: PRESS,
      detail: { notification, pressAction: { id: 'default' } },
    });
    expect(taps).toEqual([{ id: reminder.id, action: undefined }]);
  });

  test('a displayed title is read back as it was given', async () => {
    const { scheduler, native, schedule } = start(os, {
      getTriggerNotificationIds: async () => [],
    });
    const title = `${NAME} &amp; "O'Neil"`;
    await schedule({ ...reminder, title });
    // Both platforms hand back the notification as the library sent it.
    const [[sent]] = native.createTriggerNotification.mock.calls;
    native.getDisplayedNotifications.mockResolvedValue([
      { id: sent.id, notification: sent },
    ]);
    expect((await scheduler.list()).displayed).toEqual([
      { id: reminder.id, title },
    ]);
  });

  test.each([
    ['first', async () => {}],
    ['last', settle],
  ])('a tap on a closed app acts once, event %s', async (_, wait) => {
    const { emitWhileClosed, taps } = listen(extended);
    await wait();
    emitWhileClosed({ type: ACTION_PRESS, detail: extended });
    await settle();
    expect(taps).toEqual([{ id: reminder.id, action: 'extend' }]);
  });

  test('a tap whose event was lost acts, and so does one on the next copy', async () => {
    const { emitWhileOpen, taps } = listen(extended);
    await settle();
    expect(taps).toHaveLength(1);
    const setAgain = { ...notification, data: { setAt: '2' } };
    emitWhileOpen({
      type: ACTION_PRESS,
      detail: { ...extended, notification: setAgain },
    });
    expect(taps).toHaveLength(2);
  });

  test('an old intent does nothing, and does not swallow a real tap', async () => {
    const { emitWhileOpen, taps } = listen({ notification });
    await settle();
    expect(taps).toEqual([]);
    emitWhileOpen({
      type: PRESS,
      detail: { notification, pressAction: { id: 'default' } },
    });
    expect(taps).toEqual([{ id: reminder.id, action: undefined }]);
  });
});

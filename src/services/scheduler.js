// Relies on the patch to react-native-notify-kit; see docs/publishing.md.
import { escape as escapeHtml } from 'es-toolkit/string/escape';
import { unescape as unescapeHtml } from 'es-toolkit/string/unescape';
import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import { REMINDER_ACTIONS } from '../rules/notificationPlan';
import { runPeriodically } from './backgroundTask';

// Android fixes a channel's sound for good, so reminders keep their released id.
const REMINDERS = {
  id: 'expiry',
  name: 'Reminders',
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};
const EXPIRY_NOTICES = {
  id: 'expiry-notices',
  name: 'Expiry notices',
  importance: AndroidImportance.LOW,
  vibration: false,
};
const REMINDER_CATEGORY = 'reminder';

const opensApp = (id) => ({ id, launchActivity: 'default' });

// Android reads a notification's title and body as HTML; iOS does not.
const asText = (text) => (Platform.OS === 'android' ? escapeHtml(text) : text);
const fromText = (text = '') =>
  Platform.OS === 'android' ? unescapeHtml(text) : text;

const prepare = async () => {
  await notifee.createChannel(REMINDERS);
  await notifee.createChannel(EXPIRY_NOTICES);
  await notifee.setNotificationCategories([
    {
      id: REMINDER_CATEGORY,
      actions: REMINDER_ACTIONS.map((each) => ({ ...each, foreground: true })),
    },
  ]);
};

const onTap = (handle) => {
  // A tap takes its notification out of the tray, so the same press on the same
  // copy is the same tap: it can come as an event and as the initial
  // notification, in either order.
  const seen = new Set();
  const relay = async ({ notification: { id, data }, pressAction }) => {
    const action = REMINDER_ACTIONS.find((each) => each.id === pressAction?.id);
    const press = `${id} ${data?.setAt} ${action?.id}`;
    if (seen.has(press)) return;
    seen.add(press);
    await handle({ id, action: action?.id });
  };

  // Android can lose the event during a slow start, so this is the second road.
  // One with no `pressAction` comes from the activity's intent, which Android
  // hands back at every launch from Recents.
  const takeInitial = () =>
    notifee.getInitialNotification().then(
      (initial) => initial?.pressAction && relay(initial),
      () => {},
    );

  const onEvent = async ({ type, detail }) => {
    if (type !== EventType.PRESS && type !== EventType.ACTION_PRESS) return;
    // The library holds every tap until it is taken, even across a reload.
    await Promise.all([relay(detail), takeInitial()]);
  };

  // iOS sends taps on a closed app to the background handler, but only the
  // foreground one starts the relay.
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);
  takeInitial();
};

const permissionStatus = async () => {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  const blocked =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(REMINDERS.id));
  return blocked ? 'denied' : 'granted';
};

export const createScheduler = () => {
  let prepared;

  return {
    async schedule(id, fireAt, { title, body, silent }, actions) {
      // No promise is kept, since one that hangs would hold up every later call.
      if (!prepared) await prepare();
      prepared = true;
      await notifee.createTriggerNotification(
        {
          id,
          title: asText(title),
          body: asText(body),
          data: { setAt: String(Date.now()) },
          android: {
            channelId: (silent ? EXPIRY_NOTICES : REMINDERS).id,
            smallIcon: 'ic_notification',
            pressAction: opensApp('default'),
            actions: actions.map((action) => ({
              title: action.title,
              pressAction: opensApp(action.id),
            })),
          },
          ios: {
            // Unless it is passive, even a silent one lights the screen.
            ...(silent
              ? { interruptionLevel: 'passive' }
              : { sound: 'default' }),
            ...(actions.length > 0 && { categoryId: REMINDER_CATEGORY }),
          },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: fireAt,
          // Exact up to Android 11. From 12 that needs a permission meant for
          // clocks and calendars, and the library falls back to inexact.
          alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
        },
      );
    },

    list: async () => ({
      pending: await notifee.getTriggerNotificationIds(),
      displayed: (await notifee.getDisplayedNotifications()).map(
        ({ id, notification }) => ({ id, title: fromText(notification.title) }),
      ),
    }),

    // Both also clear the tray.
    cancel: async (id) => notifee.cancelNotification(id),
    cancelAll: async () => notifee.cancelAllNotifications(),

    permissionStatus,
    requestPermission: async () => {
      await notifee.requestPermission();
    },
    onTap,
    runPeriodically,
  };
};

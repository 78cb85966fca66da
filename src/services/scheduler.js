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

const CHANNEL = {
  id: 'expiry',
  name: 'Reminders and expiry notices',
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};
const REMINDER_CATEGORY = 'reminder';

const opensApp = (id) => ({ id, launchActivity: 'default' });

// Android reads a notification's title and body as HTML; iOS does not.
const asText = (text) => (Platform.OS === 'android' ? escapeHtml(text) : text);
const fromText = (text = '') =>
  Platform.OS === 'android' ? unescapeHtml(text) : text;

const prepare = async () => {
  await notifee.createChannel(CHANNEL);
  await notifee.setNotificationCategories([
    {
      id: REMINDER_CATEGORY,
      actions: REMINDER_ACTIONS.map((each) => ({ ...each, foreground: true })),
    },
  ]);
};

const toTap = ({ notification, pressAction }) => ({
  id: notification.id,
  action: REMINDER_ACTIONS.find(({ id }) => id === pressAction?.id)?.id,
});

const onTap = (handle) => {
  // The tap that launches the app may come as an event and as the initial
  // notification, in either order, and the latter may lack its action.
  const seenAsEvent = new Set();
  let launchTap;

  const onEvent = async ({ type, detail }) => {
    if (type !== EventType.PRESS && type !== EventType.ACTION_PRESS) return;
    const tap = toTap(detail);
    const repeat = tap.id === launchTap?.id && tap.action === launchTap.action;
    seenAsEvent.add(tap.id);
    launchTap = undefined;
    if (!repeat) await handle(tap);
  };

  // iOS sends taps on a closed app to the background handler, but only the
  // foreground one starts the relay.
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);
  notifee.getInitialNotification().then(
    (initial) => {
      if (!initial || seenAsEvent.has(initial.notification.id)) return;
      launchTap = toTap(initial);
      handle(launchTap);
    },
    // The same tap still arrives as an event.
    () => {},
  );
};

const permissionStatus = async () => {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  const blocked =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL.id));
  return blocked ? 'denied' : 'granted';
};

export const createScheduler = () => {
  let prepared;

  return {
    async schedule(id, fireAt, { title, body }, actions) {
      prepared ??= prepare().catch((error) => {
        prepared = undefined;
        throw error;
      });
      await prepared;
      await notifee.createTriggerNotification(
        {
          id,
          title: asText(title),
          body: asText(body),
          android: {
            channelId: CHANNEL.id,
            smallIcon: 'ic_notification',
            pressAction: opensApp('default'),
            actions: actions.map((action) => ({
              title: action.title,
              pressAction: opensApp(action.id),
            })),
          },
          ios: {
            sound: 'default',
            ...(actions.length > 0 && { categoryId: REMINDER_CATEGORY }),
          },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: fireAt,
          // Exact alarms need a permission meant for clocks and calendars.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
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

// NotifeeApiModule, of react-native-notify-kit, as on Android 13+ (Notifee.java,
// NotificationReceiverHandler.java) and iOS (NotifeeApiModule.mm,
// NotifeeCore+UNUserNotificationCenter.m), with the system's tray behind it.
const EVENT = 'app.notifee.notification-event';
const [PRESS, ACTION_PRESS] = [1, 2];
const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];

export const createNotifications = (system) => {
  const { isAndroid } = system;
  const pending = new Map();
  const tray = new Map();
  const channels = new Set();
  let categories = [];
  let status = NOT_DETERMINED;
  // The last tap, which the library holds until it is taken or the process ends.
  let held = null;
  // What started Android's task. It outlives the process.
  let intent = null;
  let isListening = false;

  const self = { allows: true, canList: true, timesAsked: 0 };

  const settings = async () => ({ authorizationStatus: status });
  const listed = async (items) => {
    if (!self.canList) throw new Error('The list is not available');
    return items;
  };
  const remove = (id) => {
    pending.delete(id);
    tray.delete(id);
  };

  const pressesOf = ({ android, ios }) =>
    isAndroid
      ? (android.actions ?? []).map(({ title, pressAction }) => ({
          title,
          pressAction,
          opensApp: pressAction.launchActivity,
        }))
      : (categories.find(({ id }) => id === ios.categoryId)?.actions ?? []).map(
          ({ id, title, foreground }) => ({
            title,
            pressAction: { id },
            opensApp: foreground,
          }),
        );

  const bodyPressOf = ({ android }) =>
    isAndroid
      ? {
          pressAction: android.pressAction,
          opensApp: android.pressAction.launchActivity,
        }
      : { pressAction: { id: 'default' }, opensApp: true };

  const send = (event) => {
    if (system.isActive()) system.emit(EVENT, event);
    else if (isAndroid) system.runHeadless(EVENT, event);
    else if (isListening) system.emit(`${EVENT}-background`, event);
  };

  return Object.assign(self, {
    pending: () =>
      [...pending.values()]
        .map(({ notification, trigger }) => [
          notification.title,
          trigger.timestamp,
        ])
        .sort(([, a], [, b]) => a - b),
    tray: () => [...tray.values()].map(({ title }) => title),

    deliverDue() {
      for (const [id, { notification, trigger }] of pending) {
        if (trigger.timestamp > Date.now()) continue;
        pending.delete(id);
        const hasChannel =
          !isAndroid || channels.has(notification.android.channelId);
        if (status === AUTHORIZED && hasChannel) tray.set(id, notification);
      }
    },

    /** Taps a notification in the tray, or its action of that name. */
    async tap(title, actionName, { losesEvent } = {}) {
      const notification = [...tray.values()].find(
        (each) => each.title === title,
      );
      if (!notification) throw new Error(`"${title}" is not in the tray`);
      const press = actionName
        ? pressesOf(notification).find((each) => each.title === actionName)
        : bodyPressOf(notification);
      if (!press) throw new Error(`"${title}" has no action "${actionName}"`);

      tray.delete(notification.id);
      const detail = { notification, pressAction: press.pressAction };
      held = detail;
      if (isAndroid && !system.isRunning()) intent = { notification };
      await system.wake();
      if (!losesEvent) {
        await system.step(() =>
          send({ type: actionName ? ACTION_PRESS : PRESS, detail }),
        );
      }
      if (press.opensApp) await system.open();
    },

    onProcessEnd() {
      held = null;
      isListening = false;
    },

    modules: () => ({
      NotifeeApiModule: {
        getConstants: () => ({ ANDROID_API_LEVEL: isAndroid ? 36 : 0 }),
        addListener: () => (isListening = true),
        removeListeners() {},
        async getInitialNotification() {
          const initial = held ?? intent;
          held = null;
          return initial;
        },

        getNotificationSettings: settings,
        async requestPermission() {
          self.timesAsked += 1;
          await self.ownersAnswer;
          if (status === NOT_DETERMINED)
            status = self.allows ? AUTHORIZED : DENIED;
          return settings();
        },
        createChannel: async ({ id }) => void channels.add(id),
        isChannelBlocked: async () => false,
        setNotificationCategories: async (given) => void (categories = given),

        async createTriggerNotification(notification, trigger) {
          // As on iOS 27.
          if (!isAndroid && status !== AUTHORIZED)
            throw new Error('UNErrorDomain 2003');
          pending.set(notification.id, { notification, trigger });
        },
        getTriggerNotificationIds: () => listed([...pending.keys()]),
        getDisplayedNotifications: () =>
          listed([...tray].map(([id, notification]) => ({ id, notification }))),
        // On Android the first is a stub.
        cancelNotification: async (id) => void (isAndroid || remove(id)),
        cancelAllNotificationsWithIds: async (ids) => ids.forEach(remove),
        async cancelAllNotifications() {
          pending.clear();
          tray.clear();
        },
      },
    }),
  });
};

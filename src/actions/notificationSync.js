import { createTurns } from '../rules/createTurns';
import { outdatedIds, planNotifications } from '../rules/notificationPlan';

/** Makes the device's notifications match the data. It never rejects. */
export const createNotificationSync = ({ scheduler, device, state }) => {
  const inTurn = createTurns();
  // Empty at launch, so all are set again: a force-stop on Android clears the
  // alarms while the library still lists them.
  let setAs = new Map();

  const readPermission = async () => {
    const notificationPermission = await scheduler.permissionStatus();
    state.setState({ notificationPermission });
  };

  const pass = async () => {
    await Promise.allSettled([readPermission()]);
    const onDevice = await scheduler.list();
    const { data, notificationPermission } = state.getState();
    // Data that could not be read says nothing about what should be pending.
    if (!data) return;
    const now = device.now();
    const plan = planNotifications(data, now);

    await Promise.allSettled(
      outdatedIds(onDevice, plan, data, now).map(async (id) =>
        scheduler.cancel(id),
      ),
    );

    // iOS triggers carry no time zone, and may be dropped without permission.
    const conditions = `${device.locale().timeZone} ${notificationPermission}`;
    const before = setAs;
    setAs = new Map();
    await Promise.allSettled(
      plan.map(async ({ id, fireAt, title, body, actions }) => {
        const version = `${conditions} ${title}`;
        if (before.get(id) !== version || !onDevice.pending.includes(id)) {
          await scheduler.schedule(id, fireAt, { title, body }, actions);
        }
        setAs.set(id, version);
      }),
    );
  };

  // A Scheduler failure must not cost a contact; the next pass repairs it.
  const quietly = (task) => inTurn(task).catch(() => {});

  return {
    sync: () => quietly(pass),

    cancelAll: () => quietly(() => scheduler.cancelAll()),

    async askPermissionOnce() {
      if (state.getState().notificationPermission !== 'undetermined') return;
      // Outside the queue: the system's dialog may stay open for long.
      await scheduler.requestPermission().catch(() => {});
      await quietly(pass);
    },
  };
};

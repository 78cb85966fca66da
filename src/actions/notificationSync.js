import { limitAsync } from 'es-toolkit/promise/limitAsync';
import { PHONE_DEADLINE_MS } from '../config/waits';
import { logFailure } from '../log';
import { outdatedIds, planNotifications } from '../rules/notificationPlan';
import { withDeadline } from '../services/deadlines';

/** Makes the device's notifications match the data. It never rejects. */
export const createNotificationSync = ({ scheduler, device, state }) => {
  // How each id was last set. Empty at launch, so all are set again: a
  // force-stop on Android clears the alarms while the library still lists them.
  let versions = new Map();
  // An overdue call can land on top of a later one. So its id is set again at
  // each pass until it has answered, and once after.
  let overdue = [];
  let failed;

  const noteOverdue = (id) => (call) => {
    const entry = { id };
    overdue.push(entry);
    Promise.allSettled([call]).then(() => {
      entry.answered = true;
      sync();
    });
  };

  /** Resolves to the call's answer, or to undefined if it failed. */
  const tryCall = (call, id) =>
    withDeadline(call, PHONE_DEADLINE_MS, noteOverdue(id)).catch((error) => {
      logFailure(error);
      failed = true;
    });

  const setPlanned = (plan, pending) => {
    const before = versions;
    overdue.forEach(({ id }) => before.delete(id));
    overdue = overdue.filter(({ answered }) => !answered);
    versions = new Map();

    // The system may drop a trigger without permission, or move it with the zone.
    const { notificationPermission } = state.getState();
    const conditions = `${device.locale().timeZone} ${notificationPermission}`;
    const set = async ({ id, fireAt, actions, ...payload }) => {
      const version = `${conditions} ${payload.title} ${payload.body}`;
      if (before.get(id) !== version || !pending.includes(id)) {
        await scheduler.schedule(id, fireAt, payload, actions);
      }
      versions.set(id, version);
    };
    // iOS 27 rejects each one until the owner has allowed them, which is no failure.
    const setIfAllowed = (notice) =>
      notificationPermission === 'granted'
        ? set(notice)
        : set(notice).catch(() => {});
    return Promise.all(plan.map((it) => tryCall(setIfAllowed(it), it.id)));
  };

  /** Resolves to whether every call worked. */
  const matchPlan = async () => {
    failed = false;
    const [permission, onDevice] = await Promise.all([
      tryCall(scheduler.permissionStatus()),
      tryCall(scheduler.list()),
    ]);
    if (permission) state.setState({ notificationPermission: permission });
    const { data } = state.getState();
    // Data that could not be read says nothing about what should be pending.
    if (onDevice && data) {
      const now = device.now();
      const plan = planNotifications(data, now);
      const outdated = outdatedIds(onDevice, plan, data, now);
      await Promise.all(outdated.map((id) => tryCall(scheduler.cancel(id))));
      await setPlanned(
        plan,
        onDevice.pending.filter((id) => !outdated.includes(id)),
      );
    }
    return !failed;
  };

  let nextPass;
  const runPass = limitAsync(async () => {
    nextPass = undefined;
    // One failed call is no news for the owner, if a second try gets through.
    const worked = (await matchPlan()) || (await matchPlan());
    state.setState({ schedulerFailing: !worked });
  }, 1);

  // A pass that has yet to start serves all who ask, so none pile up.
  const sync = () => (nextPass ??= runPass());

  return {
    sync,

    // Outside any pass, so that it waits for none that hangs.
    cancelAll: () => tryCall(scheduler.cancelAll()).then(sync),

    async askPermissionOnce() {
      if (state.getState().notificationPermission !== 'undetermined') return;
      // The system's dialog may stay open for long, so it has no deadline.
      await scheduler.requestPermission().catch(logFailure);
      await sync();
    },
  };
};

import { createOverdueList } from '../rules/createOverdueList';
import { createTurns } from '../rules/createTurns';
import { outdatedIds, planNotifications } from '../rules/notificationPlan';

/** Makes the device's notifications match the data. It never rejects. */
export const createNotificationSync = ({ scheduler, device, state }) => {
  const inTurn = createTurns();
  // Empty at launch, so all are set again: a force-stop on Android clears the
  // alarms while the library still lists them.
  let setAs = new Map();
  const overdue = createOverdueList(() => sync());
  let wentUnanswered;
  let waitingPass;

  // A Scheduler failure must not cost a contact; the next pass repairs it.
  const quietly = (call, ...idsItSets) =>
    call.catch((error) => {
      if (overdue.note(error, idsItSets)) wentUnanswered = true;
    });

  const matchPlan = async () => {
    const [permission, onDevice] = await Promise.all([
      quietly(scheduler.permissionStatus()),
      quietly(scheduler.list()),
    ]);
    if (permission) state.setState({ notificationPermission: permission });
    const { data, notificationPermission } = state.getState();
    // Data that could not be read says nothing about what should be pending.
    if (!onDevice || !data) return;
    const now = device.now();
    const plan = planNotifications(data, now);

    const outdated = outdatedIds(onDevice, plan, data, now);
    await Promise.all(outdated.map((id) => quietly(scheduler.cancel(id))));

    // The system may drop a trigger without permission, or move it with the zone.
    const conditions = `${device.locale().timeZone} ${notificationPermission}`;
    const before = setAs;
    overdue.takeTargets().forEach((id) => before.delete(id));
    setAs = new Map();
    const set = async ({ id, fireAt, title, body, actions }) => {
      const version = `${conditions} ${title}`;
      const isPending = onDevice.pending.includes(id) && !outdated.includes(id);
      if (before.get(id) !== version || !isPending) {
        await scheduler.schedule(id, fireAt, { title, body }, actions);
      }
      setAs.set(id, version);
    };
    await Promise.all(plan.map((notice) => quietly(set(notice), notice.id)));
  };

  const isAnswered = async () => {
    wentUnanswered = false;
    await matchPlan();
    return !wentUnanswered;
  };

  // One lost call is no news for the owner, if a second try gets through.
  const pass = async () => {
    const answered = (await isAnswered()) || (await isAnswered());
    state.setState({ schedulerSilent: !answered });
  };

  // A pass that has yet to start serves all who ask, so none pile up.
  const sync = () =>
    (waitingPass ??= inTurn(() => {
      waitingPass = undefined;
      return pass();
    }));

  return {
    sync,

    // Out of turn, so that it waits for no pass that hangs.
    cancelAll: () => quietly(scheduler.cancelAll()).then(sync),

    async askPermissionOnce() {
      if (state.getState().notificationPermission !== 'undetermined') return;
      // Out of turn: the system's dialog may stay open for long.
      await quietly(scheduler.requestPermission());
      await sync();
    },
  };
};

import { timerById } from '../config/timers';
import { readNotificationId } from '../rules/notificationIds';

/** `extend(id, timer)` is an action that never shortens. */
export const createNotificationTaps = (
  { sweep, notifications, state },
  extend,
) => {
  // The system can report one tap twice.
  const extendedFrom = new Set();

  const extendFromNotification = async (id) => {
    const { contactId } = readNotificationId(id);
    extendedFrom.add(id);
    const result = await extend(contactId, timerById('1w'));
    if (result.refused) extendedFrom.delete(id);
    return result;
  };

  return {
    extendFromNotification,

    /**
     * Acts without any screen. For the screens it adds to `taps` in the state at
     * once, with the promise of the action's `result`.
     */
    async openNotification({ id, action }) {
      if (action === 'extend' && extendedFrom.has(id)) return;
      const result = action === 'extend' ? extendFromNotification(id) : sweep();
      const tap = { ...readNotificationId(id), id, action, result };
      state.setState(({ taps }) => ({ taps: [...taps, tap] }));
      // Waiting keeps a headless Android task alive until the work is done.
      await result;
      await notifications.sync();
    },

    takeTaps() {
      const { taps } = state.getState();
      if (taps.length > 0) state.setState({ taps: [] });
      return taps;
    },
  };
};

import { timerById } from '../config/timers';
import { renewWithoutShortening } from '../rules/lifecycle';
import { readNotificationId } from '../rules/notificationIds';

export const createNotificationTaps = ({ change, state }) => {
  // The system can report one tap twice.
  const extendedFrom = new Set();

  const extendFromNotification = async (id) => {
    const { contactId } = readNotificationId(id);
    extendedFrom.add(id);
    const result = await change((data, moment) =>
      renewWithoutShortening(data, moment, contactId, timerById('1w')),
    );
    if (result.refused) extendedFrom.delete(id);
    return result;
  };

  return {
    extendFromNotification,

    /** Acts without any screen, then adds to `taps` in the state for them. */
    async openNotification({ id, action }) {
      if (action === 'extend' && extendedFrom.has(id)) return;
      const result = await (action === 'extend'
        ? extendFromNotification(id)
        : change((data) => data));
      const tap = { ...readNotificationId(id), id, action, result };
      state.setState(({ taps }) => ({ taps: [...taps, tap] }));
    },

    takeTaps() {
      const { taps } = state.getState();
      if (taps.length > 0) state.setState({ taps: [] });
      return taps;
    },
  };
};

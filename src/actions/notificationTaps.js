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

    /** Acts without any screen, then leaves `tap` in the state for them. */
    async openNotification({ id, action }) {
      if (action === 'extend' && extendedFrom.has(id)) return;
      const result = await (action === 'extend'
        ? extendFromNotification(id)
        : change((data) => data));
      state.setState({
        tap: { ...readNotificationId(id), id, action, result },
      });
    },

    takeTap() {
      const { tap } = state.getState();
      state.setState({ tap: undefined });
      return tap;
    },
  };
};

import { changeSettings } from '../rules/lifecycle';

export const createSettingsActions = ({ change, clear, notifications }) => ({
  setRemindersEnabled: (remindersEnabled) =>
    change((data) => changeSettings(data, { remindersEnabled })),

  acknowledgeDamage: () =>
    change((data) => {
      const { unseenDamage, ...settings } = data.settings;
      return { ...data, settings };
    }),

  async deleteAllData() {
    const result = await clear();
    // A sync cancels only what the Scheduler lists, and listing can fail.
    if (!result.refused) notifications.cancelAll();
    return result;
  },
});

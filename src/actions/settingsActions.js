import { changeSettings } from '../rules/lifecycle';

export const createSettingsActions = ({
  change,
  clear,
  state,
  notifications,
}) => ({
  setRemindersEnabled: (remindersEnabled) =>
    change((data) => changeSettings(data, { remindersEnabled })),

  acknowledgeDamage: () =>
    change((data) => {
      const { unseenDamage, ...settings } = data.settings;
      return { ...data, settings };
    }),

  async deleteAllData() {
    const before = state.getState().data?.settings;
    const result = await clear();
    if (result.refused) return result;
    notifications.cancelAll();
    // A paid subscription is not the owner's data, and must work offline too.
    if (before?.premiumActive) {
      const { premiumActive, premiumCheckedAt } = before;
      await change((data) =>
        changeSettings(data, { premiumActive, premiumCheckedAt }),
      );
    }
    return result;
  },
});

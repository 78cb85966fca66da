import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createStore as createState } from 'zustand/vanilla';
import { createStore } from '../db/store';
import { createWriteQueue } from '../db/writeQueue';
import { contactById } from '../rules/lists';
import { withDeadlines } from '../services/deadlines';
import { createContactActions } from './contactActions';
import { createNotificationSync } from './notificationSync';
import { createNotificationTaps } from './notificationTaps';
import { createPhoneActions } from './phoneActions';
import { createPremiumActions } from './premiumActions';
import { createSettingsActions } from './settingsActions';

/**
 * The whole app but its screens: `state`, and everything that the owner and the
 * clock can do. An action resolves to an object, with `refused` if it failed.
 */
export const createApp = (givenServices) => {
  const services = withDeadlines(givenServices);
  const { storage, scheduler, billing, device } = services;
  const state = createState(() => ({
    data: undefined,
    openFailure: undefined,
    now: device.now(),
    locale: device.locale(),
    notificationPermission: 'undetermined',
    schedulerSilent: false,
    billingUnreachable: false,
    purchaseUnrecorded: false,
    taps: [],
  }));
  const queue = createWriteQueue({
    store: createStore(storage, () => sweep()),
    now: device.now,
    publish: state.setState,
  });
  const notifications = createNotificationSync({ ...services, state });

  let latestSync;
  const thenSync = async (writing) => {
    const result = await writing;
    // Not awaited: a slow Scheduler must not hold up a saved contact.
    latestSync = notifications.sync();
    return result;
  };
  const change = (rule, failure) => thenSync(queue.change(rule, failure));
  const clear = () => thenSync(queue.clear());

  const findContact = (id) =>
    contactById(state.getState().data?.contacts ?? [], id);

  const parts = {
    ...services,
    state,
    findContact,
    change,
    clear,
    notifications,
  };
  const premium = createPremiumActions(parts);
  const taps = createNotificationTaps(parts);

  /** Archives what is due, and resolves once the notifications match. */
  const sweep = async () => {
    await change((data) => data);
    await latestSync;
  };

  // Awaiting the sync keeps a headless Android task alive until it is done.
  scheduler.onTap((tap) => taps.openNotification(tap).then(() => latestSync));
  scheduler.runPeriodically(sweep);
  billing.onChange(premium.checkPremium);

  return {
    state,
    device,
    privacyUrl: services.privacyUrl,
    findContact,
    sweep,
    /** For launch and each return to the foreground. */
    wake() {
      const locale = device.locale();
      if (!isEqual(locale, state.getState().locale)) state.setState({ locale });
      return Promise.all([sweep(), premium.checkPremium()]);
    },
    ...createContactActions(parts),
    ...createPhoneActions(parts),
    ...createSettingsActions(parts),
    ...premium,
    ...taps,
  };
};

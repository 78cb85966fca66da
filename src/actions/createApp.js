import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createStore as createState } from 'zustand/vanilla';
import { BACKGROUND_PATIENCE_MS, PROMPT_MS, SLOW_MS } from '../config/waits';
import { createWriteQueue } from '../db/writeQueue';
import { logError } from '../log';
import { contactById, inSameOrder } from '../rules/lists';
import { endsWithin } from '../services/deadlines';
import { createContactActions } from './contactActions';
import { createNotificationSync } from './notificationSync';
import { createNotificationTaps } from './notificationTaps';
import { createPhoneActions } from './phoneActions';
import { createPremiumActions } from './premiumActions';
import { createSettingsActions } from './settingsActions';
import { createSlowWatch } from './slowCalls';

/** For work that the system waits for, and penalises if it never ends. */
const inBackground = (work) =>
  endsWithin(work.catch(logError), BACKGROUND_PATIENCE_MS);

/**
 * The whole app but its screens: `state`, and everything that the owner and the
 * clock can do. An action resolves to an object, with `refused` if it failed.
 */
export const createApp = (services) => {
  const { storage, scheduler, billing, device } = services;
  const state = createState(() => ({
    data: undefined,
    openFailure: undefined,
    now: device.now(),
    locale: device.locale(),
    // How often the active contacts have changed places by themselves.
    reorders: 0,
    slowCalls: [],
    notificationPermission: 'undetermined',
    schedulerFailing: false,
    billingUnreachable: false,
    purchaseUnrecorded: false,
    paymentPending: false,
    // How many purchases and restores have yet to answer.
    billingDialogs: 0,
    taps: [],
  }));

  const onData = (data, tappedAt) => {
    const { data: before = data, reorders } = state.getState();
    const now = device.now();
    // The owner expects the list to move right after a tap, and at no other time.
    const isExpected =
      now - tappedAt < PROMPT_MS || inSameOrder(before.contacts, data.contacts);
    state.setState({
      data,
      now,
      openFailure: undefined,
      reorders: isExpected ? reorders : reorders + 1,
    });
  };
  const queue = createWriteQueue({
    storage,
    now: device.now,
    onData,
    onUnopened: (openFailure) => state.setState({ openFailure }),
  });
  const notifications = createNotificationSync({ ...services, state });
  const watch = createSlowWatch(state);

  const thenSync = async (writing) => {
    const result = await watch('storage', writing);
    // Not awaited: a slow Scheduler must not hold up a saved contact.
    notifications.sync();
    return result;
  };

  /** Archives what is due. Resolves once that is stored and notifications match. */
  const sweep = () =>
    Promise.all([
      watch(
        'storage',
        queue.change((data) => data),
      ),
      queue.open().then(notifications.sync),
    ]);

  const findContact = (id) =>
    contactById(state.getState().data?.contacts ?? [], id);

  const parts = {
    ...services,
    state,
    findContact,
    change: (rule, failure) => thenSync(queue.change(rule, failure)),
    clear: () => thenSync(queue.clear()),
    sweep,
    watch,
    notifications,
  };
  const premium = createPremiumActions(parts);
  const { extend, ...contactActions } = createContactActions(parts);
  const { openNotification, ...taps } = createNotificationTaps(parts, extend);

  scheduler.onTap((tap) => inBackground(openNotification(tap)));
  scheduler.runPeriodically(() => inBackground(sweep()));
  billing.onChange(premium.checkPremium);

  return {
    state,
    device,
    privacyUrl: services.privacyUrl,
    findContact,
    sweep,
    /** Starts another read, and waits until one answers or this one is slow too. */
    readAgain: () =>
      endsWithin(Promise.all([queue.readAgain(), sweep()]), SLOW_MS),
    /** For launch and each return to the foreground. */
    wake() {
      const locale = device.locale();
      if (!isEqual(locale, state.getState().locale)) state.setState({ locale });
      return Promise.all([sweep(), premium.checkPremium()]);
    },
    ...contactActions,
    ...createPhoneActions(parts),
    ...createSettingsActions(parts),
    ...premium,
    ...taps,
  };
};

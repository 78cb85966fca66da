const ON_THE_PHONE = 5000;
const OVER_THE_NETWORK = 15_000;

/**
 * How many milliseconds each service's calls may take. A call that waits for
 * the owner has no deadline: the permission dialogs, the purchase sheet, the
 * sign-in of a restore, and iOS's "Call?" prompt.
 */
export const DEADLINES = {
  storage: {
    getAllKeys: ON_THE_PHONE,
    // These two can carry all the data at once.
    getMany: 2 * ON_THE_PHONE,
    setMany: 2 * ON_THE_PHONE,
    removeMany: ON_THE_PHONE,
  },
  scheduler: {
    schedule: ON_THE_PHONE,
    list: ON_THE_PHONE,
    cancel: ON_THE_PHONE,
    cancelAll: ON_THE_PHONE,
    permissionStatus: ON_THE_PHONE,
  },
  deviceContacts: { create: ON_THE_PHONE },
  dialer: { canCall: ON_THE_PHONE, sms: ON_THE_PHONE },
  billing: { getStatus: OVER_THE_NETWORK, getOffer: OVER_THE_NETWORK },
};

/** How long a call or message waits for its log entry before it goes ahead. */
export const LOG_PATIENCE_MS = 1000;

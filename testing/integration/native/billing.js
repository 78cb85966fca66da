// StoreBilling, the module in billing/, with Google Play or StoreKit behind it.
const failure = (code) => Object.assign(new Error(code), { code });

export const createBilling = (system, productId) => {
  /** `answer` is what the buyer does in the sheet: 'pays', 'cancels' or 'defers'. */
  const self = { answer: 'pays', reachable: true, purchase: undefined };
  // StoreKit knows of a purchase from another phone only after a sync.
  let unsynced = false;

  const buy = (state) => {
    self.purchase = { state, token: 'token', acknowledged: false };
  };
  const online = (id) => {
    if (!self.reachable) throw failure('unreachable');
    if (id !== productId) throw failure('store');
  };
  // Play lists a purchase that is still to be paid, and StoreKit does not.
  const isListed = ({ state }) =>
    system.isAndroid || (state === 'purchased' && !unsynced);

  const StoreBilling = {
    addListener() {},
    removeListeners() {},
    async product(id) {
      online(id);
      return { title: 'Premium', price: '$1.99', period: 'P1M' };
    },
    async purchases(id) {
      // StoreKit answers from the phone.
      if (system.isAndroid) online(id);
      return self.purchase && id === productId && isListed(self.purchase)
        ? [{ ...self.purchase }]
        : [];
    },
    async purchase(id) {
      online(id);
      // The store's sheet takes the foreground, and gives it back.
      system.setAppState(system.isAndroid ? 'background' : 'inactive');
      if (self.answer === 'pays') buy('purchased');
      if (self.answer === 'defers') buy('pending');
      system.setAppState('active');
      if (self.answer === 'cancels') return 'cancelled';
      return self.answer === 'defers' && !system.isAndroid ? 'pending' : 'done';
    },
    async acknowledge(token) {
      const { purchase } = self;
      if (token !== purchase.token || purchase.state !== 'purchased') {
        throw failure('store');
      }
      purchase.acknowledged = true;
      return 'done';
    },
    async sync() {
      if (!system.isAndroid) online(productId);
      unsynced = false;
      return 'done';
    },
  };

  return Object.assign(self, {
    completePending: () =>
      system.step(() => {
        self.purchase.state = 'purchased';
        system.emit('purchasesChanged');
      }),
    buyOnAnotherPhone() {
      self.purchase = {
        state: 'purchased',
        token: 'token',
        acknowledged: true,
      };
      unsynced = true;
    },
    // react-native.config.js links it only when there is something to sell.
    modules: () => (productId ? { StoreBilling } : {}),
  });
};

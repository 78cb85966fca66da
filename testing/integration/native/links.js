// What React Native's Linking calls: IntentModule.kt and RCTLinkingManager.mm.
export const createLinks = ({ isAndroid, setAppState }) => {
  /** `opened` holds each URL, and 'settings' for the app's system settings. */
  const self = { schemes: ['tel', 'sms', 'https'], opened: [] };
  const canOpen = (url) => self.schemes.includes(url.split(':')[0]);

  const linking = {
    addListener() {},
    removeListeners() {},
    getInitialURL: async () => null,
    canOpenURL: async (url) => canOpen(url),
    async openURL(url) {
      if (!canOpen(url)) throw new Error(`Unable to open URL: ${url}`);
      self.opened.push(url);
      setAppState('background');
      return true;
    },
    openSettings: async () => void self.opened.push('settings'),
  };

  return Object.assign(self, {
    modules: () => ({
      [isAndroid ? 'IntentAndroid' : 'LinkingManager']: linking,
    }),
  });
};

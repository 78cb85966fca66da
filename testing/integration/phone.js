// The real index.js, adapters and libraries, on a phone whose native modules are
// fakes written from their source. The Jest project decides Android or iOS.
import { jestDriver } from '../jestDriver';
import { withShortcuts } from '../journeys/shortcuts';
import { createAddressBook } from './native/addressBook';
import { createBackgroundFetch } from './native/backgroundFetch';
import { createBilling } from './native/billing';
import { createLinks } from './native/links';
import { createNotifications } from './native/notifications';
import { createStorage } from './native/storage';
import { createSystem } from './native/system';

export const START = Date.UTC(2027, 0, 6, 15, 30);

const NOT_ON_SALE = { productId: '', termsUrl: '', privacyUrl: '' };

export const user = withShortcuts(jestDriver);

let installed;
beforeEach(() => jest.useFakeTimers({ now: START }));
afterEach(() => installed?.endProcess());

/** A phone with the app freshly installed and open. */
export const installApp = async (publisher = NOT_ON_SALE) => {
  const system = createSystem({
    prepare() {
      jest.doMock('../../publisher.json', () => publisher);
      return Object.assign(
        {},
        ...Object.values(parts).map((part) => part.modules()),
      );
    },
    onProcessEnd: () => parts.notifications.onProcessEnd(),
  });

  const stored = (key) =>
    JSON.parse(parts.storage.databases['temp-contacts']?.get(key) ?? 'null');

  const parts = {
    storage: createStorage(),
    notifications: createNotifications(system),
    backgroundFetch: createBackgroundFetch(system, () => ({
      contacts: stored('contacts'),
      tray: parts.notifications.tray(),
    })),
    addressBook: createAddressBook(system),
    links: createLinks(system),
    billing: createBilling(system, publisher.productId),
  };

  installed = system;
  await system.open();

  return {
    ...system,
    ...parts,
    stored,
    pressBack: () => system.step(() => system.emit('hardwareBackPress')),
    /** The clock moves on and what is due arrives. No timer of the app's runs. */
    wait(ms) {
      jest.setSystemTime(Date.now() + ms);
      parts.notifications.deliverDue();
    },
  };
};

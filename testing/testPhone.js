import { createStore as createState } from 'zustand/vanilla';
import { launchSimulatedPhone } from '../preview/simulatedPhone';
import { createMemoryStorage } from '../src/services/standIns/storage';
import { newWorld } from '../src/services/standIns/world';

/** A simulated phone in memory. Each `launch` is a fresh start of the app. */
export const createTestPhone = ({ now = () => Date.now(), values } = {}) => {
  const world = createState(newWorld);
  const storage = createMemoryStorage(values);
  const device = {
    now,
    locale() {
      const { region = 'US', timeZone, uses24HourClock } = world.getState();
      return { region, timeZone, uses24HourClock };
    },
    openSettings: () => world.setState({ settingsOpened: true }),
  };
  return {
    world,
    storage,
    launch: (adapt) => launchSimulatedPhone({ world, storage, device, adapt }),
  };
};

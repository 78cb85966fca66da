import { createStore as createState } from 'zustand/vanilla';
import { launchSimulatedPhone } from '../preview/simulatedPhone';
import { timerById } from '../src/config/timers';
import { newWorld } from '../src/services/standIns/world';
import { createMemoryStorage } from './memoryStorage';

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

export const START = Date.UTC(2027, 0, 6);

export const entry = (timer) => ({
  name: 'Host',
  phone: '5550100',
  labelId: null,
  timer: timerById(timer),
});

/** A launched app whose clock stands at START, with one contact. */
export const withHost = async (timer, adapt) => {
  const testPhone = createTestPhone({ now: () => START });
  const run = testPhone.launch(adapt);
  const { contact } = await run.app.addContact(entry(timer));
  await run.app.sweep();
  return { ...testPhone, ...run, contactId: contact.id };
};

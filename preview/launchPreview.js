import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import { createStore as createState } from 'zustand';
import { persist } from 'zustand/middleware';
import { App } from '../src/App';
import { showToast } from '../src/providers/toasts';
import { newWorld } from '../src/services/standIns/world';
import { Panel } from './Panel';
import { launchSimulatedPhone } from './simulatedPhone';

// The sheet's input calls this on blur; react-native-web has the older name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

const region = new Intl.Locale(navigator.language).maximize().region;

const device = {
  now: () => Date.now(),
  locale() {
    const { timeZone, hour12 } = new Intl.DateTimeFormat(undefined, {
      hour: 'numeric',
    }).resolvedOptions();
    return { region, timeZone, uses24HourClock: !hour12 };
  },
  openSettings: () => showToast('A phone opens its system settings here'),
  openLink: (url) => showToast(`A phone opens ${url} here`),
};

/** Reads what the browser has kept, shows the app, and returns its `phone`. */
export const launchPreview = (root) => {
  const world = createState(persist(newWorld, { name: 'simulated-phone' }));
  const { app, phone, scheduler } = launchSimulatedPhone({
    world,
    storage: createAsyncStorage('temp-contacts'),
    device,
  });

  // The system delivers on time, whether or not the clock is skipped.
  scheduler.deliverDue();
  setInterval(scheduler.deliverDue, 1000);

  root.render(<App app={app} />);
  createRoot(document.getElementById('panel')).render(
    <Panel app={app} phone={phone} world={world} />,
  );
  return phone;
};

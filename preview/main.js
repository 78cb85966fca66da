import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { App } from '../src/App';
import { showToast } from '../src/components/Notices/Toast';
import { newWorld } from '../src/services/standIns/world';
import { Panel } from './Panel';
import { launchSimulatedPhone } from './simulatedPhone';

// The sheet's input calls this on blur; react-native-web has the older name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

const region = new Intl.Locale(navigator.language).maximize().region;
const world = createStore(persist(newWorld, { name: 'simulated-phone' }));

const { app, phone, scheduler } = launchSimulatedPhone({
  world,
  storage: createAsyncStorage('temp-contacts'),
  device: {
    now: () => Date.now(),
    region: () => region,
    timeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    openSettings: () => showToast('A phone opens its system settings here'),
    openLink: (url) => showToast(`A phone opens ${url} here`),
  },
});
window.phone = phone;

// The system delivers on time, whether or not the clock is skipped.
scheduler.deliverDue();
setInterval(scheduler.deliverDue, 1000);

createRoot(document.getElementById('app')).render(<App app={app} />);
createRoot(document.getElementById('panel')).render(
  <Panel app={app} phone={phone} world={world} />,
);

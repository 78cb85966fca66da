// Hermes has no `crypto`, which nanoid needs.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules } from 'react-native';
import { name } from './app.json';
import publisher from './publisher.json';
import { createApp } from './src/actions/createApp';
import { App } from './src/App';
import { createBilling } from './src/services/billing';
import { device } from './src/services/device';
import { deviceContacts } from './src/services/deviceContacts';
import { dialer } from './src/services/dialer';
import { createScheduler } from './src/services/scheduler';

// Made outside React: this registers the notification handlers and the
// background task, which also run when no screen does.
const app = createApp({
  storage: createAsyncStorage('temp-contacts'),
  scheduler: createScheduler(),
  billing: createBilling(NativeModules.StoreBilling, publisher),
  deviceContacts,
  dialer,
  device,
  privacyUrl: publisher.privacyUrl,
});

const Root = () => <App app={app} />;

AppRegistry.registerComponent(name, () => Root);

// The app's process and the system around it. Each start loads index.js and every
// library afresh, so only what the native fakes hold survives it.
import { randomBytes } from 'node:crypto';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { name as appName } from '../../../app.json';
import { step } from '../../jestDriver';
import { installPausableTimers } from './timers';

// The preset mocks these, though they are React Native's own JavaScript.
jest.unmock('react-native/Libraries/AppState/AppState');
jest.unmock('react-native/Libraries/Linking/Linking');

// The renderer outlives the process, and has to share its React with the app.
const sharedReact = require('react');
jest.doMock('react', () => sharedReact);

const listens = { addListener() {}, removeListeners() {} };

/** `prepare` returns the libraries' native modules, at each start. */
export const createSystem = ({ prepare, onProcessEnd }) => {
  const isAndroid = Platform.OS === 'android';
  const settings = { uses24HourClock: false };
  let appState = 'background';
  let running;
  let headlessTasks = 0;
  const timers = installPausableTimers(
    () => isAndroid && appState === 'background' && headlessTasks === 0,
  );

  const emit = (...event) => running.DeviceEventEmitter.emit(...event);

  const setAppState = (next) => {
    appState = next;
    emit('appStateDidChange', { app_state: next });
    if (next === 'active') timers.resume();
  };

  const coreModules = {
    AppState: {
      ...listens,
      getConstants: () => ({ initialAppState: appState }),
      getCurrentAppState: (answer) => answer({ app_state: appState }),
    },
    DeviceEventManager: {
      invokeDefaultBackPressHandler: () => setAppState('background'),
    },
    HeadlessJsTaskSupport: { notifyTaskFinished: () => (headlessTasks -= 1) },
    RNGetRandomValues: {
      getRandomBase64: (length) => randomBytes(length).toString('base64'),
    },
    RNLocalize: {
      getCountry: () => 'US',
      getTimeZone: () => 'UTC',
      uses24HourClock: () => settings.uses24HourClock,
    },
  };

  const start = () => {
    jest.resetModules();
    // Hermes has no crypto. Without the hook, its polyfill suspects a debugger.
    delete global.crypto;
    global.nativeCallSyncHook = () => {};
    const { NativeModules } = require('react-native');
    Object.assign(NativeModules, coreModules, prepare());
    const { AppRegistry, DeviceEventEmitter } = require('react-native');
    const register = jest.spyOn(AppRegistry, 'registerComponent');
    require('../../../index');
    const [, provideRoot] = register.mock.calls.find(
      ([name]) => name === appName,
    );
    running = { AppRegistry, DeviceEventEmitter, Root: provideRoot() };
  };

  const mount = async () => {
    if (running.view) return;
    running.view = render(<running.Root />);
    await step(() => {});
  };

  /** Starts the process with nothing on screen. AppDelegate mounts the app even so. */
  const wake = async () => {
    if (!running) start();
    if (!isAndroid) await mount();
  };

  const open = async () => {
    await wake();
    if (appState !== 'active') await step(() => setAppState('active'));
    await mount();
  };

  const stop = async () => {
    await step(() => running?.view?.unmount());
    jest.clearAllTimers();
    timers.clearAll();
    headlessTasks = 0;
    running = undefined;
  };

  const endProcess = async () => {
    await stop();
    appState = 'background';
    onProcessEnd();
  };

  return {
    isAndroid,
    settings,
    step,
    emit,
    setAppState,
    wake,
    isRunning: () => Boolean(running),
    isActive: () => appState === 'active',
    runHeadless(key, data) {
      headlessTasks += 1;
      running.AppRegistry.startHeadlessTask(1, key, data);
    },

    open,
    leave: () => step(() => setAppState('background')),
    endProcess,

    async restart() {
      await endProcess();
      await open();
    },

    /** Starts JavaScript again, within the same process. */
    async reload() {
      await stop();
      await open();
    },
  };
};

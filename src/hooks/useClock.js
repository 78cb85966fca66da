import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useApp } from '../providers/AppProvider';
import { tellingErrors } from '../providers/toasts';
import { expiryOf } from '../rules/expiry';
import { activeContacts } from '../rules/lists';

const MINUTE = 60_000;

const nextTick = ({ data, now }) => {
  const [soonest] = activeContacts(data.contacts);
  return Math.min(now + MINUTE, soonest ? expiryOf(soonest) : Infinity);
};

/** Sweeps at launch, on foreground, each minute, and as a timer ends. */
export const useClock = () => {
  const app = useApp();

  useEffect(() => {
    const wake = tellingErrors(app.wake);
    wake();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') wake();
    });
    return () => subscription.remove();
  }, [app]);

  useEffect(() => {
    const sweep = tellingErrors(app.sweep);
    let timer;
    const restart = (state) => {
      clearTimeout(timer);
      if (!state.data) return;
      // The clock may have gone back since the last tick.
      const wait = Math.min(MINUTE, nextTick(state) - app.device.now());
      timer = setTimeout(sweep, wait);
    };
    restart(app.state.getState());
    const unsubscribe = app.state.subscribe(restart);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [app]);
};

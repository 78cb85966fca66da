import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useApp } from '../providers/AppProvider';
import { tellingErrors } from '../providers/toasts';
import { expiryOf } from '../rules/expiry';
import { activeContacts } from '../rules/lists';

const MINUTE = 60_000;

const untilNextTick = ({ data, now }) => {
  const [soonest] = activeContacts(data.contacts);
  return soonest ? Math.min(MINUTE, expiryOf(soonest) - now) : MINUTE;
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
      if (state.data) timer = setTimeout(sweep, untilNextTick(state));
    };
    restart(app.state.getState());
    const unsubscribe = app.state.subscribe(restart);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [app]);
};

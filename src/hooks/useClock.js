import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useApp } from '../providers/AppProvider';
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
    app.wake();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') app.wake();
    });
    return () => subscription.remove();
  }, [app]);

  useEffect(() => {
    let timer;
    const restart = (state) => {
      clearTimeout(timer);
      if (state.data) timer = setTimeout(app.sweep, untilNextTick(state));
    };
    restart(app.state.getState());
    const unsubscribe = app.state.subscribe(restart);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [app]);
};

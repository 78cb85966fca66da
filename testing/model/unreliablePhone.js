import { mapValues } from 'es-toolkit';
import { createTestPhone } from '../testPhone';

const SCHEDULER_CALLS = [
  'schedule',
  'cancel',
  'cancelAll',
  'list',
  'permissionStatus',
  'requestPermission',
];

/** A test phone whose Scheduler can fail, and whose app can die in mid-call. */
export const createUnreliablePhone = (now) => {
  const testPhone = createTestPhone({ now });
  testPhone.world.setState({ scheduler: true });

  const launch = () => {
    let life = Infinity;
    const orDie = () => ((life -= 1) < 0 ? new Promise(() => {}) : undefined);
    const mortal =
      (call) =>
      async (...args) => {
        await orDie();
        const reply = await call(...args);
        await orDie();
        return reply;
      };
    const failing =
      (call) =>
      (...args) => {
        if (!testPhone.world.getState().scheduler)
          throw new Error('Scheduler failed');
        return call(...args);
      };
    const run = testPhone.launch(({ storage, scheduler }) => ({
      storage: mapValues(storage, mortal),
      scheduler: mapValues(scheduler, (call, name) =>
        SCHEDULER_CALLS.includes(name) ? mortal(failing(call)) : call,
      ),
    }));
    return { ...run, dieAfter: (calls) => (life = calls) };
  };

  return { world: testPhone.world, launch };
};

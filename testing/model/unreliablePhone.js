import { aroundTimedCalls } from '../../src/services/deadlines';
import { createTestPhone } from '../testPhone';

const never = () => new Promise(() => {});

/**
 * A test phone whose Scheduler can fail, whose calls can hang and land late,
 * and whose app can die in mid-call.
 */
export const createUnreliablePhone = (now) => {
  const { world, storage, launch } = createTestPhone({ now });
  world.setState({ scheduler: true });
  // `acknowledged`: the app has heard that its last write worked. `tidy`: and
  // no overdue write has landed since.
  const writes = { acknowledged: true, tidy: true };

  const launchUnreliably = () => {
    let life = Infinity;
    let hang;
    const held = [];

    const orDie = () => ((life -= 1) < 0 ? never() : undefined);

    const hangsNow = (service) =>
      hang?.service === service &&
      (hang.after -= 1) < 0 &&
      (hang.count -= 1) >= 0;

    const hold = (service, call) => {
      const early = hang.landsFirst && call();
      Promise.allSettled([early]);
      return new Promise((resolve) => {
        held.push({
          service,
          land(answers) {
            if (service === 'storage') writes.tidy = false;
            const answer = early || call();
            Promise.allSettled([answer]);
            if (answers) resolve(answer);
          },
        });
      });
    };

    const unreliably = async (call, service, name) => {
      const make = async () => {
        if (service === 'scheduler' && !world.getState().scheduler) {
          throw new Error('Scheduler failed');
        }
        return call();
      };
      const noteWrite = (done) =>
        name === 'setMany' &&
        Object.assign(writes, { acknowledged: done, tidy: done });
      await orDie();
      noteWrite(false);
      if (hangsNow(service)) return hold(service, make);
      const reply = await make();
      await orDie();
      noteWrite(true);
      return reply;
    };

    const run = launch((services) => aroundTimedCalls(services, unreliably));
    return {
      ...run,
      held,
      dieAfter: (calls) => (life = calls),
      /** Once `after` calls to `service` have passed, `count` are `held`. */
      hang: (plan) => (hang = { ...plan }),
    };
  };

  return { world, storage, writes, launch: launchUnreliably };
};

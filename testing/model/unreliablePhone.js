import { aroundCalls } from '../../src/services/standIns/hangs';
import { createTestPhone } from '../testPhone';

const never = () => new Promise(() => {});

/**
 * A test phone whose Scheduler can fail, whose calls can hang and land late,
 * and whose app can die in mid-call.
 */
export const createUnreliablePhone = (now) => {
  const { world, storage, launch } = createTestPhone({ now });
  world.setState({ scheduler: true });

  const launchUnreliably = () => {
    let life = Infinity;
    let hang;
    const held = [];
    const unanswered = new Set();

    const orDie = () => ((life -= 1) < 0 ? never() : undefined);

    const hangsNow = (service) =>
      hang?.service === service &&
      (hang.after -= 1) < 0 &&
      (hang.count -= 1) >= 0;

    const hold = (service, call) => {
      const early = hang.landsFirst && call();
      Promise.allSettled([early]);
      return new Promise((resolve) => {
        const entry = {
          service,
          land(answers) {
            const answer = early || call();
            Promise.allSettled([answer]);
            if (!answers) return;
            unanswered.delete(entry);
            resolve(answer);
          },
        };
        held.push(entry);
        unanswered.add(entry);
      });
    };

    const unreliably = async (call, service) => {
      const make = async () => {
        if (service === 'scheduler' && !world.getState().scheduler) {
          throw new Error('Scheduler failed');
        }
        return call();
      };
      await orDie();
      if (hangsNow(service)) return hold(service, make);
      const reply = await make();
      await orDie();
      return reply;
    };

    const run = launch((services) => aroundCalls(services, unreliably));
    return {
      ...run,
      held,
      waitsForStorage: () =>
        [...unanswered].some(({ service }) => service === 'storage'),
      dieAfter: (calls) => (life = calls),
      /** Once `after` calls to `service` have passed, `count` are `held`. */
      hang: (plan) => (hang = { ...plan }),
    };
  };

  return { world, storage, launch: launchUnreliably };
};

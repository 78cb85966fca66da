import { mapValues } from 'es-toolkit/object/mapValues';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { DEADLINES } from '../config/deadlines';
import { Overdue } from '../rules/Overdue';

/** Resolves to whether `promise` ended, well or badly, within `ms`. */
export const endsWithin = (promise, ms) =>
  withTimeout(() => Promise.allSettled([promise]), ms).then(
    () => true,
    () => false,
  );

/** Each call in DEADLINES then goes through `around(call, service, name)`. */
export const aroundTimedCalls = (services, around) => ({
  ...services,
  ...mapValues(DEADLINES, (calls, service) =>
    Object.assign(
      Object.create(services[service]),
      mapValues(
        calls,
        (_, name) =>
          (...args) =>
            around(() => services[service][name](...args), service, name),
      ),
    ),
  ),
});

/**
 * The services, whose calls throw Overdue once their time is up. Timers stop in
 * the background, so a deadline can pass late, or on the return just before a
 * good answer: callers treat no Overdue as final.
 */
export const withDeadlines = (services) =>
  aroundTimedCalls(services, async (call, service, name) => {
    const answer = call();
    if (await endsWithin(answer, DEADLINES[service][name])) return answer;
    throw new Overdue(answer);
  });

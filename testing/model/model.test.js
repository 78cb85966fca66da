// Random sequences of everything that can happen, against a model of what the
// app has confirmed. STEPS sets how many steps in all, and SEED the seed.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import { TIMERS } from '../../src/config/timers';
import { settle } from '../settle';
import { checkPending, checkTimelines, summarize } from './invariants';
import { OWNER_STEPS } from './ownerSteps';
import { scenario, STEPS_PER_RUN } from './steps';
import { createUnreliablePhone } from './unreliablePhone';

// Ten days before the clocks change in New York.
const START = Date.UTC(2027, 2, 4, 7, 30);
const activeIds = ({ contacts }) =>
  contacts.filter(({ status }) => status === 'active').map(({ id }) => id);

const play = async ({ guests, steps }, seen) => {
  setTimeZone('UTC');
  let serial = 0;
  const { world, launch } = createUnreliablePhone(() => START + serial);
  const now = () => START + serial + world.getState().clockOffset;
  const everScheduled = new Set();
  let run = launch();
  let model = {};
  let stored = await run.phone.stored();

  const restart = () => {
    run.dieAfter(0);
    run = launch();
    return run.app.wake();
  };

  const prepare = (step) => {
    const contacts = (run.app.state.getState().data ?? stored).contacts;
    const contact = contacts[step.pick % contacts.length];
    const notification = [...everScheduled][step.pick % everScheduled.size];
    const target = step.type === 'tap' ? notification : contact;
    if ('pick' in step && !target)
      return { act: async () => false, apply: (same) => same };
    const scene = {
      app: run.app,
      run,
      now: now(),
      serial,
      contacts,
      contact,
      notification,
    };
    return OWNER_STEPS[step.type](scene, step);
  };

  const own = async (step) => {
    const { act, apply } = prepare(step);
    const done = await act();
    if (done) model = apply(model);
    seen.add(`${step.type} ${done ? 'done' : 'refused'}`);
  };

  const WORLD_STEPS = {
    race: ({ inner, backgroundFirst }) => {
      const both = [() => own(inner), run.scheduler.runBackgroundTask];
      return Promise.all(
        (backgroundFirst ? both.reverse() : both).map((start) => start()),
      );
    },
    async crash({ inner, after }) {
      const { act, apply } = prepare(inner);
      run.dieAfter(after);
      const done = await Promise.race([act(), settle()]);
      // Cut off before it answered, the change is there whole or not at all.
      const landed =
        done ?? summarize(await run.phone.stored()) !== JSON.stringify(model);
      if (landed) model = apply(model);
      if (done === undefined)
        seen.add(landed ? 'crash after write' : 'crash before write');
      await restart();
    },
    jump({ ms, deliver, wake }) {
      world.setState(({ clockOffset }) => ({ clockOffset: clockOffset + ms }));
      if (deliver) run.scheduler.deliverDue();
      return wake && run.app.wake();
    },
    flip: ({ name, on }) => world.setState({ [name]: on }),
    restart,
    zone({ zone }) {
      setTimeZone(zone);
      world.setState({ timeZone: zone });
      return run.app.wake();
    },
    premium: ({ paid }) =>
      paid
        ? run.app.buyPremium()
        : (world.setState({ subscribed: false }), run.app.wake()),
  };

  await WORLD_STEPS.premium({ paid: guests > 25 });
  for (; serial < guests; serial += 1)
    await own({ type: 'add', timer: TIMERS[2 + (serial % 2)] });
  await settle();
  stored = await run.phone.stored();

  for (const step of steps) {
    serial += 1;
    const before = stored;
    await (WORLD_STEPS[step.type] ?? own)(step);
    await settle();

    const { data, now: sweptAt } = run.app.state.getState();
    stored = await run.phone.stored();
    for (const copy of data ? [stored, data] : [stored]) {
      assert.equal(
        summarize(copy),
        JSON.stringify(model),
        'differs from what was confirmed',
      );
      checkTimelines(copy);
    }

    const wasActive = new Set(activeIds(before));
    const active = activeIds(stored);
    if (
      !before.settings.premiumActive &&
      active.some((id) => !wasActive.has(id))
    ) {
      assert.ok(active.length <= 25, 'a free add or restore passed the cap');
      if (active.length === 25) seen.add('cap reached');
    }

    const pending = run.phone.pending();
    const passRan = data && sweptAt === now();
    if (passRan && world.getState().scheduler)
      checkPending(data, pending, now());
    for (const { id, kind } of pending) {
      everScheduled.add(id);
      seen.add(kind);
    }
  }
};

test('nothing confirmed is lost, and notifications match the plan', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(scenario, (drawn) => play(drawn, seen)),
    {
      numRuns: Number(process.env.STEPS ?? 5000) / STEPS_PER_RUN,
      endOnFailure: true,
    },
  );
  // The run means something only if it reached the hard places.
  expect([...seen]).toEqual(
    expect.arrayContaining([
      ...Object.keys(OWNER_STEPS).flatMap((type) => [
        `${type} done`,
        `${type} refused`,
      ]),
      'crash before write',
      'crash after write',
      'cap reached',
      'refill',
    ]),
  );
}, 7_200_000);

// What happens to the app, as against what its owner does. Each takes the game
// of game.js and the step, and resolves to true if notifications must now match.
import assert from 'node:assert/strict';
import { createStore } from '../../src/db/store';
import { passTime, settle } from '../settle';
import { HARMS } from './harms';
import { OWNER_STEPS } from './ownerSteps';

export const WORLD_STEPS = {
  async race(game, { inner, backgroundFirst }) {
    const both = [() => game.own(inner), game.run.scheduler.runBackgroundTask];
    await Promise.all(
      (backgroundFirst ? both.reverse() : both).map((start) => start()),
    );
  },

  async crash(game, { inner, after }) {
    const { act, apply } = game.prepare(inner);
    game.run.dieAfter(after);
    const done = await Promise.race([act(), settle()]);
    const changed = apply(game.model);
    if (done) game.model = changed;
    // Cut off before it answered, the change is there whole or not at all.
    if (done === undefined) game.unsure.push(changed);
    await game.restart();
    if (done === undefined) {
      game.seen.add(
        `crash ${game.model === changed ? 'after' : 'before'} write`,
      );
    }
  },

  async hang(game, { inner, ...plan }) {
    if (inner.type === 'restart') await game.relaunch();
    const { run } = game;
    const { act, apply } =
      inner.type in OWNER_STEPS
        ? game.prepare(inner)
        : { act: run.app.wake, apply: (same) => same };
    run.hang(plan);
    const done = await passTime(act());
    run.hang();
    // If the old data cannot be written back either, a restart may find the new.
    const stuck = plan.count > 1 || !game.world.getState().writes;
    if (done) game.model = apply(game.model);
    else if (stuck) game.unsure.push(apply(game.model));

    const { schedulerSilent, openFailure } = run.app.state.getState();
    if (schedulerSilent) game.seen.add('scheduler silent');
    if (openFailure && game.world.getState().reads) game.seen.add('read hung');
  },

  async land(game, { pick, next }) {
    const { held } = game.run;
    const [call] = held.splice(pick % held.length, 1);
    if (!call) return false;
    call.land(next === 'answer');
    game.seen.add(`late ${call.service}, then ${next}`);
    if (next === 'crash') await game.restart();
    if (next !== 'answer') return false;
    await settle();
    return call.service === 'scheduler';
  },

  async corrupt(game, { pick, harm }) {
    await game.relaunch();
    const store = createStore(game.storage);
    const data = await store.load();
    await store.save(data);
    const contact = data.contacts[pick % data.contacts.length];
    if (contact) {
      HARMS[harm](game.storage.values, contact);
      game.damaged = true;
      if (harm === 'settings') game.paid = false;
      if (harm === 'truncated') {
        data.contacts.forEach(({ phone }) => game.setAside.add(phone));
        game.model = {};
      }
    }

    const { app } = game.run;
    await app.wake();
    const opened = app.state.getState().data;
    if (!contact || !opened) return;
    assert.ok(opened.settings.unseenDamage, 'the owner is not told of damage');
    game.damaged = 'refused' in (await app.acknowledgeDamage());
    game.seen.add(harm);
  },

  async jump({ world, run }, { ms, deliver, wake }) {
    world.setState(({ clockOffset }) => ({ clockOffset: clockOffset + ms }));
    if (deliver) run.scheduler.deliverDue();
    if (wake) await run.app.wake();
  },

  flip: ({ world }, { name, on }) => world.setState({ [name]: on }),

  restart: (game) => game.restart(),

  async zone({ world, run }, { zone }) {
    setTimeZone(zone);
    world.setState({ timeZone: zone });
    await run.app.wake();
  },

  async premium(game, { paid }) {
    const { app } = game.run;
    if (paid) {
      if ((await app.buyPremium()).active) game.paid = true;
      return;
    }
    game.paid = false;
    game.world.setState({ subscribed: false });
    await app.wake();
  },
};

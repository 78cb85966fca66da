// What happens to the app, as against what its owner does. Each takes the game
// of game.js and the step, and resolves to true if notifications must now match.
import assert from 'node:assert/strict';
import { createStore } from '../../src/db/store';
import { passTime, settle } from '../settle';
import { HARMS } from './harms';
import { OWNER_STEPS } from './ownerSteps';

export const WORLD_STEPS = {
  race(game, { inner, backgroundFirst }) {
    const both = [() => game.own(inner), game.run.scheduler.runBackgroundTask];
    (backgroundFirst ? both.reverse() : both).forEach((start) => start());
  },

  async crash(game, { inner, after }) {
    game.run.dieAfter(after);
    game.own(inner);
    await settle();
    const { model } = game;
    const cutOff = game.unanswered.size > 0;
    await game.restart();
    if (cutOff)
      game.seen.add(`crash ${game.model === model ? 'before' : 'after'} write`);
  },

  async hang(game, { inner, ...plan }) {
    if (inner.type === 'restart') await game.relaunch();
    const { run } = game;
    run.hang(plan);
    if (inner.type in OWNER_STEPS) game.own(inner);
    else run.app.wake();
    await passTime();
    run.hang();

    const { schedulerFailing, data, slowCalls } = run.app.state.getState();
    if (schedulerFailing) game.seen.add('scheduler failing');
    for (const { part } of slowCalls)
      game.seen.add(data ? `slow ${part}` : 'slow read');
  },

  async land(game, { pick, next }) {
    const { held } = game.run;
    const [call] = held.splice(pick % held.length, 1);
    if (!call) return false;
    call.land(next === 'answer');
    game.seen.add(`late ${call.service}, then ${next}`);
    if (next === 'crash') await game.restart();
    return next === 'answer' && call.service === 'scheduler';
  },

  readAgain: ({ run }) => void run.app.readAgain(),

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

  jump({ world, run }, { ms, deliver, wake }) {
    world.setState(({ clockOffset }) => ({ clockOffset: clockOffset + ms }));
    if (deliver) run.scheduler.deliverDue();
    if (wake) run.app.wake();
    return wake;
  },

  flip: ({ world }, { name, on }) => world.setState({ [name]: on }),

  restart: (game) => game.restart(),

  zone({ world, run }, { zone }) {
    // A queued change would count its days in the new zone, and the model in the old.
    if (run.waitsForStorage()) return;
    setTimeZone(zone);
    world.setState({ timeZone: zone });
    run.app.wake();
  },

  premium(game, { paid }) {
    const { world, run, lapses } = game;
    if (paid) {
      run.app.buyPremium().then(({ active }) => {
        // It may have lapsed while the write waited.
        if (active && game.lapses === lapses) game.paid = true;
      });
      return;
    }
    game.paid = false;
    game.lapses += 1;
    world.setState({ subscribed: false });
    run.app.wake();
  },
};

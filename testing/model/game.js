import assert from 'node:assert/strict';
import { passTime, settle } from '../settle';
import { summarize } from './invariants';
import { OWNER_STEPS } from './ownerSteps';
import { createUnreliablePhone } from './unreliablePhone';

// Ten days before the clocks change in New York.
const START = Date.UTC(2027, 2, 4, 7, 30);

/** One phone, and the model of what its app has confirmed. */
export const createGame = (seen) => {
  const { launch, ...phone } = createUnreliablePhone(() => START + game.serial);

  const game = {
    ...phone,
    seen,
    serial: 0,
    model: {},
    // The changes that have been asked for and not answered, as their `apply`.
    unanswered: new Set(),
    // The numbers of contacts lost to corruption, which side keys may hold.
    setAside: new Set(),
    damaged: false,
    paid: false,
    lapses: 0,
    everScheduled: new Set(),

    now: () => START + game.serial + phone.world.getState().clockOffset,

    /** Storage holds what was confirmed, and at most one unanswered change. */
    modelOf(stored) {
      const summary = summarize(stored);
      const found = [
        game.model,
        ...[...game.unanswered].map((apply) => apply(game.model)),
      ].find((model) => JSON.stringify(model) === summary);
      assert.ok(found, 'storage differs from what was confirmed');
      return found;
    },

    async relaunch() {
      game.run.dieAfter(0);
      await settle();
      jest.clearAllTimers();
      game.run = launch();
      game.stored = await game.run.phone.stored();
      game.model = game.modelOf(game.stored);
      game.unanswered.clear();
    },

    async restart() {
      await game.relaunch();
      game.run.app.wake();
      await passTime();
    },

    prepare(step) {
      const { run, serial, everScheduled } = game;
      const { contacts } = run.app.state.getState().data ?? game.stored;
      const contact = contacts[step.pick % contacts.length];
      const notification = [...everScheduled][step.pick % everScheduled.size];
      const target = step.type === 'tap' ? notification : contact;
      if ('pick' in step && !target) {
        return { act: async () => false, apply: (same) => same };
      }
      const scene = { app: run.app, run, now: game.now(), serial };
      return OWNER_STEPS[step.type](
        { ...scene, contacts, contact, notification },
        step,
      );
    },

    /** Starts an owner's step. Its answer may come many steps later, or never. */
    async own(step) {
      const { act, apply } = game.prepare(step);
      const { serial, unanswered } = game;
      unanswered.add(apply);
      const result = await act();
      unanswered.delete(apply);
      if (result) game.model = apply(game.model, result);
      if (result && step.type === 'deleteAll') game.setAside.clear();
      const outcome = result ? 'done' : 'refused';
      seen.add(`${step.type} ${outcome}`);
      if (serial < game.serial) seen.add(`${outcome} late`);
    },
  };
  game.run = launch();
  return game;
};

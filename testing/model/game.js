import assert from 'node:assert/strict';
import { settle } from '../settle';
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
    // The models of changes that were cut off, which storage may hold instead.
    unsure: [],
    // The numbers of contacts lost to corruption, which side keys may hold.
    setAside: new Set(),
    damaged: false,
    paid: false,
    everScheduled: new Set(),

    now: () => START + game.serial + phone.world.getState().clockOffset,

    /** The model that `stored` agrees with. */
    modelOf(stored) {
      const summary = summarize(stored);
      const found = [game.model, ...game.unsure].find(
        (model) => JSON.stringify(model) === summary,
      );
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
      game.unsure = [];
    },

    async restart() {
      await game.relaunch();
      await game.run.app.wake();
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

    async own(step) {
      const { act, apply } = game.prepare(step);
      const done = await act();
      if (done) game.model = apply(game.model);
      if (done && step.type === 'deleteAll') game.setAside.clear();
      seen.add(`${step.type} ${done ? 'done' : 'refused'}`);
    },
  };
  game.run = launch();
  return game;
};

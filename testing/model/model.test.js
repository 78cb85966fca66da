// Random sequences of everything that can happen, against a model of what the
// app has confirmed. STEPS sets how many steps in all, and SEED the seed.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import { TIMERS } from '../../src/config/timers';
import { holdTimers, passTime, settle } from '../settle';
import { createGame } from './game';
import { HARMS } from './harms';
import {
  checkGone,
  checkPending,
  checkTimelines,
  checkTray,
  summarize,
} from './invariants';
import { OWNER_STEPS } from './ownerSteps';
import { scenario, STEPS_PER_RUN } from './steps';
import { WORLD_STEPS } from './worldSteps';

const activeIds = ({ contacts }) =>
  contacts.filter(({ status }) => status === 'active').map(({ id }) => id);

const checkData = (game) => {
  const { stored, model } = game;
  const { data } = game.run.app.state.getState();
  const inStorage = game.modelOf(stored);
  if (data) {
    assert.equal(
      summarize(data),
      JSON.stringify(model),
      'memory differs from what was confirmed',
    );
  }
  for (const copy of data ? [stored, data] : [stored]) {
    const { unseenDamage, premiumActive } = copy.settings;
    assert.ok(game.damaged || !unseenDamage, 'the app wrote a bad record');
    assert.ok(!game.paid || premiumActive, 'a purchase is lost');
    checkTimelines(copy);
  }
  checkGone(
    game.storage.values,
    (phone) => phone in inStorage || game.setAside.has(phone),
  );
};

const checkCap = ({ stored, seen }, before) => {
  const wasActive = new Set(activeIds(before));
  const active = activeIds(stored);
  if (before.settings.premiumActive) return;
  if (active.every((id) => wasActive.has(id))) return;
  assert.ok(active.length <= 25, 'a free add or restore passed the cap');
  if (active.length === 25) seen.add('cap reached');
};

const checkNotifications = (game, mustMatch) => {
  const {
    data,
    now: sweptAt,
    schedulerFailing,
  } = game.run.app.state.getState();
  const { scheduler: works, tray } = game.world.getState();
  const pending = game.run.phone.pending();
  const now = game.now();
  // Each step takes a millisecond, and a jump at least a minute.
  const passRan = Math.abs(now - sweptAt) <= (mustMatch ? STEPS_PER_RUN : 0);
  // Behind a slow write, a tap starts no pass, but the clock still does.
  const passWaits = game.run.waitsForStorage() && !mustMatch;
  if (data && passRan && !passWaits && works && !schedulerFailing) {
    checkPending(data, pending, now);
    checkTray(data, tray, now);
  }
  for (const { id, kind } of pending) {
    game.everScheduled.add(id);
    game.seen.add(kind);
  }
};

const play = async ({ guests, steps }, seen) => {
  setTimeZone('UTC');
  jest.clearAllTimers();
  const game = createGame(seen);
  WORLD_STEPS.premium(game, { paid: guests > 25 });
  await settle();
  for (; game.serial < guests; game.serial += 1) {
    await game.own({ type: 'add', timer: TIMERS[2 + (game.serial % 2)] });
  }
  await settle();
  game.stored = await game.run.phone.stored();

  for (const step of steps) {
    game.serial += 1;
    // Behind a slow write, storage may not be what the app went by.
    const before = !game.run.waitsForStorage() && game.stored;
    const mustMatch = await (step.type in WORLD_STEPS
      ? WORLD_STEPS[step.type](game, step)
      : void game.own(step));
    await passTime();
    game.stored = await game.run.phone.stored();
    checkData(game);
    if (before) checkCap(game, before);
    checkNotifications(game, mustMatch);
  }
};

holdTimers();

test('nothing confirmed is lost, nothing refused lands, and notifications match', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(scenario, (drawn) => play(drawn, seen)),
    {
      numRuns: Number(process.env.STEPS ?? 5000) / STEPS_PER_RUN,
      endOnFailure: true,
    },
  );
  // The run means something only if it reached the hard places.
  const wanted = [
    ...Object.keys(OWNER_STEPS).flatMap((type) => [
      `${type} done`,
      `${type} refused`,
    ]),
    ...Object.keys(HARMS),
    'crash before write',
    'crash after write',
    'slow read',
    'slow storage',
    'slow addressBook',
    'done late',
    'refused late',
    'scheduler failing',
    'late storage, then answer',
    'late storage, then silence',
    'late storage, then crash',
    'late scheduler, then answer',
    'late billing, then answer',
    'late deviceContacts, then answer',
    'cap reached',
    'refill',
  ];
  expect(wanted.filter((place) => !seen.has(place))).toEqual([]);
}, 7_200_000);

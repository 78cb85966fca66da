import fc from 'fast-check';
import { TIMERS } from '../../src/config/timers';
import { DAY, HOUR, MINUTE } from '../records';
import { HARMS } from './harms';

const often = (weight, arbitrary) => ({ weight, arbitrary });
const step = (type, fields) =>
  fc.record({ type: fc.constant(type), ...fields });

const timer = fc.constantFrom(...TIMERS);
const customTimer = fc
  .integer({ min: 1, max: 365 })
  .map((days) => ({ id: `${days}d`, add: { days }, custom: true }));
// Picks a contact, or a notification, modulo how many there are.
const pick = fc.nat(999);
const mostly = fc.constantFrom(true, true, true, false);

const ownerStep = fc.oneof(
  often(6, step('add', { timer })),
  often(
    4,
    step('renew', { pick, timer: fc.oneof(often(4, timer), customTimer) }),
  ),
  often(
    4,
    step('tap', {
      pick,
      action: fc.constantFrom(undefined, 'save', 'extend', 'extend'),
      twice: fc.boolean(),
    }),
  ),
  ...[
    'edit',
    'archive',
    'undo',
    'remove',
    'call',
    'message',
    'saveToPhone',
  ].map((type) => step(type, { pick })),
  step('reminders', { on: mostly }),
);

const deleteAll = step('deleteAll', {
  really: fc.constantFrom(true, false, false),
});

const hang = (services, inner, most) =>
  step('hang', {
    service: fc.constantFrom(...services),
    inner,
    after: fc.constantFrom(0, 0, 0, ...most),
    count: fc.constantFrom(1, 1, 2, 99),
    // Either the call is held, or it takes effect and its answer is held.
    landsFirst: fc.boolean(),
  });

const jump = step('jump', {
  ms: fc.constantFrom(
    MINUTE,
    HOUR,
    DAY,
    3 * DAY,
    4 * DAY,
    8 * DAY,
    -HOUR,
    -5 * DAY,
  ),
  // Android may hold back what is due, and the app may be asleep.
  deliver: fc.boolean(),
  wake: mostly,
});

const anyStep = fc.oneof(
  often(30, ownerStep),
  // The background task runs at the same time.
  often(6, step('race', { inner: ownerStep, backgroundFirst: fc.boolean() })),
  // The process dies after this many calls and replies.
  often(6, step('crash', { inner: ownerStep, after: fc.nat(10) })),
  often(10, jump),
  often(
    8,
    step('flip', {
      name: fc.constantFrom(
        'writes',
        'reads',
        'scheduler',
        'notifications',
        'contacts',
        'canCall',
        'storeReachable',
      ),
      on: mostly,
    }),
  ),
  often(4, step('restart')),
  step('readAgain'),
  often(
    2,
    step('zone', {
      zone: fc.constantFrom('UTC', 'America/New_York', 'Australia/Lord_Howe'),
    }),
  ),
  often(2, step('premium', { paid: fc.boolean() })),
  deleteAll,
  often(
    10,
    hang(
      ['storage', 'storage', 'scheduler', 'scheduler'],
      fc.oneof(often(15, ownerStep), deleteAll),
      [1, 2, 2, 3, 4],
    ),
  ),
  often(3, hang(['storage', 'scheduler', 'billing'], step('restart'), [1, 2])),
  often(2, hang(['deviceContacts'], step('saveToPhone', { pick }), [])),
  often(2, hang(['billing'], step('wake'), [])),
  // A held call goes through, whatever has happened since.
  often(
    9,
    step('land', {
      pick,
      next: fc.constantFrom('answer', 'answer', 'answer', 'silence', 'crash'),
    }),
  ),
  often(
    3,
    step('corrupt', { pick, harm: fc.constantFrom(...Object.keys(HARMS)) }),
  ),
);

const heldOnce = (service, after, landsFirst, inner) => ({
  type: 'hang',
  service,
  after,
  count: 1,
  landsFirst,
  inner,
});
const lastAnswers = { type: 'land', pick: -1, next: 'answer' };

// Chance alone seldom lines these up.
const plot = fc.oneof(
  // A notification is set after its contact has changed again.
  fc
    .tuple(pick, fc.constantFrom('edit', 'archive', 'remove'))
    .map(([same, type]) => [
      heldOnce('scheduler', 2, false, { type: 'edit', pick: same }),
      { type, pick: same },
      lastAnswers,
    ]),
  // A check from before a purchase answers after it.
  fc.constant([
    { type: 'premium', paid: false },
    heldOnce('billing', 0, true, { type: 'wake' }),
    { type: 'premium', paid: true },
    lastAnswers,
  ]),
  // Changes and the clock go on behind a slow write, which then works or fails.
  fc
    .tuple(
      ownerStep,
      fc.array(fc.oneof(often(4, ownerStep), jump), {
        minLength: 2,
        maxLength: 5,
      }),
      mostly,
    )
    .map(([first, behind, on]) => [
      heldOnce('storage', 0, false, first),
      ...behind,
      { type: 'flip', name: 'writes', on },
      lastAnswers,
    ]),
  // The clock is wrong while the app sleeps, and then corrected.
  fc.constant([
    { type: 'jump', ms: 8 * DAY, deliver: true, wake: false },
    { type: 'jump', ms: -8 * DAY, deliver: false, wake: true },
  ]),
);

export const STEPS_PER_RUN = 50;

export const scenario = fc.record({
  // Near the cap of 25, and past the limit of 50 notifications.
  guests: fc.constantFrom(0, 3, 24, 25, 28),
  steps: fc
    .array(fc.oneof(often(20, anyStep), often(2, plot)), {
      minLength: STEPS_PER_RUN,
      maxLength: STEPS_PER_RUN,
    })
    .map((steps) => steps.flat().slice(0, STEPS_PER_RUN)),
});

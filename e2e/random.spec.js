// Random touches through the screens. STEPS sets how many steps in all, and SEED
// the seed. Timing is real, so a seed repeats its choices but not every frame.
import fc from 'fast-check';
import { contactRecord, DAY, HOUR } from '../testing/records';
import { test } from './browserUser';
import { installEyes } from './random/eyes';
import { createLedger } from './random/ledger';
import { createOwner } from './random/owner';

const SIZES = [
  [320, 568],
  [360, 780],
  [375, 667],
  [414, 896],
];
const STEPS = Number(process.env.STEPS ?? 140);
const SEED = Number(process.env.SEED ?? 2027);
const STEPS_PER_RUN = Math.min(125, STEPS / SIZES.length);

const people = () =>
  [HOUR, 2 * DAY, 5 * DAY, 9 * DAY, 30 * DAY, -DAY, -2 * DAY, -3 * DAY].map(
    (left, index) =>
      contactRecord(`Name${index}x`, {
        left,
        phone: String(5_550_100 + index),
        labelId: index % 2 ? 'travel' : null,
      }),
  );

const seededRandom = (seed) => {
  const drawn = fc.sample(fc.nat(), {
    seed,
    numRuns: 100 * STEPS_PER_RUN,
    unbiased: true,
  });
  return (below) => drawn.pop() % below;
};

const readWorld = async () => ({
  ...(await window.phone.stored()),
  dialed: window.phone.dialed(),
  addressBook: window.phone.addressBook(),
  meant: window.eyes.takeMeant(),
});

for (let run = 0; run < STEPS / STEPS_PER_RUN; run += 1) {
  const [width, height] = SIZES[run % SIZES.length];

  test.describe(`run ${run + 1} at ${width}x${height}`, () => {
    test.use({ hasTouch: true, viewport: { width, height } });

    test('only what the owner asked for happens', async ({
      user,
      finger,
      page,
    }) => {
      test.setTimeout(60_000 + 3000 * STEPS_PER_RUN);
      await page.addInitScript(installEyes);
      await user.startWith({ contacts: people() });
      // The preview's own button is no part of the app.
      await page.addStyleTag({ content: '#panel { display: none }' });

      const ledger = createLedger(await page.evaluate(readWorld));
      const look = async ({ atRest } = {}) => {
        if (atRest) await user.atRest();
        const { meant, ...world } = await page.evaluate(readWorld);
        meant.forEach(ledger.press);
        ledger.check(world);
        return world;
      };
      const random = seededRandom(SEED * 1000 + run);
      const owner = createOwner({ user, finger, ledger, random, look });

      const story = [];
      try {
        // A run that has changed nothing has shown nothing, so it goes on.
        const goesOn = (step) =>
          step <= STEPS_PER_RUN || ledger.seen.size === 0;
        for (let step = 1; goesOn(step); step += 1) {
          story.push(await owner.step());
          await look();
          user.expect(await user.countText(/^Something went wrong/)).toBe(0);
          if (step % 10 > 0) continue;
          await look({ atRest: true });
          ledger.forget();
        }
        await owner.proveAlive();
      } catch (error) {
        error.message += `\nAfter:\n${story.slice(-12).join('\n')}`;
        throw error;
      }
      console.log(`Run ${run + 1} saw: ${[...ledger.seen].sort().join(', ')}`);
    });
  });
}

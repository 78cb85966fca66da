import * as sets from '../testing/journeys';
import { test } from './browserUser';

// Jest runs them all. A browser adds layout, which the other specs look at closely.
const journeys =
  process.env.JOURNEYS === 'all' ? Object.values(sets).flat() : sets.ACCEPTANCE;

for (const [name, run] of journeys) {
  test(name, async ({ user, page }) => {
    if (name.startsWith('waiting')) {
      await page.clock.install();
      await user.restart();
    }
    await run(user);
  });
}

import { JOURNEYS } from '../testing/journeys';
import { test } from './browserUser';

for (const [name, run] of JOURNEYS) {
  test(name, async ({ user, page }) => {
    if (name.startsWith('waiting')) {
      await page.clock.install();
      await user.restart();
    }
    await run(user);
  });
}

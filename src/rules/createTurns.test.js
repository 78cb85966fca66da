import { settle } from '../../testing/settle';
import { createTurns } from './createTurns';

test('a task starts once the one before has ended, even badly', async () => {
  const inTurn = createTurns();
  const steps = [];
  const first = inTurn(async () => {
    await settle();
    steps.push('first');
    throw new Error('failed');
  });
  await Promise.allSettled([first, inTurn(() => steps.push('second'))]);
  expect(steps).toEqual(['first', 'second']);
});

import { JOURNEYS } from '../testing/journeys';
import { test } from './browserUser';

for (const [name, run] of JOURNEYS) test(name, ({ user }) => run(user));

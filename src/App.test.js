import { launchJestUser } from '../testing/jestUser';
import { JOURNEYS } from '../testing/journeys';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each(JOURNEYS)('%s', async (_, run) => run(await launchJestUser()));

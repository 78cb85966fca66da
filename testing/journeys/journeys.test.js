import { Platform } from 'react-native';
import { launchJestUser } from '../jestUser';
import { JOURNEYS } from '.';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

// The acceptance checks reach every screen, sheet and dialog. What else differs
// by platform is in App.test.js and testing/integration.
const journeys = JOURNEYS.filter(
  ([name]) => Platform.OS === 'ios' || name.startsWith('acceptance'),
);

test.each(journeys)('%s', async (_, run) => run(await launchJestUser()));

// These reach every screen, sheet and dialog, so they run as Android too.
import { testJourneys } from '../jestUser';
import { ACCEPTANCE } from '.';

testJourneys(ACCEPTANCE);

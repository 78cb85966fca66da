import { testJourneys } from '../jestUser';
import { EVERYDAY } from '.';

testJourneys(EVERYDAY);

import { testJourneys } from '../jestUser';
import { TROUBLE } from '.';

testJourneys(TROUBLE);

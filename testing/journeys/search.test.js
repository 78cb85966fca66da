import { testJourneys } from '../jestUser';
import { SEARCH } from '.';

testJourneys(SEARCH);

import { useAppState } from '../providers/AppProvider';
import { datesOf } from '../rules/dates';

export const useDates = () => useAppState(datesOf);

import { weakMapMemoize } from 'reselect';
import { useAppState } from '../providers/AppProvider';
import { createDates } from '../rules/dates';

const datesIn = weakMapMemoize(createDates);

/** { day, month, moment }: the same object until the locale or year changes. */
export const useDates = () =>
  useAppState(({ locale, now }) =>
    datesIn(locale, new Date(now).getFullYear()),
  );

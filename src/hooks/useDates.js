import { memoize } from 'es-toolkit/function/memoize';
import { useAppState } from '../providers/AppProvider';
import { cachePerObject } from '../rules/cachePerObject';
import { createDates } from '../rules/dates';

const datesIn = cachePerObject((locale) =>
  memoize((year) => createDates(locale, year)),
);

/** { day, month, moment }: the same object until the locale or year changes. */
export const useDates = () =>
  useAppState(({ locale, now }) =>
    datesIn(locale)(new Date(now).getFullYear()),
  );

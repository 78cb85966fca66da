import { memoize } from 'es-toolkit/function/memoize';
import { weakMapMemoize } from 'reselect';

const DAY = { month: 'short', day: 'numeric' };

/**
 * Writes dates as the phone does, leaving out the year while it is `thisYear`.
 * A formatter is slow to make and keeps the zone that it was made in, so these are
 * made once for each locale.
 */
const datesIn = weakMapMemoize(({ uses24HourClock }, thisYear) => {
  const writer = (options) => {
    const formatter = memoize(
      (withYear) =>
        new Intl.DateTimeFormat(undefined, {
          ...options,
          ...(withYear && { year: 'numeric' }),
        }),
    );
    return (time) => {
      const date = new Date(time);
      return formatter(date.getFullYear() !== thisYear).format(date);
    };
  };
  return {
    day: writer(DAY),
    month: writer({ month: 'long', year: 'numeric' }),
    moment: writer({
      ...DAY,
      weekday: 'short',
      hour: 'numeric',
      minute: '2-digit',
      // Hermes would take it from the language, not from the phone's switch.
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    }),
  };
});

/** { day, month, moment }: the same object until the locale or year changes. */
export const datesOf = ({ locale, now }) =>
  datesIn(locale, new Date(now).getFullYear());

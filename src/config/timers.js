// `add` is a date-fns duration: hours are exact, days and months keep the
// local wall-clock time.
export const TIMERS = [
  { id: '1h', name: '1 hour', add: { hours: 1 } },
  { id: '1d', name: '1 day', add: { hours: 24 } },
  { id: '1w', name: '1 week', add: { days: 7 } },
  { id: '1m', name: '1 month', add: { months: 1 } },
];

export const timerById = (id) => TIMERS.find((timer) => timer.id === id);

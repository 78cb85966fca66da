// Turns stored facts into the words that the screens show.
import { EVENT_TYPES } from '../config/events';
import { timerById } from '../config/timers';
import { countdown, expiresSoon } from './expiry';
import { archiveTimeOf, isActive } from './lists';

export const counted = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

const timerNote = (detail) => {
  const id = detail.split(' ').at(-1);
  const days = /^(\d+)d$/.exec(id)?.[1];
  const name = days ? counted(Number(days), 'day') : timerById(id)?.name;
  return name ? `for ${name}` : `(${detail})`;
};

const NOTES = {
  created: timerNote,
  extended: timerNote,
  restored: timerNote,
  edited: (detail) => detail,
  archived: () => 'when its timer ended',
};

export const describeEvent = ({ type, detail }) => {
  const { title } = EVENT_TYPES[type];
  const note = NOTES[type];
  return detail && note ? `${title} ${note(detail)}` : title;
};

const PERIOD_UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' };

/** "month" or "3 months", from a store's ISO 8601 period. */
export const describePeriod = (period) => {
  const count = Number(period.slice(1, -1));
  const unit = PERIOD_UNITS[period.at(-1)];
  return count === 1 ? unit : counted(count, unit);
};

/** { status, soon }: a countdown or an archive date, and whether it is amber. */
export const describeStatus = (contact, now, dates) =>
  isActive(contact)
    ? { status: countdown(contact, now), soon: expiresSoon(contact, now) }
    : {
        status: `Archived ${dates.day(archiveTimeOf(contact))}`,
        soon: false,
      };

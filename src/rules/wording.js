// Turns stored facts into the words that the screens show.
import { EVENT_TYPES } from '../config/events';
import { FREE_ACTIVE_CONTACTS } from '../config/limits';
import { REFUSAL_MESSAGES } from '../config/messages';
import { timerById } from '../config/timers';
import { datesOf } from './dates';
import { countdown, expiresSoon } from './expiry';
import { activeContacts, archiveTimeOf, isActive } from './lists';

export const counted = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Adds a full stop, unless a date has brought its own: "10. Jan.", "3:30 p.m." */
export const sentence = (text) => text.replace(/\.?$/, '.');

const timerName = (id) => {
  const days = /^(\d+)d$/.exec(id)?.[1];
  return days ? counted(Number(days), 'day') : timerById(id)?.name;
};

const withTimer = (title, detail) => {
  const [, id, sooner] = /(\w*)(, sooner)?$/.exec(detail);
  const name = timerName(id);
  if (!name) return `${title} (${detail})`;
  return sooner ? `Shortened to ${name}` : `${title} for ${name}`;
};

const WITH_DETAIL = {
  created: withTimer,
  extended: withTimer,
  restored: withTimer,
  edited: (title, detail) => `${title} ${detail}`,
  archived: (title) => `${title} when its timer ended`,
};

export const describeEvent = ({ type, detail }) => {
  const { title } = EVENT_TYPES[type];
  return (detail && WITH_DETAIL[type]?.(title, detail)) || title;
};

/** What it takes to make room for one more active contact, at or over the cap. */
export const describeCap = (contacts) => {
  const count = activeContacts(contacts).length;
  const over = count - FREE_ACTIVE_CONTACTS;
  return over > 0
    ? `${REFUSAL_MESSAGES.cap}, and you have ${count}. Archive ${over + 1} to make room`
    : `${REFUSAL_MESSAGES.cap}. Archive one to make room`;
};

const PERIOD_UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' };

/** "month" or "3 months", from a store's ISO 8601 period. */
export const describePeriod = (period) => {
  const count = Number(period.slice(1, -1));
  const unit = PERIOD_UNITS[period.at(-1)];
  return count === 1 ? unit : counted(count, unit);
};

/** { status, soon }: a countdown or an archive date, and whether it is amber. */
export const describeStatus = (contact, { now, locale }) => ({
  status: isActive(contact)
    ? countdown(contact, now)
    : `Archived ${datesOf({ now, locale }).day(archiveTimeOf(contact))}`,
  soon: isActive(contact) && expiresSoon(contact, now),
});

import { add } from 'date-fns/add';
import { CUSTOM_MAX_DAYS, REMINDER_LEAD_MS } from '../config/limits';
import { cleanTyped } from './typedText';

export const expiryFrom = (now, timer) => add(now, timer.add).getTime();

export const expiryOf = (contact) => Date.parse(contact.expiresAt);

export const reminderTime = (expiry) => expiry - REMINDER_LEAD_MS;

/**
 * The reminder of that expiry: its time `at`, and whether it is still `coming`
 * or already `due`. It is neither while reminders are off.
 */
export const reminderFor = (expiry, { remindersEnabled }, now) => {
  const at = reminderTime(expiry);
  return {
    at,
    coming: remindersEnabled && at > now,
    due: remindersEnabled && at <= now,
  };
};

export const expiresSoon = (contact, now) =>
  reminderTime(expiryOf(contact)) < now;

/** A timer of calendar days from typed text, or the reason it is not one. */
export const readCustomTimer = (typed) => {
  const text = cleanTyped(typed);
  const days = /^\d+$/.test(text) ? Number(text) : 0;
  return days >= 1 && days <= CUSTOM_MAX_DAYS
    ? {
        timer: {
          id: `${days}d`,
          name: days === 1 ? '1 day' : `${days} days`,
          add: { days },
          custom: true,
        },
      }
    : { error: `Enter a whole number of days, 1 to ${CUSTOM_MAX_DAYS}` };
};

const MINUTES_PER_DAY = 24 * 60;

/** "2d 4h left". Minutes round up, so it never reads zero. */
export const countdown = (contact, now) => {
  const minutes = Math.max(1, Math.ceil((expiryOf(contact) - now) / 60_000));
  const hours = Math.floor(minutes / 60);
  const units =
    minutes > MINUTES_PER_DAY
      ? { d: Math.floor(hours / 24), h: hours % 24 }
      : { h: hours, m: minutes % 60 };
  const shown = Object.entries(units).filter(([, amount]) => amount > 0);
  return `${shown.map(([unit, amount]) => amount + unit).join(' ')} left`;
};

// The stored format: its keys, its version and the shape of each record.
// docs/storage.md explains it; samples/ holds what each release wrote.
import { EVENT_TYPES } from '../config/events';
import { LABELS, labelById } from '../config/labels';
import { timerById } from '../config/timers';

/** Kept as `formatVersion` inside the settings key. */
export const FORMAT_VERSION = 1;

export const LIST_KEYS = ['contacts', 'events'];
export const KEYS = [...LIST_KEYS, 'settings', 'labels'];

// Android writes a value of over about 2 MB but cannot read it back. A longer
// list becomes {"parts": n} plus n keys, each a JSON array of whole records.
// Parts may be of uneven size.
export const MAX_VALUE_BYTES = 1_000_000;
export const RECORDS_PER_PART = 1000;
export const partKey = (key, index) => `${key}.${index}`;
export const isPartKey = (key) => /^(?:contacts|events)\.\d+$/.test(key);

/** Where text that could not be understood is kept. */
export const sideKey = (key, uniqueId) => `damaged.${key}.${uniqueId}`;

/** What a key holds from the write that gives it up until it is removed. */
export const BLANK = '[]';

/** Version 1.1.0 doubled all keys as `copy.<n>.<key>` while a write was slow. */
export const COPY_KEY = /^copy\.(\d+)\.(.+)/;

const eventTypes = new Set(Object.keys(EVENT_TYPES));
const text = (value) => typeof value === 'string' && value !== '';
const time = (value) => text(value) && Date.parse(value) >= 0;
const flag = (value) => typeof value === 'boolean';
const count = (value) => Number.isInteger(value) && value >= 0;
const orNull = (holds) => (value) => value === null || holds(value);

// [field, check, fallback]. A record is lost only for a field with no fallback.
export const SHAPES = {
  contacts: [
    ['id', text],
    ['name', text],
    ['phone', text],
    ['labelId', orNull(labelById), null],
    ['status', (value) => value === 'active' || value === 'archived'],
    ['createdAt', time],
    ['expiresAt', time],
    ['timerChoice', timerById, '1d'],
    ['archivedAt', orNull(time), null],
    ['savedToPhone', flag, false],
    ['deviceContactId', orNull(text), null],
    ['callCount', count, 0],
    ['messageCount', count, 0],
    ['reminderNotificationId', orNull(text), null],
    ['expiryNotificationId', orNull(text), null],
  ],
  events: [
    ['id', text],
    ['contactId', text],
    ['type', (value) => eventTypes.has(value)],
    ['at', time],
    ['detail', orNull(text), null],
  ],
  // Also `unseenDamage: true`, from a repair until the owner has been told.
  settings: [
    ['remindersEnabled', flag, true],
    ['lastTimerChoice', timerById, '1d'],
    ['premiumActive', flag, false],
    ['premiumCheckedAt', orNull(time), null],
  ],
};

export const emptyData = () => ({
  contacts: [],
  events: [],
  settings: Object.fromEntries(
    SHAPES.settings.map(([field, , fallback]) => [field, fallback]),
  ),
  labels: LABELS,
});

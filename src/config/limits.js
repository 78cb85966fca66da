export const NAME_MAX_LENGTH = 60;
export const PHONE_MIN_DIGITS = 3;
export const PHONE_MAX_DIGITS = 20;
// Fewer digits are a short code, or only part of a number.
export const SHORTEST_FULL_NUMBER = 7;
// A field stops taking text here, which fits a long message, and shows an error.
export const FIELD_CAPACITY = 5000;
export const QUERY_MAX_LENGTH = 200;
export const FREE_ACTIVE_CONTACTS = 25;
export const CUSTOM_MAX_DAYS = 365;
export const REMINDER_LEAD_MS = 72 * 60 * 60 * 1000;
// Android's limit by the notification library's docs; iOS keeps 64.
export const MAX_PENDING_NOTIFICATIONS = 50;

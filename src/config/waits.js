/** A tap that takes longer than this is no longer felt to act at once. */
export const PROMPT_MS = 500;

// How long a spot ignores a second tap, a stray call, and a run of either.
export const DOUBLE_TAP_MS = 500;
export const STRAY_CALL_MS = 1000;
export const LONGEST_HOLD_MS = 1500;

/** After this long, a line names the part of the phone that is slow. */
export const SLOW_MS = 5000;

/** How long a call or message waits for its log entry before it goes ahead. */
export const LOG_PATIENCE_MS = 1000;

/** The system gives a background task about 30 seconds. */
export const BACKGROUND_PATIENCE_MS = 20_000;

// Only calls that are safe to make again have a deadline.
export const PHONE_DEADLINE_MS = 5000;
export const STORE_DEADLINE_MS = 15_000;

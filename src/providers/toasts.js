// What the owner is being told. components/Notices/Notices draws it.
import { createStore as createState, useStore as useSelected } from 'zustand';
import { REFUSAL_MESSAGES } from '../config/messages';
import { logError } from '../log';

const TIME_TO_NOTICE_MS = 1500;

// The last toast is the one on screen.
const state = createState(() => ({ toasts: [] }));
let lastKey = 0;

const keepToasts = (isKept, ...added) =>
  state.setState(({ toasts }) => ({
    toasts: [...toasts.filter(isKept), ...added],
  }));

// After a slow write, several results can come at once. A failure that another
// contact's toast covers before it could be read comes back after it.
const show = (toast) => {
  const time = Date.now();
  keepToasts(
    (earlier) =>
      earlier.failed &&
      earlier.about &&
      earlier.about !== toast.about &&
      time - earlier.time < TIME_TO_NOTICE_MS,
    { ...toast, time, key: (lastKey += 1) },
  );
};

export const useToast = () => useSelected(state, ({ toasts }) => toasts.at(-1));

/** By default, the one on screen. */
export const hideToast = (key = state.getState().toasts.at(-1)?.key) =>
  keepToasts((toast) => toast.key !== key);

export const hideAllToasts = () => keepToasts(() => false);

/** `about` is the name of the contact that it concerns; `undo` adds a button. */
export const showToast = (message, { about, undo } = {}) =>
  show({ message, about, undo, duration: undo ? 10_000 : 3000 });

export const showRefusal = (reason, { about, undo } = {}) =>
  show({
    message: REFUSAL_MESSAGES[reason],
    about,
    undo,
    failed: true,
    duration: undo ? 10_000 : 6000,
  });

/** Adds a sentence to the toast that is on screen. */
export const addToToast = (sentence) => {
  const toast = state.getState().toasts.at(-1);
  if (toast) show({ ...toast, message: `${toast.message}. ${sentence}` });
};

/** Wraps `task`, so that an error in it is told and logged instead of lost. */
export const tellingErrors =
  (task) =>
  async (...args) => {
    try {
      return await task(...args);
    } catch (error) {
      logError(error);
      showRefusal('unexpected');
      return undefined;
    }
  };

// What the owner is being told. components/Notices/Notices draws it.
import { createStore as createState, useStore as useSelected } from 'zustand';
import { REFUSAL_MESSAGES } from '../config/messages';
import { logError } from '../log';

// The last toast is the one on screen.
const state = createState(() => ({ toasts: [] }));
let lastKey = 0;
let seen;

const onScreen = ({ toasts }) => toasts.at(-1);

const keepToasts = (isKept, ...added) =>
  state.setState(({ toasts }) => ({
    toasts: [...toasts.filter(isKept), ...added],
  }));

/** The owner has pressed something with the toast in view, perhaps to try again. */
export const noteToastSeen = () => (seen = onScreen(state.getState()));

// A covered failure comes back, unless this is the result of trying it again.
const show = (toast) =>
  keepToasts(
    (old) => old.failed && !(old === seen && old.about === toast.about),
    { ...toast, key: (lastKey += 1) },
  );

export const useToast = () => useSelected(state, onScreen);

/** By default, the one on screen. */
export const hideToast = (key = onScreen(state.getState())?.key) =>
  keepToasts((toast) => toast.key !== key);

export const hideGoodNews = () => keepToasts(({ failed }) => failed);

export const hideAllToasts = () => keepToasts(() => false);

/** `about` is the name of the contact that it concerns; `undo` adds a button. */
export const showToast = (message, { about, undo, icon } = {}) =>
  show({ message, about, undo, icon, duration: undo ? 10_000 : 3000 });

export const showRefusal = (reason, { about, undo } = {}) =>
  show({
    message: REFUSAL_MESSAGES[reason],
    about,
    undo,
    failed: true,
    duration: undo ? 10_000 : 6000,
  });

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

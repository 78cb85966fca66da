// What the owner is being told. components/Notices/Toast draws it.
import { createStore as createState, useStore as useSelected } from 'zustand';
import { REFUSAL_MESSAGES } from '../config/messages';

const state = createState(() => ({ toast: undefined }));
let lastKey = 0;

const show = (toast) =>
  state.setState({ toast: { ...toast, key: (lastKey += 1) } });

export const useToast = () => useSelected(state, ({ toast }) => toast);

/** Leaves a toast alone that has since replaced the one with this `key`. */
export const hideToast = (key = lastKey) => {
  if (key === lastKey) state.setState({ toast: undefined });
};

export const showToast = (message, undo) =>
  show({ message, undo, duration: undo ? 10_000 : 3000 });

/** `about` is the name of the contact that it concerns. */
export const showRefusal = (reason, about) =>
  show({
    message: REFUSAL_MESSAGES[reason],
    about,
    failed: true,
    duration: 6000,
  });

/** Wraps `task`, so that an error in it is told instead of lost. */
export const tellingErrors =
  (task) =>
  async (...args) => {
    try {
      return await task(...args);
    } catch {
      showRefusal('unexpected');
      return undefined;
    }
  };

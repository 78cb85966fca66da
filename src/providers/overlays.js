// The stack of sheets and dialogs. components/Modals/OverlayStack draws it.
import { createStore as createState } from 'zustand/vanilla';

/** How long a closed overlay is still drawn, so that it can slide away. */
const LEAVE_MS = 250;

const openOverlays = ({ stack }) => stack.filter(({ leaving }) => !leaving);

/** The overlay in front, or undefined if a screen is. */
export const topOverlayOf = (state) => openOverlays(state).at(-1);

export const topKeyOf = (state) => topOverlayOf(state)?.key;

export const createOverlays = () => {
  const state = createState(() => ({ stack: [] }));
  const change = (next) =>
    state.setState(({ stack }) => ({ stack: next(stack) }));
  const update = (key, fields) =>
    change((stack) =>
      stack.map((each) => (each.key === key ? { ...each, ...fields } : each)),
    );
  let lastKey = 0;

  const open = (Component, props) =>
    new Promise((resolve) => {
      const key = (lastKey += 1);
      const isOpen = () =>
        openOverlays(state.getState()).some((each) => each.key === key);
      // By the clock, not by the animation, which may never report its end.
      const close = (answer) => {
        if (!isOpen()) return;
        update(key, { leaving: true });
        // A question that it asked goes with it.
        const above = topOverlayOf(state.getState());
        if (above?.key > key) above.close();
        setTimeout(
          () => change((stack) => stack.filter((each) => each.key !== key)),
          LEAVE_MS,
        );
        resolve(answer);
      };
      const report = (facts) => update(key, facts);
      change((stack) => [
        ...stack,
        { key, Component, props, isOpen, close, report },
      ]);
    });

  /**
   * Cancels all but a form that `stays`. If there is such a form, it resolves
   * to true once that has gone, and so after whatever closing it led to.
   */
  const interrupt = async () => {
    for (const { stays, close } of openOverlays(state.getState())) {
      if (!stays) close();
    }
    if (!topKeyOf(state.getState())) return false;
    return new Promise((resolve) => {
      const unsubscribe = state.subscribe(({ stack }) => {
        if (stack.length > 0) return;
        unsubscribe();
        resolve(true);
      });
    });
  };

  // What outlasts a form: its save, and what Quick add held when closed at the cap.
  const forms = { saving: false, draft: undefined };

  return { state, open, interrupt, forms };
};

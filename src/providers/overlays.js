// The stack of sheets and dialogs. OverlayProvider draws it.
import { createStore as createState } from 'zustand/vanilla';

/** How long a closed overlay is still drawn, so that it can slide away. */
const LEAVE_MS = 250;

export const openOverlays = ({ stack }) =>
  stack.filter(({ leaving }) => !leaving);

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
      // By the clock, not by the animation, which may never report its end.
      const close = (answer) => {
        update(key, { leaving: true });
        setTimeout(
          () => change((stack) => stack.filter((each) => each.key !== key)),
          LEAVE_MS,
        );
        resolve(answer);
      };
      const hold = (held) => update(key, { held });
      change((stack) => [...stack, { key, Component, props, close, hold }]);
    });

  /** Cancels all but forms that hold changes. Resolves once none is open. */
  const interrupt = () =>
    new Promise((resolve) => {
      for (const { held, close } of openOverlays(state.getState())) {
        if (!held) close();
      }
      const check = () => {
        if (openOverlays(state.getState()).length > 0) return;
        unsubscribe();
        resolve();
      };
      const unsubscribe = state.subscribe(check);
      check();
    });

  return { state, open, interrupt };
};

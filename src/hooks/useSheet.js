import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

// The sheet reports no close if its slide is cut short, and would then cover
// the app for good.
const CLOSE_DEADLINE_MS = 400;

/** `close(answer)` slides a Sheet away, then hands the answer to `onDone`. */
export const useSheet = (onDone) => {
  const ref = useRef();
  const outcome = useRef();
  const [control] = useState(() => {
    const onClosed = () => onDone(outcome.current?.answer);
    const close = (answer) => {
      outcome.current ??= { answer };
      Keyboard.dismiss();
      ref.current?.forceClose();
      setTimeout(onClosed, CLOSE_DEADLINE_MS);
    };
    return {
      ref,
      close,
      cancel: () => close(),
      isClosing: () => outcome.current !== undefined,
      onClosed,
    };
  });
  return control;
};

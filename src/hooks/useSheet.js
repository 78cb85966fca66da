import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/** `close(answer)` slides a Sheet away, then hands the answer to `onDone`. */
export const useSheet = (onDone) => {
  const ref = useRef();
  const outcome = useRef();
  const [control] = useState(() => {
    const close = (answer) => {
      outcome.current ??= { answer };
      Keyboard.dismiss();
      ref.current?.forceClose();
    };
    return {
      ref,
      close,
      cancel: () => close(),
      isClosing: () => outcome.current !== undefined,
      onClosed: () => onDone(outcome.current?.answer),
    };
  });
  return control;
};

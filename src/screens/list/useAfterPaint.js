/* global requestAnimationFrame, cancelAnimationFrame */
import { startTransition, useEffect, useEffectEvent, useState } from 'react';

// Short enough that a keystroke never waits long for its turn.
const SLICE_MS = 4;

/**
 * `value` as it was at the last paint. Unlike `useDeferredValue`, the render that
 * catches up cannot start before that paint, and so cannot hold it up. Before that
 * render, `prepare` is called in short slices until it returns true.
 */
export const useAfterPaint = (value, prepare) => {
  const [painted, setPainted] = useState(value);
  const prepareSlice = useEffectEvent(() => {
    const end = Date.now() + SLICE_MS;
    while (!prepare()) if (Date.now() >= end) return false;
    return true;
  });

  useEffect(() => {
    if (painted === value) return undefined;
    let timer;
    const catchUp = () => {
      if (prepareSlice()) startTransition(() => setPainted(value));
      else timer = setTimeout(catchUp);
    };
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(catchUp);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [painted, value]);
  return painted;
};

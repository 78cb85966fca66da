/* global requestAnimationFrame, cancelAnimationFrame */
import { startTransition, useEffect, useState } from 'react';

/**
 * `value` as it was at the last paint. Unlike `useDeferredValue`, the render
 * that catches up cannot start before that paint, and so cannot hold it up.
 */
export const useAfterPaint = (value) => {
  const [painted, setPainted] = useState(value);
  useEffect(() => {
    if (painted === value) return undefined;
    let timer;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setPainted(value)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [painted, value]);
  return painted;
};

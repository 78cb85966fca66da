import { useEffect, useState } from 'react';

const PAUSE_MS = 500;

/** [paused, endTyping]: whether `value` has stood still for a moment. */
export const usePause = (value) => {
  const [rested, setRested] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setRested(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return [rested === value, () => setRested(value)];
};

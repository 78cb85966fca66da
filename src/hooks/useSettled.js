import { useEffect, useState } from 'react';
import { PROMPT_MS } from '../config/waits';

/** False from each change of `value` until it has stayed the same for half a second. */
export const useSettled = (value, { settledAtFirst = true } = {}) => {
  const [lastSettled, setLastSettled] = useState(
    settledAtFirst ? value : undefined,
  );
  const settled = lastSettled === value;
  useEffect(() => {
    if (settled) return undefined;
    const timer = setTimeout(() => setLastSettled(value), PROMPT_MS);
    return () => clearTimeout(timer);
  }, [settled, value]);
  return settled;
};

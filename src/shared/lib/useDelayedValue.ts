import { useEffect, useState } from 'react';

/** Returns the previous value until `value` has stayed the same for `delayMs`. */
export const useDelayedValue = <Value extends string | boolean>(
  value: Value,
  delayMs: number,
): Value => {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    if (value === delayedValue) {
      return;
    }
    const timeoutId = setTimeout(() => setDelayedValue(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [value, delayedValue, delayMs]);
  return delayedValue;
};

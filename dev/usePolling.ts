import { useEffect, useReducer } from 'react';

const POLLING_INTERVAL_MS = 250;

/** Re-renders regularly, because the fakes emit no events. Returns a function that does so now. */
export const usePolling = (): (() => void) => {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const intervalId = setInterval(rerender, POLLING_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return rerender;
};

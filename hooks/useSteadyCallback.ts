import { useCallback, useEffect, useRef } from 'react';

/** One function for a component's whole life, which runs the latest `callback`. Passing it on redraws nothing. */
export function useSteadyCallback<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(callback);
  useEffect(() => void (latest.current = callback));
  return useCallback((...args) => latest.current(...args), []);
}

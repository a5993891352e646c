import { useEffect, useState } from 'react';

/** The device's time, renewed at an interval. */
export function useNow(everyMs: number = 30_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}

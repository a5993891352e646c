import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 150;

/** The value once typing pauses, so that a poor signal does not carry a search per letter. */
export function useSettled(value: string): string {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}

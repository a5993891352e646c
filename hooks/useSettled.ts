import { useEffect, useState } from 'react';

const PAUSE_MS = 150;

/** The value once it has stopped changing, so that a poor signal does not carry a search per letter. */
export function useSettled<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}

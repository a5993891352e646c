import { type ReactNode, useEffect, useState } from 'react';

/** Shows its children a frame later, so that a slow phone first paints what is around them. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setTimeout(() => setDue(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDue && children;
}

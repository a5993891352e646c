type Undo = () => void;

export function keepAwake(): Undo {
  const wanted = new AbortController();
  const { signal } = wanted;
  function request(): void {
    navigator.wakeLock?.request().then(
      (lock) =>
        signal.aborted ? lock.release() : signal.addEventListener('abort', () => void lock.release()),
      // Safari grants a page its first lock only during a tap.
      () => document.addEventListener('click', request, { once: true, capture: true, signal }),
    );
  }
  request();
  return () => wanted.abort();
}

/** A page has no say in the screen's brightness. */
export const brighten = (): Undo => () => undefined;

/** In Chromium, NetInfo listens only for a change of connection, and can miss going offline. */
export function watchNetwork(onChange: (hasNetwork: boolean) => void): () => void {
  const watching = new AbortController();
  for (const event of ['online', 'offline'])
    window.addEventListener(event, () => onChange(navigator.onLine), watching);
  if (!navigator.onLine) onChange(false);
  return () => watching.abort();
}

/** A code that has been out of view this long is being shown anew, perhaps by someone else. */
export const OUT_OF_VIEW_MS = 3000;

export interface Sightings {
  /** Records a camera reading, and says whether it is a new showing of the code. */
  isNew(text: string, now: number): boolean;
  isInView(text: string, now: number): boolean;
}

/** A camera reports a code many times a second for as long as it is held up. */
export function createSightings(): Sightings {
  const lastSeen = new Map<string, number>();
  const isInView = (text: string, now: number): boolean =>
    now - (lastSeen.get(text) ?? -Infinity) < OUT_OF_VIEW_MS;
  return {
    isInView,
    isNew(text, now) {
      for (const known of lastSeen.keys()) if (!isInView(known, now)) lastSeen.delete(known);
      const isNew = !lastSeen.has(text);
      lastSeen.set(text, now);
      return isNew;
    },
  };
}

import type { Camp } from '@/types/camps';

// Each of these takes camps in the server's order, by first day.

export const isCurrent = ({ status }: Camp): boolean => status === 'open' || status === 'closed';

export const pastCamps = (camps: Camp[]): Camp[] => camps.filter(({ status }) => status === 'past').reverse();

export const ownCamps = (camps: Camp[]): Camp[] =>
  [...camps.filter(({ status }) => status !== 'past'), ...pastCamps(camps)].filter(({ mine }) => mine);

/** A featured camp, or else the next one; of several, the user's own. A camp under way counts. */
export function campForHome(camps: Camp[]): Camp | null {
  const current = camps.filter(isCurrent);
  const featured = current.filter((camp) => camp.featured);
  const candidates = featured.length > 0 ? featured : current;
  return candidates.find(({ mine }) => mine) ?? candidates[0] ?? null;
}

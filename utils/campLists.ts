import type { Camp } from '@/types/camps';

// Each of these takes camps in the server's order, by first day.

export const isCurrent = ({ status }: Camp): boolean => status === 'open' || status === 'closed';

export const pastCamps = (camps: Camp[]): Camp[] => camps.filter(({ status }) => status === 'past').reverse();

export const ownCamps = (camps: Camp[]): Camp[] =>
  [...camps.filter(({ status }) => status !== 'past'), ...pastCamps(camps)].filter(({ mine }) => mine);

import { useMemo, useState } from 'react';
import type { RosterFilter, RosterStatus, RosterTrait } from '@/types/roster';
import { useSettled } from './useSettled';

export interface RosterChoices {
  filter: RosterFilter;
  /** As it is being typed. */
  search: string;
  setSearch(search: string): void;
  setStatus(status: RosterStatus | undefined): void;
  /** Empty for those who have no group, and undefined for everyone. */
  setGroup(group: string | undefined): void;
  toggle(trait: RosterTrait): void;
  /** Searches the whole roster, whatever was chosen before. */
  showOnly(search: string): void;
}

export function useRosterChoices(): RosterChoices {
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<RosterStatus>();
  const [group, setGroup] = useState<string>();
  const [only, setOnly] = useState<RosterTrait[]>([]);
  const q = useSettled(search).trim() || undefined;
  const without = (trait: RosterTrait): RosterTrait[] => only.filter((other) => other !== trait);
  return {
    filter: useMemo(() => ({ q, status, group, only }), [q, status, group, only]),
    search,
    setSearch,
    setStatus,
    setGroup(chosen) {
      setGroup(chosen || undefined);
      setOnly(chosen === '' ? [...without('noGroup'), 'noGroup'] : without('noGroup'));
    },
    toggle: (trait) => setOnly(only.includes(trait) ? without(trait) : [...only, trait]),
    showOnly(text) {
      setSearch(text);
      setStatus(undefined);
      setGroup(undefined);
      setOnly([]);
    },
  };
}

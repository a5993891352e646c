import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, type TintTone } from '@/components/ui/Pill';
import { useRosterWords } from '@/hooks/rosterWords';
import type { RosterEntry, Whereabouts } from '@/types/roster';
import { whereaboutsOf } from '@/utils/roster';

const TONES: Record<Whereabouts, TintTone> = {
  expected: 'action',
  onTheWay: 'warning',
  onSite: 'success',
  away: 'warning',
  gone: 'secondary',
};

function toneOf(entry: RosterEntry): TintTone {
  const whereabouts = whereaboutsOf(entry);
  return !whereabouts || entry.didNotBoard ? 'danger' : TONES[whereabouts];
}

export function RosterTags({ entry, timeZone }: { entry: RosterEntry; timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const place = useRosterWords(timeZone).place(entry);
  return (
    <>
      {entry.status === 'pending' && <Pill tone="warning" label={t('roster.statuses.pending')} />}
      {place !== '' && <Pill tone={toneOf(entry)} label={place} />}
      {entry.likelyDuplicate && <Pill tone="warning" label={t('roster.duplicate')} />}
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, type TintTone } from '@/components/ui/Pill';
import type { HouseholdMember } from '@/types/gate';

type Person = Pick<HouseholdMember, 'status' | 'presence' | 'didNotBoard'>;

const TONES = {
  confirmed: 'action',
  onSite: 'success',
  away: 'warning',
  gone: 'secondary',
  didNotBoard: 'danger',
  pending: 'warning',
  cancelled: 'danger',
} satisfies Record<string, TintTone>;

function stateOf({ status, presence, didNotBoard }: Person): keyof typeof TONES {
  if (status === 'cancelled' || (status === 'pending' && presence === 'expected')) return status;
  if (presence !== 'expected') return presence;
  return didNotBoard ? 'didNotBoard' : 'confirmed';
}

export function PersonState({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation();
  const state = stateOf(person);
  return <Pill tone={TONES[state]} label={t(`roster.statuses.${state}`)} />;
}

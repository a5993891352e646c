import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeTag } from '@/components/travel/RideNotices';
import { Pill } from '@/components/ui/Pill';
import type { Camp } from '@/types/camps';

export function CampTags({ camp: { id, status, placesLeft, role, mine } }: { camp: Camp }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {status !== 'open' && <Pill tone="secondary" label={t(`camp.statuses.${status}`)} />}
      {status === 'open' && placesLeft > 0 && <Pill label={t('camp.placesLeft', { count: placesLeft })} />}
      {status === 'open' && placesLeft <= 0 && <Pill tone="danger" label={t('camp.full')} />}
      {mine && <Pill tone={role === 'visitor' ? 'warning' : 'success'} label={t(`camp.roles.${role}`)} />}
      <NoticeTag campId={id} />
    </>
  );
}

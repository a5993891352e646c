import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CampScreen } from '@/components/camps/CampScreen';
import { RegistrationForm } from '@/components/registrations/RegistrationForm';
import { Loaded } from '@/components/ui/Loaded';
import { useFamily } from '@/hooks/account';
import { usePlaces } from '@/hooks/camps';
import { bothLoaded } from '@/hooks/lists';
import type { ScreenProps } from '@/types/navigation';

export function RegistrationScreen({ route: { params } }: ScreenProps<'Registration'>): ReactNode {
  const { t } = useTranslation();
  const household = bothLoaded(useFamily(), usePlaces(params.campId));
  return (
    <CampScreen campId={params.campId} title={t('registration.title')}>
      {(camp) => (
        <Loaded from={household}>
          {([family, places]) => <RegistrationForm camp={camp} family={family} places={places} />}
        </Loaded>
      )}
    </CampScreen>
  );
}

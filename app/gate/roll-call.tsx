import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CampScreen } from '@/components/camps/CampScreen';
import { RollCallList } from '@/components/rollCalls/RollCallList';
import { RollCallOptions } from '@/components/rollCalls/RollCallOptions';
import { Loaded } from '@/components/ui/Loaded';
import { useRollCall } from '@/hooks/rollCalls';
import type { ScreenProps } from '@/types/navigation';

export function RollCallScreen({
  route: {
    params: { campId, id },
  },
}: ScreenProps<'RollCall'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rollCall = useRollCall(campId, id);
  const [isManaging, setManaging] = useState(false);
  return (
    <CampScreen
      campId={campId}
      onlyFor="organizers"
      title={rollCall.data?.title ?? t('scanner.rollCall.mode')}
      organizerCommand={{
        icon: 'ellipsis-horizontal',
        label: t('rollCall.options'),
        onPress: () => setManaging(true),
      }}
    >
      {({ timeZone }) => (
        <Loaded from={rollCall}>
          {(details) => (
            <>
              <RollCallList
                rollCall={details}
                staff="organizer"
                timeZone={timeZone}
                onScan={() => navigation.navigate('Scanner', { campId }, { pop: true })}
              />
              {isManaging && (
                <RollCallOptions
                  rollCall={details}
                  onClose={() => setManaging(false)}
                  onDeleted={navigation.goBack}
                />
              )}
            </>
          )}
        </Loaded>
      )}
    </CampScreen>
  );
}

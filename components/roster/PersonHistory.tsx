import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/ui/Loaded';
import { SectionTitle, Text } from '@/components/ui/Text';
import { useHistory } from '@/hooks/roster';
import { useLanguage } from '@/stores/preferences';
import type { Camp } from '@/types/camps';
import type { RegistrationMove, SeatMove } from '@/types/moves';
import { formatMoment } from '@/utils/campTime';
import { joinDetails } from '@/utils/joinDetails';

function Step({ move, timeZone }: { move: RegistrationMove | SeatMove; timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { why, at, comment, byName, byPass } = move;
  const particulars =
    'direction' in move
      ? t(`travel.directions.${move.direction}`)
      : move.leftWith && t('roster.leftWith', { name: move.leftWith });
  const author =
    byName !== null &&
    t(byPass ? 'scanLog.byPass' : 'scanLog.by', { name: byName || t('common.deletedPerson') });
  return (
    <View role="listitem" className="flex-row gap-3 px-4">
      <View className="w-9 items-center">
        <View className="mt-1.5 h-2.5 w-2.5 rounded-full bg-accent" />
        <View className="mt-1.5 w-0.5 flex-1 bg-line" />
      </View>
      <View className="flex-1 pb-3">
        <Text variant="label">{joinDetails(t(`moves.${why}`), particulars)}</Text>
        {comment ? <Text variant="small">{comment}</Text> : null}
        <Text variant="small" tone="secondary">
          {joinDetails(formatMoment(at, timeZone, language), author)}
        </Text>
      </View>
    </View>
  );
}

/** What happened to a person's registration and seats, the latest first. */
export function PersonHistory({ camp, id }: { camp: Camp; id: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('desk.history')}</SectionTitle>
      <Loaded from={useHistory(camp.id, id)}>
        {({ items, seats }) => (
          <View role="list">
            {[...items, ...seats]
              .sort((a, b) => (a.id < b.id ? 1 : -1))
              .map((move) => (
                <Step key={move.id} move={move} timeZone={camp.timeZone} />
              ))}
          </View>
        )}
      </Loaded>
    </>
  );
}

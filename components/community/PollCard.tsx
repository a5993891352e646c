import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bar } from '@/components/ui/Bar';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLanguage } from '@/stores/preferences';
import { queueVote, useUncountedVotes } from '@/stores/votes';
import { colors } from '@/theme/tokens';
import type { Poll } from '@/types/community';
import { formatMoment } from '@/utils/campTime';
import { joinDetails } from '@/utils/joinDetails';

export function PollCard({
  poll,
  timeZone,
  onEdit,
}: {
  poll: Poll;
  timeZone: string;
  onEdit?(): void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const uncounted = useUncountedVotes(({ votes }) => votes.find(({ pollId }) => pollId === poll.id));
  const waiting = uncounted?.wasLate ? undefined : uncounted;
  const choice = waiting?.optionIndex ?? poll.myVote;
  const total = poll.tally.reduce((sum, count) => sum + count, 0);
  const isClosed = poll.state === 'closed';
  const closing = isClosed
    ? t('polls.states.closed')
    : poll.closesAt && t('polls.closes', { moment: formatMoment(poll.closesAt, timeZone, language) });

  return (
    <View className="gap-2 border-b border-line bg-surface p-4">
      <View className="flex-row items-center">
        <Text variant="heading" className="flex-1">
          {poll.question}
        </Text>
        {onEdit && <IconButton icon="create-outline" label={t('polls.edit')} onPress={onEdit} />}
      </View>
      <View role="radiogroup" aria-label={poll.question} className="gap-2">
        {poll.options.map((option, index) => {
          const count = poll.tally[index] ?? 0;
          return (
            <Touchable
              key={index}
              role="radio"
              aria-checked={index === choice}
              aria-label={`${option}, ${t('polls.votes', { count })}`}
              disabled={isClosed}
              onPress={() => queueVote(poll.id, index)}
              className={`gap-2 rounded-xl border p-3 ${index === choice ? 'border-accent bg-tint' : 'border-line'}`}
            >
              <View className="flex-row items-center gap-2">
                <Icon
                  name={index === choice ? 'radio-button-on' : 'radio-button-off'}
                  color={index === choice ? colors.action : colors.secondary}
                />
                <Text className="flex-1">{option}</Text>
                <Text variant="label" tone="secondary">
                  {count}
                </Text>
              </View>
              <Bar share={count / (total || 1)} />
            </Touchable>
          );
        })}
      </View>
      <Text variant="label" tone={waiting ? 'warning' : 'secondary'}>
        {waiting ? t('polls.waiting') : joinDetails(t('polls.votes', { count: total }), closing)}
      </Text>
      {uncounted?.wasLate && <Note tone="warning" text={t('polls.tooLate')} />}
    </View>
  );
}

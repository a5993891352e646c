import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMyId } from '@/hooks/account';
import { UNSENT } from '@/hooks/useChat';
import { useLanguage } from '@/stores/preferences';
import type { Camp } from '@/types/camps';
import type { ChatMessage } from '@/types/community';
import { clockInZone, dayInZone, formatDay } from '@/utils/campTime';

interface Props {
  message: ChatMessage;
  /** When the message above was written. */
  earlierAt: string | undefined;
  camp: Camp;
  onChoose(message: ChatMessage): void;
}

export const Bubble = memo(function Bubble({
  message,
  earlierAt,
  camp: { role, timeZone },
  onChoose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { id, text, deleted, userName, createdAt } = message;
  const isMine = message.userId === useMyId();
  const canDelete = !deleted && id !== UNSENT && (isMine || role === 'organizer');
  const Body = canDelete ? Touchable : View;
  const day = dayInZone(createdAt, timeZone);
  return (
    <View className="px-3 py-0.5">
      {(!earlierAt || dayInZone(earlierAt, timeZone) !== day) && (
        <View className="items-center py-2">
          <Pill tone="secondary" label={formatDay(day, language, 'weekday')} />
        </View>
      )}
      <Body
        onPress={canDelete ? () => onChoose(message) : undefined}
        className={`max-w-[85%] rounded-xl px-3 py-1.5 ${isMine ? 'self-end bg-ownBubble' : 'self-start bg-surface'}`}
      >
        {!isMine && !deleted && (
          <Text variant="label" tone="action">
            {userName}
          </Text>
        )}
        <Text tone={deleted ? 'secondary' : 'ink'}>{deleted ? t('chat.deleted') : text}</Text>
        <Text variant="caption" tone="secondary" className="self-end">
          {id === UNSENT ? t('chat.sending') : clockInZone(createdAt, timeZone)}
        </Text>
      </Body>
    </View>
  );
});

import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, View } from 'react-native';
import { ActionRow } from '@/components/ui/ActionRow';
import { IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Input } from '@/components/ui/Input';
import { Loaded } from '@/components/ui/Loaded';
import { FailureNote } from '@/components/ui/Note';
import { RowList } from '@/components/ui/Scroller';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Chat } from '@/hooks/useChat';
import { useIsOffline } from '@/stores/reachability';
import { colors } from '@/theme/tokens';
import type { Camp } from '@/types/camps';
import type { ChatMessage } from '@/types/community';
import { Bubble } from './Bubble';

export function Conversation({ camp, chat }: { camp: Camp; chat: Chat }): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<ChatMessage>();
  const close = (): void => setChosen(undefined);
  const cannotSend = useIsOffline() || chat.isSending || chat.draft.trim() === '';
  const list = useRef<FlatList<ChatMessage>>(null);

  function send(): void {
    chat.send();
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <View className={`flex-1 ${chat.messages.data?.length ? 'bg-chatGround' : ''}`}>
        <Loaded from={chat.messages}>
          {(messages) =>
            messages.length === 0 ? (
              <EmptyState icon="chatbubbles-outline" text={t('chat.empty')} />
            ) : (
              <RowList
                inverted
                ref={list}
                data={messages}
                contentContainerClassName="py-2"
                onEndReached={chat.messages.loadMore}
                renderItem={({ item, index }) => (
                  <Bubble
                    message={item}
                    earlierAt={messages[index + 1]?.createdAt}
                    camp={camp}
                    onChoose={setChosen}
                  />
                )}
              />
            )
          }
        </Loaded>
      </View>
      <View className="gap-2 border-t border-line bg-surface p-2">
        <FailureNote error={chat.sendError} />
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Input
              multiline
              label={t('chat.message')}
              placeholder={t('chat.message')}
              contentStyle={{ maxHeight: 120 }}
              value={chat.draft}
              onChange={chat.setDraft}
            />
          </View>
          <IconButton
            icon="send"
            label={t('chat.send')}
            color={colors.surface}
            ground={colors.success}
            disabled={cannotSend}
            onPress={send}
          />
        </View>
      </View>
      {chosen && (
        <Sheet title={t('chat.message')} onClose={close}>
          <Text tone="secondary" numberOfLines={3} className="px-4 pb-2">
            {chosen.text}
          </Text>
          <ActionRow
            destructive
            icon="trash-outline"
            label={t('chat.delete')}
            perform={() => chat.erase(chosen.id)}
            onDone={close}
          />
        </Sheet>
      )}
    </>
  );
}

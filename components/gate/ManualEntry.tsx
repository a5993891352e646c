import { useFocusEffect } from '@react-navigation/native';
import { memo, type ReactNode, type Ref, useCallback, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { onStrayTyping } from '@/device/page';
import type { Desk } from '@/hooks/useScanDesk';
import { colors } from '@/theme/tokens';
import { looksLikeNumber } from '@/utils/ticketCode';

export interface EntryField {
  /** Puts back text that was sent with a typo. */
  correct(typed: string): void;
}

interface Props {
  onEnter: Desk['present'];
  autoFocus?: boolean;
  onSearch?(): void;
  ref: Ref<EntryField>;
}

/** For a person and for a USB or Bluetooth reader alike: Enter sends and clears, and a reader keeps the focus. */
export const ManualEntry = memo(function ManualEntry({
  onEnter,
  autoFocus,
  onSearch,
  ref,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const field = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({
    correct(typed) {
      setText(typed);
      field.current?.focus();
    },
  }));
  useFocusEffect(useCallback(() => onStrayTyping(() => field.current?.focus()), []));

  function submit(entered: string): void {
    setText('');
    // A number comes from a person, whose keyboard would hide the answer.
    if (looksLikeNumber(entered)) Keyboard.dismiss();
    if (entered.trim()) onEnter(entered, 'typed');
  }

  return (
    <View className="flex-row items-center gap-2 border-y border-line bg-surface px-4 py-2">
      <View className="flex-1">
        <Input
          ref={field}
          label={t('scanner.manual')}
          placeholder={t('scanner.manual')}
          autoFocus={autoFocus}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          blurOnSubmit={false}
          enterKeyHint="send"
          value={text}
          onChange={setText}
          // A reader types faster than state follows, so take the text from the event.
          onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
        />
      </View>
      {onSearch && text === '' ? (
        <IconButton
          icon="search"
          label={t('scanner.lookUp.title')}
          color={colors.action}
          ground={colors.tint}
          onPress={onSearch}
        />
      ) : (
        <IconButton
          icon="arrow-forward"
          label={t('scanner.submit')}
          color={colors.surface}
          ground={colors.action}
          onPress={() => submit(text)}
        />
      )}
    </View>
  );
});

import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { noteTap } from '@/stores/lastTap';
import { IconButton } from './Button';
import { TapShield } from './PressGuards';
import { Scroller } from './Scroller';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
}

export function Sheet({ title, onClose, children, footer }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={useIsFocused()}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-black/50">
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(event) => {
            noteTap(event);
            onClose();
          }}
          className="flex-1"
          style={{ minHeight: top + 24 }}
        />
        <View
          className="w-full max-w-2xl shrink self-center rounded-t-3xl bg-surface"
          style={{ paddingBottom: bottom }}
        >
          <View className="mt-2 h-1 w-10 self-center rounded-full bg-line" />
          <View className="flex-row items-center py-1 pl-4 pr-2">
            <Text role="heading" aria-level={2} variant="title" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <Scroller contentContainerClassName="pb-3">{children}</Scroller>
          {footer}
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

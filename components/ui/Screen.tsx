import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ReadOnlyBanner } from '@/components/operations/ReadOnlyBanner';
import { useSession } from '@/stores/session';
import { colors } from '@/theme/tokens';
import { type Command, IconButton } from './Button';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';

export interface ScreenFrame {
  title: string;
  subtitle?: string;
  /** A tab has no back arrow, and the tab bar keeps it clear of the home bar. */
  isTab?: boolean;
  /** Uses a laptop's whole width, as for a table. */
  isWide?: boolean;
  command?: Command | false;
  /** For a screen with none behind it. */
  onBack?(): void;
}

export function Screen({
  title,
  subtitle,
  isTab,
  isWide,
  command,
  onBack,
  children,
}: ScreenFrame & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  // On the web, a tab behind another could still be reached with the keyboard.
  const isCovered = !useIsFocused() && isTab;
  const demoLabel = useSession(({ isDemo }) => isDemo) && (
    <View className="rounded-full bg-warningTint px-[10px] py-[4px]">
      <Text variant="caption" tone="warning" size={12}>
        {t('common.demo')}
      </Text>
    </View>
  );
  return (
    <KeyboardAvoidingView behavior="padding" className={`flex-1 bg-page ${isCovered ? 'invisible' : ''}`}>
      <LinearGradient colors={[colors.headerTop, colors.headerBottom]} style={{ paddingTop: top }}>
        <View className="min-h-[56px] flex-row items-center gap-[4px] px-[8px]">
          {isTab ? (
            <View className="min-w-[64px] items-start">{demoLabel}</View>
          ) : (
            <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack ?? navigation.goBack} />
          )}
          <View className={`flex-1 py-1 ${isTab ? 'items-center' : ''}`}>
            <Text
              role="heading"
              variant={isTab ? 'title' : 'heading'}
              size={isTab ? 20 : 17}
              numberOfLines={2}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" tone="secondary" size={12} numberOfLines={2}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {!isTab && demoLabel}
          <View className={isTab ? 'min-w-[64px] items-end' : ''}>
            {command && <IconButton color={colors.action} {...command} />}
          </View>
        </View>
      </LinearGradient>
      <OfflineBanner />
      <ReadOnlyBanner />
      <View
        role="main"
        className={`w-full flex-1 self-center ${isWide ? 'max-w-screen-2xl' : 'max-w-2xl'}`}
        style={{ paddingBottom: isTab ? 0 : bottom }}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

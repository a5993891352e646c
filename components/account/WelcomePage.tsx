import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Scroller } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/tokens';

interface Props {
  icon: IconName;
  title: string;
  lead: string;
  children: ReactNode;
}

export function WelcomePage({ icon, title, lead, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-surface">
      <Scroller
        style={{ marginTop: top, marginBottom: bottom }}
        contentContainerClassName="grow justify-center px-4 py-6"
      >
        <View role="main" className="w-full max-w-md gap-4 self-center">
          <View className="mb-2 items-center gap-2">
            <View className="mb-2 h-20 w-20 items-center justify-center rounded-3xl bg-action">
              <Icon name={icon} size={44} color={colors.surface} />
            </View>
            <Text role="heading" aria-level={1} variant="hero" size={24} className="text-center">
              {title}
            </Text>
            <Text tone="secondary" className="text-center">
              {lead}
            </Text>
          </View>
          {children}
        </View>
      </Scroller>
    </KeyboardAvoidingView>
  );
}

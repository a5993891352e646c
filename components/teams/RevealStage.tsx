import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { TimedReveal } from '@/hooks/reveal';
import { useNow } from '@/hooks/useNow';
import { colors } from '@/theme/tokens';
import { COUNTDOWN_MS, type Team } from '@/types/community';

/** A disc that springs into view, or simply appears for someone who asked for less motion. */
function Medallion({ color, children }: { color: string; children: ReactNode }): ReactNode {
  const [scale] = useState(() => new Animated.Value(1));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (isReduced) return;
      scale.setValue(0.7);
      Animated.spring(scale, { toValue: 1, friction: 5, useNativeDriver: true }).start();
    });
  }, [scale]);
  return (
    <Animated.View testID="medallion" style={{ transform: [{ scale }] }}>
      <View className="h-48 w-48 items-center justify-center rounded-full" style={{ backgroundColor: color }}>
        {children}
      </View>
    </Animated.View>
  );
}

function Countdown({ endsAt }: { endsAt: number }): ReactNode {
  const seconds = Math.ceil(Math.max(0, Math.min(COUNTDOWN_MS, endsAt - useNow(100))) / 1000);
  return (
    <Medallion key={seconds} color={colors.action}>
      <Text role="timer" variant="giant" tone="surface" allowFontScaling={false}>
        {seconds}
      </Text>
    </Medallion>
  );
}

export function RevealStage({ reveal, teams }: { reveal: TimedReveal; teams: Team[] }): ReactNode {
  const { t } = useTranslation();
  if (reveal.state === 'idle') return <EmptyState icon="trophy-outline" text={t('reveal.idle')} />;
  const winner = teams.find(({ id }) => id === reveal.winnerTeamId);
  return (
    <View className="items-center gap-6">
      <Text variant="title" tone="secondary">
        {t(winner ? 'reveal.winner' : 'reveal.countdown')}
      </Text>
      {winner ? (
        <Medallion color={winner.color}>
          <Icon name="trophy" size={96} color={colors.surface} />
        </Medallion>
      ) : (
        <Countdown endsAt={reveal.endsAt} />
      )}
      <Text variant="hero" aria-live="assertive" className="min-h-8 text-center">
        {winner?.name}
      </Text>
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { AttemptWords } from '@/hooks/describeAttempt';
import { colors } from '@/theme/tokens';
import { SIGNAL_STYLES } from './signalStyles';

interface Props {
  words: AttemptWords;
  onClose(): void;
}

// A longer headline in the largest type would push what to do next off a small screen.
const SHORT_HEADLINE = 15;

export function VerdictBanner({ words: { signal, headline, name, detail }, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { icon, ground, onGround } = SIGNAL_STYLES[signal];
  return (
    <View
      role="alert"
      testID={`verdict-${signal}`}
      className={`min-h-[80px] flex-row items-center pl-3 ${ground}`}
    >
      <Icon name={icon} size={44} color={colors[onGround]} />
      <View className="flex-1 py-2.5 pl-2">
        <Text variant="hero" tone={onGround} size={headline.length <= SHORT_HEADLINE ? 24 : 20}>
          {headline}
        </Text>
        {name ? (
          <Text variant="strong" tone={onGround} size={20}>
            {name}
          </Text>
        ) : null}
        {detail ? (
          <Text variant="label" tone={onGround}>
            {detail}
          </Text>
        ) : null}
      </View>
      <View className="self-start">
        <IconButton icon="close" label={t('scanner.dismiss')} color={colors[onGround]} onPress={onClose} />
      </View>
    </View>
  );
}

/** A verdict that is opened again has no coloured ground, so that nobody is waved through on it. */
export function EarlierVerdict({
  words: { signal, headline, name, detail },
  time,
  onClose,
}: Props & { time: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View testID="earlier-verdict" className="flex-row items-center border-b border-line pl-3">
      <Icon name="time-outline" size={44} color={colors.faint} />
      <View className="flex-1 py-2.5 pl-2">
        <Text variant="caption" tone="secondary">
          {t('scanner.earlierAt', { time })}
        </Text>
        {name ? <Text variant="heading">{name}</Text> : null}
        <Text variant="strong" tone={SIGNAL_STYLES[signal].tone}>
          {headline}
        </Text>
        {detail ? (
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      <View className="self-start">
        <IconButton icon="close" label={t('scanner.dismiss')} onPress={onClose} />
      </View>
    </View>
  );
}

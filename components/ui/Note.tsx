import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFailureText } from '@/hooks/useFailureText';
import { colors } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { TINTS, type TintTone } from './Pill';
import { InSight } from './Scroller';
import { Text } from './Text';

interface Props {
  text: string;
  tone?: TintTone;
  icon?: IconName;
}

export function Note({ text, tone = 'action', icon = 'information-circle-outline' }: Props): ReactNode {
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      className={`flex-row gap-2 rounded-xl p-3 ${TINTS[tone]}`}
    >
      <Icon name={icon} color={colors[tone]} />
      <Text variant="label" tone={tone} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function FailureNote({ error }: { error: Error | null }): ReactNode {
  const failureText = useFailureText();
  return (
    error && (
      <InSight reason={error}>
        <Note tone="danger" text={failureText(error)} />
      </InSight>
    )
  );
}

/** One line of a record's details. */
export function Fact({ icon, text }: { icon: IconName; text: string | null | undefined }): ReactNode {
  if (!text) return null;
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} />
      <Text variant="small" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { ScrollerContext } from './Scroller';
import { Text } from './Text';

interface Props {
  text: string;
  yesLabel: string;
  isBusy?: boolean;
  onYes(): void;
  onNo(): void;
}

/** Asked in place rather than in a dialog, so that it also works inside a sheet. */
export function Question({ text, yesLabel, isBusy, onYes, onNo }: Props): ReactNode {
  const { t } = useTranslation();
  const scroller = useContext(ScrollerContext);
  return (
    <View
      className="gap-2 border-y border-line bg-surface p-4"
      onLayout={() => scroller?.current?.scrollToEnd({ animated: false })}
    >
      <Text role="alert" aria-live="assertive" className="mb-1">
        {text}
      </Text>
      <Button kind="danger" label={yesLabel} isBusy={isBusy} onPress={onYes} />
      <Button kind="soft" label={t('common.goBack')} onPress={onNo} />
    </View>
  );
}

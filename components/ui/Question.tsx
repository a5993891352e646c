import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { BriefCover } from './PressGuards';
import { InSight } from './Scroller';
import { Text } from './Text';

interface Props {
  text: string;
  yesLabel: string;
  /** Yes loses nothing. */
  isHarmless?: boolean;
  isBusy?: boolean;
  onYes(): void;
  onNo(): void;
}

/** Asked in place rather than in a dialog, so that it also works inside a sheet. */
export function Question({ text, yesLabel, isHarmless, isBusy, onYes, onNo }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <InSight reason={text} className="gap-2 border-y border-line bg-surface p-4">
      <Text role="alert" aria-live="assertive" className="mb-1">
        {text}
      </Text>
      <Button kind={isHarmless ? 'filled' : 'danger'} label={yesLabel} isBusy={isBusy} onPress={onYes} />
      <Button kind="soft" label={t('common.goBack')} onPress={onNo} />
      <BriefCover />
    </InSight>
  );
}

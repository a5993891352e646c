import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { type ActionOptions, useAction } from '@/hooks/useAction';
import { MenuRow, type MenuRowProps } from './MenuRow';
import { FailureNote } from './Note';
import { Question } from './Question';

interface Props extends Omit<MenuRowProps, 'onPress' | 'isBusy'>, ActionOptions<unknown> {
  perform(attemptId: string): Promise<unknown>;
  /** Asked before anything is done. */
  question?: string;
  /** By default the row's own label. */
  yesLabel?: string;
  isHarmless?: boolean;
}

/** A menu row that does something, and shows that it is busy or why it failed. */
export function ActionRow({
  perform,
  question,
  yesLabel,
  isHarmless,
  refresh,
  onDone,
  ...row
}: Props): ReactNode {
  const [isAsking, setAsking] = useState(false);
  const { run, isBusy, error } = useAction((_: void, attemptId) => perform(attemptId), {
    refresh,
    onDone(result) {
      setAsking(false);
      onDone?.(result);
    },
  });
  return (
    <>
      {isAsking && question ? (
        <Question
          text={question}
          yesLabel={yesLabel ?? row.label}
          isHarmless={isHarmless}
          isBusy={isBusy}
          onYes={run}
          onNo={() => setAsking(false)}
        />
      ) : (
        <MenuRow {...row} isBusy={isBusy} onPress={question ? () => setAsking(true) : run} />
      )}
      {error && (
        <View className="bg-surface px-4 py-2">
          <FailureNote error={error} />
        </View>
      )}
    </>
  );
}

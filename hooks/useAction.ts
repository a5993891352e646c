import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { failedWith } from '@/api/failure';
import { newAttemptId } from '@/device/attemptId';
import { refetchLists } from '@/stores/cache';
import type { Topic } from '@/types/events';

export interface ActionOptions<Result> {
  /** The lists that the action changes. */
  refresh?: Topic[];
  onDone?(result: Result): void;
}

export interface Action<Input> {
  run(input: Input): void;
  isBusy: boolean;
  error: Error | null;
}

const refreshTopics = (topics: Topic[]): Promise<unknown> =>
  Promise.all(topics.map((topic) => refetchLists([topic])));

/**
 * A change on the server. It is done once its lists are fresh, and presses meanwhile do nothing.
 * `attemptId` stays the same until a try is known to be saved, so that one whose reply was lost counts once.
 */
export function useAction<Input = void, Result = unknown>(
  perform: (input: Input, attemptId: string) => Promise<Result>,
  { refresh = [], onDone }: ActionOptions<Result> = {},
): Action<Input> {
  const isRunning = useRef(false);
  const attemptId = useRef<string>(undefined);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: Input) => perform(input, (attemptId.current ??= newAttemptId())),
    async onSuccess(result) {
      await refreshTopics(refresh);
      onDone?.(result);
    },
    // A refusal often means that the screen was out of date.
    onError: () => void refreshTopics(refresh),
    onSettled(_result, failure) {
      if (!failure || failedWith(failure, 'attempt_changed')) attemptId.current = undefined;
      isRunning.current = false;
    },
  });

  function run(input: Input): void {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(input);
  }

  return { run, isBusy: isPending, error };
}

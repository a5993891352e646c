import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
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

/** A change on the server. It is done once its lists are fresh, and presses meanwhile do nothing. */
export function useAction<Input = void, Result = unknown>(
  perform: (input: Input) => Promise<Result>,
  { refresh = [], onDone }: ActionOptions<Result> = {},
): Action<Input> {
  const isRunning = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: perform,
    async onSuccess(result) {
      await refreshTopics(refresh);
      onDone?.(result);
    },
    // A refusal often means that the screen was out of date.
    onError: () => void refreshTopics(refresh),
    onSettled() {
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

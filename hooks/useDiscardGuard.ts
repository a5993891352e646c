import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

export interface DiscardGuard {
  /** Set while the user is being asked. It leaves, and loses what was typed. */
  discard: (() => void) | undefined;
  stay(): void;
  leave(go: () => void): void;
}

/** Holds back whatever would lose typed text, the Back button included, until the user agrees. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [asked, setAsked] = useState<{ go: () => void }>();
  usePreventRemove(isDirty, ({ data }) => setAsked({ go: () => navigation.dispatch(data.action) }));
  return {
    discard: asked?.go,
    stay: () => setAsked(undefined),
    leave: (go) => (isDirty ? setAsked({ go }) : go()),
  };
}

import { useEffect, useEffectEvent } from 'react';
import { useLiveConnection } from '@/contexts/LiveConnection';
import type { LiveEventName, LiveEvents } from '@/types/events';

export function useLiveEvent<Name extends LiveEventName>(
  event: Name,
  handler: (payload: LiveEvents[Name]) => void,
): void {
  const connection = useLiveConnection();
  const handle = useEffectEvent(handler);
  useEffect(() => connection.on(event, (payload) => handle(payload)), [connection, event]);
}

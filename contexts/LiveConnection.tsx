import { focusManager } from '@tanstack/react-query';
import { createContext, type ReactNode, useContext, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { createLiveConnection, type LiveConnection } from '@/api/socket';
import { watchNetwork } from '@/device/network';
import { useReachability } from '@/stores/reachability';

const LiveContext = createContext<LiveConnection | null>(null);

/** Holds the one connection of a session or a gate pass. */
export function LiveProvider({ token, children }: { token: string; children: ReactNode }): ReactNode {
  const connection = useMemo(() => createLiveConnection(token), [token]);

  useEffect(() => {
    connection.open();
    const stopWatching = watchNetwork((hasNetwork) => {
      useReachability.setState({ hasNetwork });
      connection.reopen();
    });
    const foreground = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active' && useReachability.getState().server === 'unreachable') connection.reopen();
    });
    return () => {
      stopWatching();
      foreground.remove();
      connection.close();
    };
  }, [connection]);

  return <LiveContext value={connection}>{children}</LiveContext>;
}

export function useLiveConnection(): LiveConnection {
  const connection = useContext(LiveContext);
  if (!connection) throw new Error('Live updates need a LiveProvider');
  return connection;
}

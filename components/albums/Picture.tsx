import { Image } from 'expo-image';
import { memo, type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sessionHeaders } from '@/api/http';
import { Icon } from '@/components/ui/Icon';
import { SERVER_URL } from '@/device/serverUrl';
import { useIsOffline } from '@/stores/reachability';

const RETRY_MS = 4000;

interface Props {
  path: string;
  label?: string;
  fit?: 'cover' | 'contain';
}

/** Fills its parent, so that the box is fixed before the picture arrives. One that failed is asked for again. */
export const Picture = memo(function Picture({ path, label = '', fit = 'cover' }: Props): ReactNode {
  const source = useMemo(() => ({ uri: SERVER_URL + path, headers: sessionHeaders() }), [path]);
  const isOffline = useIsOffline();
  const [failedPath, setFailedPath] = useState<string>();
  useEffect(() => {
    if (!failedPath || isOffline) return undefined;
    const retry = setTimeout(() => setFailedPath(undefined), RETRY_MS);
    return () => clearTimeout(retry);
  }, [failedPath, isOffline]);

  if (failedPath === path) {
    return (
      <View className="absolute inset-0 items-center justify-center">
        <Icon name="cloud-offline-outline" size={28} />
      </View>
    );
  }
  return (
    <Image
      onError={() => setFailedPath(path)}
      source={source}
      recyclingKey={path}
      accessibilityLabel={label}
      contentFit={fit}
      style={StyleSheet.absoluteFill}
    />
  );
});

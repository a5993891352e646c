import { Image } from 'expo-image';
import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { sessionHeaders } from '@/api/http';
import { SERVER_URL } from '@/device/serverUrl';

interface Props {
  path: string;
  label?: string;
  fit?: 'cover' | 'contain';
}

/** Fills its parent, so that the box is fixed before the picture arrives. */
export const Picture = memo(function Picture({ path, label = '', fit = 'cover' }: Props): ReactNode {
  const source = useMemo(() => ({ uri: SERVER_URL + path, headers: sessionHeaders() }), [path]);
  return (
    <Image
      source={source}
      recyclingKey={path}
      accessibilityLabel={label}
      contentFit={fit}
      style={StyleSheet.absoluteFill}
    />
  );
});

import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MOMENT_MS, useLastTap } from '@/stores/lastTap';

const FINGER_SIZE = 64;
const styles = StyleSheet.create({ layer: { overflow: 'hidden', pointerEvents: 'box-none' } });

/**
 * Covers the spot that was just pressed, so that the second half of a double tap cannot reach whatever has
 * appeared there. It goes last in the app and in each modal, which is a window of its own.
 */
export function TapShield(): ReactNode {
  const { point } = useLastTap();
  useEffect(() => {
    const timer = point && setTimeout(() => useLastTap.setState({ point: undefined }), MOMENT_MS);
    return () => clearTimeout(timer);
  }, [point]);
  if (!point) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <View
        collapsable={false}
        style={{
          left: point.x - FINGER_SIZE / 2,
          top: point.y - FINGER_SIZE / 2,
          width: FINGER_SIZE,
          height: FINGER_SIZE,
        }}
      />
    </View>
  );
}

/** Covers its parent for a moment after it mounts. It is for what appears by itself, as a verdict does. */
export function BriefCover(): ReactNode {
  const [isOver, setOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOver(true), MOMENT_MS);
    return () => clearTimeout(timer);
  }, []);
  return !isOver && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

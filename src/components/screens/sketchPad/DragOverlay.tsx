import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import type { Point } from '../../../utils/geometry/point';
import { Text } from '../../ui/Text';

const HALO_SIZE_PT = 48;
const READOUT_OFFSET_PT = 104;
/** The readout overlaps the header when the finger is at the top of the canvas. */
const MIN_READOUT_Y_PT = -48;

interface DragOverlayProps {
  fingerPosition: SharedValue<Point>;
  isValid: boolean;
  /** Null while the handle springs back. */
  readout: string | null;
}

/** The handle under the finger and the readout above it, both positioned on the UI thread. */
export function DragOverlay({ fingerPosition, isValid, readout }: DragOverlayProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isValid ? colors.accent : colors.canvasError;
  const handleStyle = useAnimatedStyle(() => {
    const { x, y } = fingerPosition.get();
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const readoutStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: Math.max(MIN_READOUT_Y_PT, fingerPosition.get().y - READOUT_OFFSET_PT) },
    ],
  }));

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View style={[styles.handle, handleStyle]}>
        <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor }]} />
        <View style={[styles.dot, { backgroundColor }]} />
      </Animated.View>
      {readout !== null && (
        <Animated.View style={[styles.readout, { backgroundColor }, readoutStyle]}>
          <Text variant="button" color="onAccent">
            {readout}
          </Text>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', pointerEvents: 'none' },
  handle: {
    position: 'absolute',
    top: -HALO_SIZE_PT / 2,
    left: -HALO_SIZE_PT / 2,
    width: HALO_SIZE_PT,
    height: HALO_SIZE_PT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { borderRadius: HALO_SIZE_PT / 2, opacity: 0.3 },
  dot: { width: 20, height: 20, borderRadius: 10 },
  readout: { paddingHorizontal: 16, paddingVertical: 7, borderRadius: 10 },
});

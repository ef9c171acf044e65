import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Svg } from 'react-native-svg';
import { styled } from 'styled-components/native';
import type { Drawing, DrawingContext } from '../../utils/drawing/drawing';
import { findNearestTargetId } from '../../utils/drawing/hitTest';
import { measureText } from '../../utils/drawing/measureText';
import { useFormatter } from '../ui/FormatterContext';
import { CORNER_RADIUS } from '../ui/theme';
import { BlueprintGrid } from './BlueprintGrid';
import { DrawingEntities } from './DrawingEntities';

interface DrawingCanvasProps {
  height: number;
  accessibilityLabel: string;
  /** Runs again whenever its identity changes. Highlighting does not run it. */
  createDrawing: (context: DrawingContext) => Drawing;
  highlightedTargetIds?: readonly string[];
  onTargetPress?: (targetId: string) => void;
}

const Canvas = styled.View`
  align-self: stretch;
  overflow: hidden;
  border-radius: ${CORNER_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.canvas};
`;

export function DrawingCanvas({
  height,
  accessibilityLabel,
  createDrawing,
  highlightedTargetIds,
  onTargetPress,
}: DrawingCanvasProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [width, setWidth] = useState(0);
  const pressLocation = useRef({ x: 0, y: 0 });

  const drawing = useMemo(() => {
    const viewport = { widthPt: width, heightPt: height };
    return width > 0 ? createDrawing({ viewport, translate: t, formatter, measureText }) : null;
  }, [createDrawing, width, height, t, formatter]);

  // The target is where the touch began: a finger drifts before it lifts.
  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    pressLocation.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
  }

  function handlePress(): void {
    const targetId = drawing && findNearestTargetId(drawing, pressLocation.current);
    if (targetId) {
      onTargetPress?.(targetId);
    }
  }

  return (
    <Canvas style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <View accessible role="img" aria-label={accessibilityLabel} style={StyleSheet.absoluteFill}>
        {drawing && (
          <Svg width={width} height={height}>
            <BlueprintGrid widthPt={width} heightPt={height} />
            <DrawingEntities drawing={drawing} highlightedTargetIds={highlightedTargetIds} />
          </Svg>
        )}
      </View>
      {onTargetPress && (
        // This view has no children, so locationX and locationY are relative to the canvas.
        <Pressable
          testID="drawing-touch-area"
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPressIn={handlePressIn}
          onPress={handlePress}
        />
      )}
    </Canvas>
  );
}

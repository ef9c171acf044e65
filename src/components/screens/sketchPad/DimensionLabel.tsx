import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useFormatter } from '../../ui/FormatterContext';
import { Text } from '../../ui/Text';
import { TOUCH_TARGET_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { Dimension } from './dimensionLayout';
import { describeEdge } from './edgeMeasures';

/** Wider than any label, so that the label centers on its anchor without being measured. */
const ANCHOR_WIDTH_PT = 300;

interface DimensionLabelProps {
  dimension: Dimension;
  isFocused: boolean;
  onPress: () => void;
}

export function DimensionLabel({
  dimension: { edge, edgeIndex, centerPt, rotationDeg, linePath },
  isFocused,
  onPress,
}: DimensionLabelProps): ReactElement {
  const { t } = useTranslation();
  const { colors, fonts } = useTheme();
  const length = describeEdge(edge, t, useFormatter());
  const maskColor = linePath === '' ? 'transparent' : colors.canvas;
  const position = {
    left: centerPt.x - ANCHOR_WIDTH_PT / 2,
    top: centerPt.y - TOUCH_TARGET_SIZE / 2,
    transform: [{ rotate: `${rotationDeg}deg` }],
  };

  return (
    <View style={[styles.anchor, position]}>
      <Touchable
        label={t('sketchPad.dimension', { number: edgeIndex + 1, length })}
        onPress={onPress}
        style={styles.target}
      >
        <View style={[styles.box, { backgroundColor: isFocused ? colors.accent : maskColor }]}>
          <Text
            variant="captionStrong"
            color={isFocused ? 'onAccent' : 'canvasLine'}
            selectable={false}
            style={{ fontFamily: fonts.numberSemiBold }}
          >
            {length}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    width: ANCHOR_WIDTH_PT,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  target: { alignItems: 'center', justifyContent: 'center' },
  box: { paddingHorizontal: 5, borderRadius: 6 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { METERS_PER_FOOT } from '../../../utils/units/metricFactors';
import { INCHES_PER_FOOT } from '../../../utils/units/nanometers';
import { useFormatter } from '../../ui/FormatterContext';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SCREEN_MARGIN } from '../../ui/theme';

const MAX_WIDTH_PT = 80;
/** In feet or meters, descending. */
const BAR_LENGTHS = [500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.25];
const MIN_BAR_LENGTH = 0.125;

export function ScaleBar({
  pointsPerFoot,
  stepFt,
}: {
  pointsPerFoot: number;
  stepFt: number;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { unitSystem, formatCompactLength, formatSectionLength } = useFormatter();
  const unitFt = unitSystem === 'metric' ? 1 / METERS_PER_FOOT : 1;
  const lengthFt =
    unitFt *
    (BAR_LENGTHS.find((length) => length * unitFt * pointsPerFoot <= MAX_WIDTH_PT) ??
      MIN_BAR_LENGTH);
  const step =
    stepFt < unitFt ? formatSectionLength(stepFt * INCHES_PER_FOOT) : formatCompactLength(stepFt);

  return (
    <Row align="flex-end" justify="space-between" style={styles.bar}>
      <Column align="center" gap={2}>
        <Text variant="caption" color="canvasMuted">
          {formatCompactLength(lengthFt)}
        </Text>
        <View
          style={{
            width: lengthFt * pointsPerFoot,
            height: 2,
            backgroundColor: colors.canvasMuted,
          }}
        />
      </Column>
      <Text variant="caption" color="canvasMuted">
        {t('sketchPad.snap', { step })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: 8,
    pointerEvents: 'none',
  },
});

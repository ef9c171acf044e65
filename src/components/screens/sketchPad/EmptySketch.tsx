import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const SAMPLE_STROKE_PATH = 'M16 62C26 8 102 8 114 58L115 88L184 86L186 156L14 158L15 92';

export function EmptySketch(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      gap={6}
      padding={32}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
    >
      <Svg width={200} height={180} aria-hidden>
        <Path
          d={SAMPLE_STROKE_PATH}
          fill="none"
          stroke={colors.canvasMuted}
          strokeWidth={2.5}
          strokeDasharray={[6, 8]}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={15} cy={88} r={15} fill={colors.accent} fillOpacity={0.3} />
        <Circle cx={15} cy={88} r={7} fill={colors.accent} />
      </Svg>
      <Text variant="number" color="canvasLine">
        {t('sketchPad.empty.title')}
      </Text>
      <Text color="canvasMuted" align="center">
        {t('sketchPad.empty.message')}
      </Text>
    </Column>
  );
}

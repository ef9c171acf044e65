import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Row } from '../../ui/Stack';
import { LEVEL_SAMPLE_COUNT } from './useRecorder';

const METER_HEIGHT = 40;
const BAR_WIDTH = 4;

/** One bar per level from 0 to 1, with the newest at the trailing edge. */
export function LevelMeter({ levels }: { levels: readonly number[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const emptyCount = LEVEL_SAMPLE_COUNT - levels.length;
  return (
    <Row
      role="img"
      aria-label={t('describe.recorder.level')}
      justify="space-between"
      style={{ height: METER_HEIGHT }}
    >
      {Array.from({ length: LEVEL_SAMPLE_COUNT }, (_, index) => {
        const level = levels[index - emptyCount];
        return (
          <View
            key={index}
            style={{
              width: BAR_WIDTH,
              height: Math.max(BAR_WIDTH, (level ?? 0) * METER_HEIGHT),
              borderRadius: BAR_WIDTH / 2,
              backgroundColor: level === undefined ? colors.canvasTrack : colors.accent,
            }}
          />
        );
      })}
    </Row>
  );
}

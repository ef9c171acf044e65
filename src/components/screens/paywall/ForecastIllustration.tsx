import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { useFormatter } from '../../ui/FormatterContext';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const SAMPLE_DAYS = [
  { key: 'rain', icon: CloudRain, tMaxF: 58 },
  { key: 'wind', icon: Wind, tMaxF: 64 },
  { key: 'best', icon: Sun, tMaxF: 72 },
  { key: 'cool', icon: CloudSun, tMaxF: 61 },
  { key: 'cold', icon: Snowflake, tMaxF: 48 },
] as const;

const DayTile = styled.View<{ $isBest: boolean }>`
  align-items: center;
  gap: 10px;
  width: ${({ $isBest }) => ($isBest ? 84 : 52)}px;
  padding: ${({ $isBest }) => ($isBest ? 14 : 10)}px 0;
  border: 1.5px solid ${({ theme, $isBest }) => theme.colors[$isBest ? 'accent' : 'canvasTrack']};
  border-radius: 12px;
  background-color: ${({ theme }) => theme.colors.canvas};
`;

/** Five forecast days with the best one marked. */
export function ForecastIllustration(): ReactElement {
  const { t } = useTranslation();
  const { formatTemperature } = useFormatter();
  return (
    <Row gap={6}>
      {SAMPLE_DAYS.map(({ key, icon, tMaxF }) => {
        const isBest = key === 'best';
        const color = isBest ? 'canvasLine' : 'canvasMuted';
        return (
          <DayTile key={key} $isBest={isBest}>
            <Text variant="label" color={color} allowFontScaling={false}>
              {t(`paywall.sampleDays.${key}`)}
            </Text>
            <Icon glyph={icon} color={isBest ? 'rebar' : color} size={isBest ? 38 : 24} />
            <Text variant="number" color={color} allowFontScaling={false}>
              {formatTemperature(tMaxF).value}°
            </Text>
            {isBest && (
              <Text variant="captionStrong" color="rebar" allowFontScaling={false}>
                {t('weather.bestDay')}
              </Text>
            )}
          </DayTile>
        );
      })}
    </Row>
  );
}

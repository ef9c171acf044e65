import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ForecastDay } from '../../../utils/api/generated/types.gen';
import { useFormatter } from '../../ui/FormatterContext';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useScaledWindowWidth } from '../../ui/useTextScale';
import { findHourRiskLevel, formatMetric } from './describeDay';
import { formatClockTime, parseClockHours } from './formatForecastTime';
import { findRange, HOURS_PER_DAY, listHourlyBars, type Metric } from './hourlyBars';

const PLOT_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;
const RISK_COLORS = { moderate: 'riskModerate', high: 'riskHigh' } as const;
/** Below this scaled width, eight axis labels would touch. */
const COMPACT_WINDOW_WIDTH = 310;

interface HourlyChartProps {
  day: ForecastDay;
  metric: Metric;
}

/**
 * One bar per hour, muted before the start time. The hours that set a risk reason take its color.
 * An hour without a value has no bar.
 */
export function HourlyChart({ day, metric }: HourlyChartProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { colors, scheme } = useTheme();
  const formatter = useFormatter();
  const hoursPerLabel = useScaledWindowWidth() < COMPACT_WINDOW_WIDTH ? 4 : 3;
  const bars = listHourlyBars(day.hours, metric);
  const range = findRange(bars.map(({ value }) => value));
  const name = t(`weather.metrics.${metric}.name`);
  const summary = range
    ? t('weather.chart.range', {
        name,
        min: formatMetric(range.min, metric, formatter).value,
        max: formatMetric(range.max, metric, formatter).text,
      })
    : t('weather.chart.empty', { name });
  const start = t('weather.start', { time: formatClockTime(day.startTime, i18n.language) });
  const startHours = parseClockHours(day.startTime);
  const barColor = scheme === 'dark' ? colors.canvasMuted : colors.canvas;

  function getBarFill(hour: number, value: number | null): ViewStyle {
    const riskLevel = findHourRiskLevel(day.reasons, metric, value);
    if (riskLevel) return { backgroundColor: colors[RISK_COLORS[riskLevel]] };
    return { backgroundColor: barColor, opacity: hour < Math.floor(startHours) ? 0.45 : 1 };
  }

  return (
    <Column accessible role="img" aria-label={`${summary}. ${start}`} gap={4}>
      <Text variant="caption" color="textMuted">
        {summary}
      </Text>
      <View>
        <View
          style={{
            marginLeft: `${(startHours / HOURS_PER_DAY) * 100}%`,
            paddingBottom: PLOT_HEIGHT + 4,
            borderLeftWidth: 2,
            borderColor: colors.riskLow,
            alignItems: 'flex-start',
          }}
        >
          <Text
            variant="captionStrong"
            color="riskLow"
            style={{
              paddingHorizontal: 6,
              paddingVertical: 2,
              backgroundColor: colors.riskLowFill,
            }}
          >
            {start}
          </Text>
        </View>
        <Row align="flex-end" style={{ position: 'absolute', left: 0, right: 0, bottom: 0 }}>
          {bars.map(({ hour, value, heightFraction }) => (
            <View
              key={hour}
              style={{
                flex: 1,
                marginHorizontal: 2,
                height: value === null ? 0 : Math.max(heightFraction * PLOT_HEIGHT, MIN_BAR_HEIGHT),
                borderRadius: 3,
                ...getBarFill(hour, value),
              }}
            />
          ))}
        </Row>
      </View>
      <Row>
        {bars
          .filter(({ hour }) => hour % hoursPerLabel === 0)
          .map(({ hour, value }) => (
            <Column key={hour} flex={1}>
              <Text variant="label" numberOfLines={1} style={{ letterSpacing: 0 }}>
                {value === null
                  ? t('weather.noValue')
                  : formatMetric(value, metric, formatter).value}
              </Text>
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {t(hour < 12 ? 'weather.chart.morning' : 'weather.chart.afternoon', {
                  hour: hour % 12 || 12,
                })}
              </Text>
            </Column>
          ))}
      </Row>
    </Column>
  );
}

import type { i18n as I18n, TFunction } from 'i18next';
import type {
  ForecastDay,
  Job,
  ReasonCode,
  RiskReason,
} from '../../../utils/api/generated/types.gen';
import type { Formatter, Quantity } from '../../../utils/i18n/createFormatter';
import { getPourName } from '../../../utils/job/pours';
import { formatClockTime, formatShortDate } from './formatForecastTime';
import type { Metric } from './hourlyBars';

const REASON_METRICS: Record<ReasonCode, Metric> = {
  cold: 'tempF',
  heat: 'tempF',
  rain: 'precipPct',
  wind: 'windMph',
  missingLowTemperature: 'tempF',
  missingHighTemperature: 'tempF',
  missingPrecipitation: 'precipPct',
  missingWind: 'windMph',
};

export function formatMetric(
  value: number,
  metric: Metric,
  formatter: Formatter,
): Omit<Quantity, 'unit'> {
  switch (metric) {
    case 'tempF':
      return formatter.formatTemperature(value);
    case 'precipPct':
      return { value: formatter.formatCount(value), text: formatter.formatPercent(value) };
    case 'windMph':
      return formatter.formatWindSpeed(value);
    case 'evaporationRate':
      return formatter.formatEvaporationRate(value);
  }
}

/** Returns the metric of the day's worst measured reason, or temperature if it has none. */
export function getLeadingMetric({ reasons, rating }: ForecastDay): Metric {
  const reason = reasons.find(({ level, value }) => level === rating && value !== null);
  return reason ? REASON_METRICS[reason.code] : 'tempF';
}

/** Returns the level of the reason whose extreme the hourly `value` reaches, in whole units. */
export function findHourRiskLevel(
  reasons: readonly RiskReason[],
  metric: Metric,
  value: number | null,
): RiskReason['level'] | undefined {
  if (value === null) return undefined;
  return reasons.find((reason) => {
    if (reason.value === null || REASON_METRICS[reason.code] !== metric) return false;
    const difference = Math.round(value) - Math.round(reason.value);
    return reason.code === 'cold' ? difference <= 0 : difference >= 0;
  })?.level;
}

/** A missing input triggers no add-on, so empty `addOns` alone does not rule out protection. */
export function needsNoProtection(day: Pick<ForecastDay, 'addOns' | 'reasons'>): boolean {
  return day.addOns.length === 0 && day.reasons.every(({ value }) => value !== null);
}

function formatReasonValue({ code, value }: RiskReason, formatter: Formatter): string {
  return value === null ? '' : formatMetric(value, REASON_METRICS[code], formatter).text;
}

export function describeReason(reason: RiskReason, t: TFunction, formatter: Formatter): string {
  return t(`weather.reasons.${reason.code}.sentence`, {
    value: formatReasonValue(reason, formatter),
  });
}

/** "Start 7:00 AM · 70% rain · Tenting". */
export function describeDayPlan(
  day: ForecastDay,
  { t, language }: I18n,
  formatter: Formatter,
): string {
  const reasons = day.reasons.map((reason) =>
    t(`weather.reasons.${reason.code}.brief`, { value: formatReasonValue(reason, formatter) }),
  );
  const advisories = day.advisories.map(({ code, value, date }) =>
    code === 'coldAhead'
      ? t('weather.advisories.coldAheadBrief', {
          value: formatter.formatTemperature(value).text,
          date: formatShortDate(date, language),
        })
      : t('weather.advisories.evaporationBrief'),
  );
  const addOns = day.addOns.map((addOn) => t(`weather.addOns.${addOn}`)).join(', ');
  const start = t('weather.start', { time: formatClockTime(day.startTime, language) });
  const details = [...reasons, ...advisories, addOns].filter(Boolean);
  return [start, ...(details.length > 0 ? details : [t('weather.noAddOns')])].join(' · ');
}

export function listPourNamesOnDate(job: Job, date: string, t: TFunction): string[] {
  return job.pours
    .filter((pour) => pour.date === date)
    .map(({ pourNumber }) => getPourName(job, pourNumber, t));
}

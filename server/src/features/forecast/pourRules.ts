import type {
  AddOn,
  Advisory,
  ForecastDay,
  ReasonCode,
  RiskRating,
  RiskReason,
} from './schemas.js';

/** The rounded figures of one day. */
export type DayConditions = Pick<
  ForecastDay,
  'date' | 'tMinF' | 'tMaxF' | 'precipPct' | 'windMph' | 'evaporationRate'
>;

interface RiskFactor {
  field: 'tMinF' | 'tMaxF' | 'precipPct' | 'windMph';
  code: ReasonCode;
  missingCode: ReasonCode;
  isHigh(value: number): boolean;
  isModerate(value: number): boolean;
}

const COLD_LOW_F = 40;
const HARD_FREEZE_LOW_F = 25;
const COOL_HIGH_F = 50;
const WARM_HIGH_F = 85;
const HOT_HIGH_F = 90;
const MODERATE_PRECIP_PCT = 45;
const MODERATE_WIND_MPH = 15;
const EVAPORATION_LIMIT = 0.2;
export const CURING_DAY_COUNT = 3;
const COLD_START_DELAY_MS = 2 * 3_600_000;

const RISK_FACTORS: readonly RiskFactor[] = [
  {
    field: 'tMinF',
    code: 'cold',
    missingCode: 'missingLowTemperature',
    isHigh: (tMinF) => tMinF < COLD_LOW_F,
    isModerate: (tMinF) => tMinF <= 45,
  },
  {
    field: 'tMaxF',
    code: 'heat',
    missingCode: 'missingHighTemperature',
    isHigh: (tMaxF) => tMaxF > HOT_HIGH_F,
    isModerate: (tMaxF) => tMaxF >= WARM_HIGH_F,
  },
  {
    field: 'precipPct',
    code: 'rain',
    missingCode: 'missingPrecipitation',
    isHigh: (precipPct) => precipPct >= 50,
    isModerate: (precipPct) => precipPct >= MODERATE_PRECIP_PCT,
  },
  {
    field: 'windMph',
    code: 'wind',
    missingCode: 'missingWind',
    isHigh: (windMph) => windMph >= 20,
    isModerate: (windMph) => windMph >= MODERATE_WIND_MPH,
  },
];

function isBelow(value: number | null, limit: number): value is number {
  return value !== null && value < limit;
}

function isAtLeast(value: number | null, limit: number): value is number {
  return value !== null && value >= limit;
}

export function listReasons(day: DayConditions): RiskReason[] {
  return RISK_FACTORS.flatMap((factor): RiskReason[] => {
    const value = day[factor.field];
    if (value === null) {
      return [{ code: factor.missingCode, level: 'moderate', value }];
    }
    if (factor.isHigh(value)) {
      return [{ code: factor.code, level: 'high', value }];
    }
    return factor.isModerate(value) ? [{ code: factor.code, level: 'moderate', value }] : [];
  });
}

export function getRating(reasons: readonly RiskReason[]): RiskRating {
  if (reasons.some((reason) => reason.level === 'high')) {
    return 'high';
  }
  return reasons.length > 0 ? 'moderate' : 'low';
}

/** Reports the first cold day of the curing period, which sets the deadline for protection. */
function findColdAhead(laterDays: readonly DayConditions[]): Advisory | null {
  for (const { tMinF, date } of laterDays.slice(0, CURING_DAY_COUNT)) {
    if (isBelow(tMinF, COLD_LOW_F)) {
      return { code: 'coldAhead', value: tMinF, date };
    }
  }
  return null;
}

export function listAdvisories(
  day: DayConditions,
  laterDays: readonly DayConditions[],
): Advisory[] {
  const evaporation: Advisory | null = isAtLeast(day.evaporationRate, EVAPORATION_LIMIT)
    ? { code: 'evaporation', value: day.evaporationRate, date: day.date }
    : null;
  return [evaporation, findColdAhead(laterDays)].filter((advisory) => advisory !== null);
}

export function listAddOns(day: DayConditions, laterDays: readonly DayConditions[]): AddOn[] {
  const isCold = isBelow(day.tMinF, COLD_LOW_F);
  const isWarm = isAtLeast(day.tMaxF, WARM_HIGH_F);
  const isWindy = isAtLeast(day.windMph, MODERATE_WIND_MPH);
  const hasHardFreeze = [day, ...laterDays.slice(0, 1)].some(({ tMinF }) =>
    isBelow(tMinF, HARD_FREEZE_LOW_F),
  );
  const hasFastEvaporation =
    day.evaporationRate === null ? isWarm || isWindy : day.evaporationRate >= EVAPORATION_LIMIT;

  const conditions: [AddOn, boolean][] = [
    ['blankets', isCold || findColdAhead(laterDays) !== null],
    ['accelerator', (isCold || isBelow(day.tMaxF, COOL_HIGH_F)) && isBelow(day.tMaxF, WARM_HIGH_F)],
    ['retarder', isWarm && isAtLeast(day.tMinF, COLD_LOW_F)],
    ['evaporationRetarder', hasFastEvaporation],
    ['windbreak', isWindy],
    ['tenting', isAtLeast(day.precipPct, MODERATE_PRECIP_PCT) || hasHardFreeze],
  ];
  return conditions.filter(([, isNeeded]) => isNeeded).map(([addOn]) => addOn);
}

/** Returns null if the default start time applies. */
export function getAdjustedStart(day: DayConditions, sunrise: Date): Date | null {
  if (isBelow(day.tMinF, COLD_LOW_F)) {
    return new Date(sunrise.getTime() + COLD_START_DELAY_MS);
  }
  return day.tMaxF !== null && day.tMaxF > HOT_HIGH_F ? sunrise : null;
}

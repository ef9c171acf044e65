import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/createFormatter';
import type { FieldKind } from '../../units/fieldKind';
import { CUBIC_METERS_PER_CUBIC_YARD, MILLIMETERS_PER_INCH } from '../../units/metricFactors';
import type { FieldRule } from './fieldRules';
import type { FormError } from './formReader';

/** Displayed metric steps per stored unit, for the kinds whose limits are not whole steps. */
const METRIC_STEPS_PER_UNIT: Partial<Record<FieldKind, number>> = {
  sectionLength: MILLIMETERS_PER_INCH,
  volume: CUBIC_METERS_PER_CUBIC_YARD * 100,
};

/** `round` moves a metric limit into the range, so that the figure shown is itself accepted. */
function formatLimit(
  limit: number,
  kind: FieldKind,
  round: (value: number) => number,
  formatter: Formatter,
): string {
  const stepCount = formatter.unitSystem === 'metric' ? METRIC_STEPS_PER_UNIT[kind] : undefined;
  const value = stepCount ? round(limit * stepCount) / stepCount : limit;
  return kind === 'planLength' || kind === 'coordinate'
    ? formatter.formatCompactLength(value)
    : formatter.formatField(value, kind);
}

function describeRange({ kind, range }: FieldRule, t: TFunction, formatter: Formatter): string {
  const minValue = range.minValue ?? 0;
  const max = formatLimit(range.maxValue ?? 0, kind, Math.floor, formatter);
  if (!range.safeParse(minValue).success) return t('fields.rangeAboveZero', { max });
  const min = formatLimit(minValue, kind, Math.ceil, formatter);
  return t(kind === 'count' ? 'fields.wholeRange' : 'fields.range', { min, max });
}

function describeProblem(
  error: FormError,
  rule: FieldRule | undefined,
  t: TFunction,
  formatter: Formatter,
): string {
  const { formatCompactLength, formatPlanLength, formatSectionLength, formatField } = formatter;
  switch (error.code) {
    case 'required':
    case 'unreadable':
    case 'belowRange':
    case 'aboveRange':
    case 'invalidValue':
      return rule ? describeRange(rule, t, formatter) : t('fields.invalidValue');
    case 'tooSmall':
      return t('fields.tooSmall', {
        limit: formatLimit(error.limit, rule?.kind ?? 'planLength', Math.ceil, formatter),
      });
    case 'tooLarge':
      return t('fields.tooLarge', { limit: formatField(error.limit, rule?.kind ?? 'planLength') });
    case 'tooFewEntries':
    case 'tooManyEntries':
      return t(`fields.${error.code}`, { limit: error.limit });
    case 'planTooLarge':
    case 'notchTooLarge':
      return t(`fields.${error.code}`, { limit: formatCompactLength(error.limitFt) });
    case 'thickEdgeTooShallow':
      return t('fields.thickEdgeTooShallow', { limit: formatSectionLength(error.thicknessIn) });
    case 'footingTooNarrow':
      return t('fields.footingTooNarrow', { limit: formatSectionLength(error.wallThicknessIn) });
    case 'outlineNotClosed':
      return t('fields.outlineNotClosed', { gap: formatPlanLength(error.gapFt) });
    default:
      return t(`fields.${error.code}`);
  }
}

/** Returns a sentence that names the field and says what to enter. */
export function describeFormError(
  { error, name, rule }: { error: FormError; name: string; rule: FieldRule | undefined },
  t: TFunction,
  formatter: Formatter,
): string {
  return t('fields.error', { name, problem: describeProblem(error, rule, t, formatter) });
}

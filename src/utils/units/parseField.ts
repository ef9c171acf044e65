import { type FieldKind, isLengthKind, isSignedKind, type LengthFieldKind } from './fieldKind';
import { CUBIC_METERS_PER_CUBIC_YARD } from './metricFactors';
import { convertInchesToNm, convertNmToFeet, convertNmToInches } from './nanometers';
import { parseDecimal } from './parseDecimal';
import { type LengthUnit, MAX_LENGTH_TEXT_LENGTH, parseLengthInches } from './parseLength';
import type { UnitSystem } from './unitSystem';

const DEFAULT_UNITS: Record<UnitSystem, Record<LengthFieldKind, LengthUnit>> = {
  imperial: { planLength: 'ft', coordinate: 'ft', sectionLength: 'in' },
  metric: { planLength: 'm', coordinate: 'm', sectionLength: 'mm' },
};

/** A last term that has no digit yet: "+", "+ -" or "+ .". */
const UNFINISHED_TERM = /\+[\s.-]*$/;

/**
 * Parses a field's text into the stored unit of `kind`, or returns null. Text that is still being
 * typed yields the value so far: "12 +" and "12." are 12, and a lone minus sign is 0.
 */
export function parseFieldText(
  text: string,
  kind: FieldKind,
  unitSystem: UnitSystem,
): number | null {
  if (text.length > MAX_LENGTH_TEXT_LENGTH) {
    return null;
  }
  if (isLengthKind(kind)) {
    return parseLengthField(text, kind, unitSystem);
  }
  const value = isSignedKind(kind) ? parseSigned(text, parseDecimal) : parseDecimal(text);
  if (value === null || (kind === 'count' && !Number.isInteger(value))) {
    return null;
  }
  return kind === 'volume' && unitSystem === 'metric' ? value / CUBIC_METERS_PER_CUBIC_YARD : value;
}

/** A minus sign applies to its own term, so "-10 + 2" is -8. */
function parseLengthField(
  text: string,
  kind: LengthFieldKind,
  unitSystem: UnitSystem,
): number | null {
  const parseInches = (term: string): number | null =>
    parseLengthInches(term, DEFAULT_UNITS[unitSystem][kind]);
  let totalNm = 0;
  for (const term of text.replace(UNFINISHED_TERM, '').split('+')) {
    const termIn = isSignedKind(kind) ? parseSigned(term, parseInches) : parseInches(term);
    if (termIn === null) {
      return null;
    }
    totalNm += convertInchesToNm(termIn);
  }
  return kind === 'sectionLength' ? convertNmToInches(totalNm) : convertNmToFeet(totalNm);
}

function parseSigned(text: string, parseMagnitude: (text: string) => number | null): number | null {
  const trimmedText = text.trim();
  if (!trimmedText.startsWith('-')) {
    return parseMagnitude(trimmedText);
  }
  const magnitude = trimmedText === '-' ? 0 : parseMagnitude(trimmedText.slice(1));
  // Subtracting from 0 avoids the -0 that negation gives for a magnitude of 0.
  return magnitude === null ? null : 0 - magnitude;
}

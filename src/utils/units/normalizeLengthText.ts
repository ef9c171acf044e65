import { EIGHTH_GLYPHS } from './eighthGlyphs';

/** Applied in order. Unit words include their optional abbreviation point ("ft."). */
const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  // The leading space keeps "6½" from becoming "61/2".
  ...EIGHTH_GLYPHS.map((glyph, index) => [new RegExp(glyph, 'g'), ` ${index + 1}/8`] as const),
  [/⁄/g, '/'],
  [/[‐‑–—−]/g, '-'],
  [/[‘’′´`]/g, "'"],
  [/[“”″]|''/g, '"'],
  [/(feet|foot|ft)(\.(?!\d))?/g, "'"],
  [/(inches|inch|in)(\.(?!\d))?/g, '"'],
  [/millimet(er|re)s?/g, 'mm'],
  [/centimet(er|re)s?/g, 'cm'],
  [/met(er|re)s?/g, 'm'],
  [/\s+/g, ' '],
  [/ ?([-+/'"]|[cm]?m) ?/g, '$1'],
  // A fraction after the inch mark belongs to the inches: 6"3/8 becomes 6 3/8".
  [/"(\d+\/\d+)"?/g, ' $1"'],
];

/**
 * Rewrites a typed length in one spelling: ASCII, units as ' " m cm mm, and spaces only between
 * numbers. "12 FT. 6½ IN." becomes 12'6 4/8".
 */
export function normalizeLengthText(text: string): string {
  let normalizedText = text.toLowerCase();
  for (const [pattern, replacement] of REPLACEMENTS) {
    normalizedText = normalizedText.replace(pattern, replacement);
  }
  return normalizedText.trim();
}

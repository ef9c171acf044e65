const UNITS_PER_EM = 1000;
const FIRST_CHARACTER_CODE = 32;

/** Advance widths of Barlow Semi Condensed SemiBold in font units, from U+0020 to U+007E. */
const ADVANCE_WIDTHS = [
  200, 302, 315, 642, 501, 802, 635, 153, 298, 298, 380, 465, 232, 364, 242, 417, 509, 313, 488,
  478, 522, 478, 479, 440, 484, 480, 304, 266, 465, 465, 465, 456, 789, 552, 542, 533, 545, 513,
  489, 537, 557, 243, 512, 549, 493, 627, 588, 544, 526, 521, 537, 513, 516, 557, 540, 771, 538,
  528, 480, 366, 417, 366, 439, 457, 213, 478, 498, 477, 498, 484, 333, 490, 491, 235, 231, 478,
  219, 747, 491, 490, 502, 502, 342, 446, 328, 489, 460, 677, 466, 446, 412, 334, 180, 334, 501,
];

/** A character outside the table counts as a full em, so that its label is never too narrow. */
const FALLBACK_ADVANCE_WIDTH = UNITS_PER_EM;

/** Returns the width of `text` in points, without kerning. */
export function measureText(text: string, fontSizePt: number): number {
  let advanceWidth = 0;
  for (let index = 0; index < text.length; index += 1) {
    advanceWidth +=
      ADVANCE_WIDTHS[text.charCodeAt(index) - FIRST_CHARACTER_CODE] ?? FALLBACK_ADVANCE_WIDTH;
  }
  return (advanceWidth * fontSizePt) / UNITS_PER_EM;
}

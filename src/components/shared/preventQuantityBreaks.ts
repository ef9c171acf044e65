const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';

/** A space between a digit and a unit, as in 3,000 psi, or a fraction, as in 6 3/8". */
const QUANTITY_SPACE = /(\d) (?=(?:psi|MPa|mm|m|sq)\b|\d+\/\d)/g;

/** Returns `text` with no line break opportunity inside a length or a strength. For display only. */
export function preventQuantityBreaks(text: string): string {
  return text
    .replace(QUANTITY_SPACE, `$1${NO_BREAK_SPACE}`)
    .replace(/\bsq ft\b/g, `sq${NO_BREAK_SPACE}ft`)
    .replace(/'-(?=\d)/g, `'-${WORD_JOINER}`);
}

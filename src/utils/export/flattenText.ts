// Cc is the control characters, and Zl and Zp are the line and paragraph separators.
const LINE_BREAKING_CHARACTERS = /[\p{Cc}\p{Zl}\p{Zp}]+/gu;

/** Returns `text` on one line: each run of control characters becomes a space. */
export function flattenText(text: string): string {
  return text.replace(LINE_BREAKING_CHARACTERS, ' ').trim();
}

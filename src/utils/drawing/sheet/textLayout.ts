import type { DrawingContext } from '../drawing';

export interface TextConstraint {
  fontSizePt: number;
  maxWidthPt: number;
  measureText: DrawingContext['measureText'];
}

const ELLIPSIS = '…';

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** The longest prefix that fits with `suffix`, in whole code points and at least one. */
function takeFittingPrefix(text: string, suffix: string, constraint: TextConstraint): string {
  const { fontSizePt, maxWidthPt, measureText } = constraint;
  let prefix = '';
  for (const character of text) {
    if (prefix && measureText(prefix + character + suffix, fontSizePt) > maxWidthPt) break;
    prefix += character;
  }
  return prefix;
}

/** Returns `text` as one line, ending in an ellipsis where it exceeds `maxWidthPt`. */
export function truncateText(text: string, constraint: TextConstraint): string {
  const line = collapseWhitespace(text);
  return constraint.measureText(line, constraint.fontSizePt) <= constraint.maxWidthPt
    ? line
    : takeFittingPrefix(line, ELLIPSIS, constraint).trimEnd() + ELLIPSIS;
}

/** Breaks at spaces, or inside a word wider than a line. Line `maxLineCount` is truncated. */
export function wrapText(
  text: string,
  constraint: TextConstraint,
  maxLineCount = Infinity,
): string[] {
  const lines: string[] = [];
  let remainder = collapseWhitespace(text);
  while (remainder && lines.length < maxLineCount - 1) {
    const prefix = takeFittingPrefix(remainder, '', constraint);
    const spaceIndex = prefix === remainder ? -1 : remainder.lastIndexOf(' ', prefix.length);
    const line = spaceIndex > 0 ? remainder.slice(0, spaceIndex) : prefix;
    lines.push(line);
    remainder = remainder.slice(line.length).trimStart();
  }
  return remainder ? [...lines, truncateText(remainder, constraint)] : lines;
}

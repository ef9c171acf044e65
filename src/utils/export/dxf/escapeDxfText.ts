import { flattenText } from '../flattenText';

const MAX_TEXT_LENGTH = 255;
const REPLACEMENT_MARK = '?';

/** `%%nnn` draws the character with decimal code nnn. */
const ESCAPED_PERCENT = '%%037';

function escapeCharacter(character: string, index: number, characters: string[]): string {
  // `\U+XXXX` holds 16 bits, so it cannot express a code point that takes a surrogate pair.
  if (character.length > 1) return REPLACEMENT_MARK;
  if (character === '^') return '^ ';
  if (character === '%' && (characters[index - 1] === '%' || characters[index + 1] === '%')) {
    return ESCAPED_PERCENT;
  }
  if (character <= '~' && character !== '\\') return character;
  return `\\U+${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`;
}

/** Returns `text` as an ASCII TEXT value in which no character starts a control sequence. */
export function escapeDxfText(text: string): string {
  let value = '';
  for (const sequence of Array.from(flattenText(text)).map(escapeCharacter)) {
    if (value.length + sequence.length > MAX_TEXT_LENGTH) break;
    value += sequence;
  }
  return value;
}

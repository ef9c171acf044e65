import fontkit from '@pdf-lib/fontkit';
import { PDFHexString, type PDFDocument, type PDFRef } from 'pdf-lib';

/** Barlow has no U+FFFD, so its lozenge stands in for a missing glyph. */
const REPLACEMENT_MARK = '◊';
const FIRST_PRINTABLE_CODE_POINT = 0x20;
/** Variation selectors, skin tones and joined parts, so that one emoji becomes one mark. */
const EMOJI_MODIFIER_PATTERN = /\ufe0e|\ufe0f|[\u{1f3fb}-\u{1f3ff}]|\u200d[\u2000-\u{1faff}]?/gu;

interface EncodedGlyph {
  hexCode: string;
  widthEm: number;
}

export interface EmbeddedFont {
  ref: PDFRef;
  encodeText: (text: string) => { glyphCodes: PDFHexString; widthEm: number };
}

/**
 * Embeds the glyphs that `encodeText` uses. Each character is shaped once and on its own, which
 * matches `measureText` and avoids running fontkit's slow layout engine on every label.
 */
export async function embedPageFont(
  document: PDFDocument,
  fontBytes: Uint8Array,
): Promise<EmbeddedFont> {
  const font = await document.embedFont(fontBytes, { subset: true });
  const metrics = fontkit.create(fontBytes);
  const glyphByCharacter = new Map<string, EncodedGlyph>();

  function getGlyph(character: string): EncodedGlyph {
    const cachedGlyph = glyphByCharacter.get(character);
    if (cachedGlyph) return cachedGlyph;
    const codePoint = character.codePointAt(0) ?? 0;
    if (codePoint < FIRST_PRINTABLE_CODE_POINT || !metrics.hasGlyphForCodePoint(codePoint)) {
      return getGlyph(REPLACEMENT_MARK);
    }
    const glyph = {
      hexCode: font.encodeText(character).asString(),
      widthEm: metrics.glyphForCodePoint(codePoint).advanceWidth / metrics.unitsPerEm,
    };
    glyphByCharacter.set(character, glyph);
    return glyph;
  }

  return {
    ref: font.ref,
    encodeText: (text) => {
      const glyphs = Array.from(text.normalize().replace(EMOJI_MODIFIER_PATTERN, ''), getGlyph);
      return {
        glyphCodes: PDFHexString.of(glyphs.map(({ hexCode }) => hexCode).join('')),
        widthEm: glyphs.reduce((sum, { widthEm }) => sum + widthEm, 0),
      };
    },
  };
}

import { PDFHexString, PDFRef } from 'pdf-lib';

/** Barlow has no U+FFFD, so its lozenge stands in for a missing glyph. */
const REPLACEMENT_MARK = '◊';
/** Variation selectors, skin tones and joined parts, so that one emoji becomes one mark. */
const EMOJI_MODIFIER_PATTERN = /\ufe0e|\ufe0f|[\u{1f3fb}-\u{1f3ff}]|\u200d[\u2000-\u{1faff}]?/gu;

interface EncodedGlyph {
  hexCode: string;
  widthEm: number;
}

/** A font in the PDF that `npm run generate:fonts` writes. */
export interface TemplateFont {
  objectNumber: number;
  /** Keyed by character. */
  glyphs: Record<string, EncodedGlyph>;
}

export interface EmbeddedFont {
  ref: PDFRef;
  encodeText: (text: string) => { glyphCodes: PDFHexString; widthEm: number };
}

/** Encodes one glyph for each character, without kerning, which matches `measureText`. */
export function createPageFont({ objectNumber, glyphs }: TemplateFont): EmbeddedFont {
  function getGlyph(character: string): EncodedGlyph {
    return glyphs[character] ?? getGlyph(REPLACEMENT_MARK);
  }

  return {
    ref: PDFRef.of(objectNumber),
    encodeText: (text) => {
      const textGlyphs = Array.from(text.normalize().replace(EMOJI_MODIFIER_PATTERN, ''), getGlyph);
      return {
        glyphCodes: PDFHexString.of(textGlyphs.map(({ hexCode }) => hexCode).join('')),
        widthEm: textGlyphs.reduce((sum, { widthEm }) => sum + widthEm, 0),
      };
    },
  };
}

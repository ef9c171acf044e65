// Writes the PDF that every export starts from, so that the app needs no font parser. It has no
// pages, and one embedded font for each PageFont.
import { readFileSync, writeFileSync } from 'node:fs';
import fontkit from '@pdf-lib/fontkit';
import { PDFDocument } from 'pdf-lib';
import type { TemplateFont } from '../../src/utils/export/pdf/createPageFont';

const OUTPUT_PATH = 'src/utils/export/pdf/generated/fontTemplate.json';
/** Control characters, format characters and unassigned code points have no visible glyph. */
const INVISIBLE_CHARACTER_PATTERN = /\p{C}/u;

async function embedFont(document: PDFDocument, weightName: string): Promise<TemplateFont> {
  const fontBytes = readFileSync(`assets/fonts/BarlowSemiCondensed-${weightName}.ttf`);
  // `subset` drops the layout tables, and keeps the glyphs that pass through `encodeText`.
  const font = await document.embedFont(fontBytes, { subset: true });
  const metrics = fontkit.create(fontBytes);
  const characters = metrics.characterSet
    .map((codePoint) => String.fromCodePoint(codePoint))
    .filter((character) => !INVISIBLE_CHARACTER_PATTERN.test(character));
  const glyphEntries = characters.map((character) => [
    character,
    {
      hexCode: font.encodeText(character).asString(),
      widthEm: font.widthOfTextAtSize(character, 1),
    },
  ]);
  return { objectNumber: font.ref.objectNumber, glyphs: Object.fromEntries(glyphEntries) };
}

async function generateFontTemplate(): Promise<void> {
  const document = await PDFDocument.create({ updateMetadata: false });
  document.registerFontkit(fontkit);
  const fonts = {
    medium: await embedFont(document, 'Medium'),
    semiBold: await embedFont(document, 'SemiBold'),
    bold: await embedFont(document, 'Bold'),
  };
  const pdfBase64 = await document.saveAsBase64({ addDefaultPage: false, useObjectStreams: false });
  writeFileSync(OUTPUT_PATH, `${JSON.stringify({ fonts, pdfBase64 })}\n`);
}

void generateFontTemplate();

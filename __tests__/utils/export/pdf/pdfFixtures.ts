import { decodePDFRawStream, PDFArray, PDFDict, PDFDocument, PDFName, PDFRawStream } from 'pdf-lib';
import type { PDFPage } from 'pdf-lib';
import { WHITE_PAPER } from '../../../../src/utils/drawing/sheet/palettes';
import type { PdfOptions } from '../../../../src/utils/export/pdf/writePdf';

export const PDF_OPTIONS: PdfOptions = {
  title: 'Job',
  palette: WHITE_PAPER,
  logo: null,
};

function decodeStream(stream: unknown): string {
  if (!(stream instanceof PDFRawStream)) throw new TypeError('Expected a PDF stream.');
  return Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1');
}

/** Maps the glyph codes of `fontName` to characters, as a PDF viewer does to copy text. */
function readUnicodeMap(page: PDFPage, fontName: string): Map<string, string> {
  const font = page.node.normalizedEntries().Font.lookup(PDFName.of(fontName), PDFDict);
  const entries = decodeStream(font.lookup(PDFName.of('ToUnicode'))).matchAll(/<(\w+)> <(\w+)>/g);
  return new Map(
    Array.from(entries, ([, code, unicode]) => [code, String.fromCharCode(parseInt(unicode, 16))]),
  );
}

function readTexts(page: PDFPage, content: string): string[] {
  const matches = content.matchAll(/\/(\w+) [\d.]+ Tf\n.* Tm\n<(\w*)> Tj/g);
  return Array.from(matches, ([, fontName, codes]) => {
    const unicodeMap = readUnicodeMap(page, fontName);
    return codes.replace(/.{4}/g, (code) => unicodeMap.get(code) ?? '');
  });
}

/** Returns the size, content stream and lines of text of each page. */
export async function readPdf(bytes: Uint8Array) {
  const document = await PDFDocument.load(bytes);
  return document.getPages().map((page) => {
    const content = decodeStream(page.node.lookup(PDFName.of('Contents'), PDFArray).lookup(0));
    return { size: page.getSize(), content, texts: readTexts(page, content) };
  });
}

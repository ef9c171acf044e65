import fontkit from '@pdf-lib/fontkit';
import { PDFDocument, PDFName, type PDFImage } from 'pdf-lib';
import type { Page, PageFont, PathItem } from '../../drawing/sheet/page';
import type { Palette } from '../../drawing/sheet/palettes';
import { createItemOperators, type PdfResources } from './createItemOperators';
import { embedPageFont } from './embedPageFont';

export interface PdfLogo {
  bytes: Uint8Array;
  /** `image/png` or `image/jpeg`. */
  mimeType: string;
}

export interface PdfOptions {
  title: string;
  palette: Palette;
  fonts: Record<PageFont, Uint8Array>;
  logo: PdfLogo | null;
}

const CREATOR_NAME = 'Quarteryard';

/** Returns null for an image that cannot be decoded, so that a damaged logo stops no export. */
async function embedLogo(document: PDFDocument, logo: PdfLogo): Promise<PDFImage | null> {
  // pdf-lib reads a JPEG from the start of its ArrayBuffer, so a view is copied.
  const bytes = new Uint8Array(logo.bytes);
  try {
    return await (logo.mimeType === 'image/png'
      ? document.embedPng(bytes)
      : document.embedJpg(bytes));
  } catch {
    return null;
  }
}

function addPage(document: PDFDocument, page: Page, resources: PdfResources): void {
  const { widthPt, heightPt } = page;
  const pdfPage = document.addPage([widthPt, heightPt]);
  for (const [fontName, { ref }] of Object.entries(resources.fonts)) {
    pdfPage.node.setFontDictionary(PDFName.of(fontName), ref);
  }
  const background: PathItem = {
    type: 'path',
    d: `M0 0H${widthPt}V${heightPt}H0Z`,
    fill: 'paper',
    widthPt: 0,
  };
  const operators = [background, ...page.items].flatMap((item) =>
    createItemOperators(item, pdfPage, resources),
  );
  const { context } = document;
  pdfPage.node.addContentStream(context.register(context.contentStream(operators)));
}

/** Writes `pages` as vectors and selectable text, one PDF unit to a point. */
export async function writePdf(pages: Page[], options: PdfOptions): Promise<Uint8Array> {
  const { title, palette, fonts, logo } = options;
  // Without `updateMetadata`, pdf-lib reads no clock, so equal input gives equal bytes.
  const document = await PDFDocument.create({ updateMetadata: false });
  document.registerFontkit(fontkit);
  document.setTitle(title, { showInWindowTitleBar: true });
  document.setCreator(CREATOR_NAME);
  const resources: PdfResources = {
    palette,
    fonts: {
      medium: await embedPageFont(document, fonts.medium),
      semiBold: await embedPageFont(document, fonts.semiBold),
      bold: await embedPageFont(document, fonts.bold),
    },
    logo: logo && (await embedLogo(document, logo)),
  };
  pages.forEach((page) => addPage(document, page, resources));
  return document.save();
}

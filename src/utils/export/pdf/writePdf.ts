import { PDFDocument, ParseSpeeds, PDFName } from 'pdf-lib';
import type { Page, PathItem } from '../../drawing/sheet/page';
import type { Palette } from '../../drawing/sheet/palettes';
import { createItemOperators, type PdfResources } from './createItemOperators';
import { createPageFont } from './createPageFont';
import { embedLogo, type PdfLogo } from './embedLogo';
import fontTemplate from './generated/fontTemplate.json';

export interface PdfOptions {
  title: string;
  palette: Palette;
  logo: PdfLogo | null;
}

const CREATOR_NAME = 'Quarteryard';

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
  const { title, palette, logo } = options;
  // Without `updateMetadata`, pdf-lib reads no clock, so equal input gives equal bytes.
  const document = await PDFDocument.load(fontTemplate.pdfBase64, {
    updateMetadata: false,
    parseSpeed: ParseSpeeds.Fastest,
  });
  document.setTitle(title, { showInWindowTitleBar: true });
  document.setCreator(CREATOR_NAME);
  const resources: PdfResources = {
    palette,
    fonts: {
      medium: createPageFont(fontTemplate.fonts.medium),
      semiBold: createPageFont(fontTemplate.fonts.semiBold),
      bold: createPageFont(fontTemplate.fonts.bold),
    },
    logo: logo && (await embedLogo(document, logo, palette.paper)),
  };
  pages.forEach((page) => addPage(document, page, resources));
  return document.save();
}

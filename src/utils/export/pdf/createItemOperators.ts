import {
  degrees,
  drawImage,
  drawSvgPath,
  drawText,
  rgb,
  type PDFOperator,
  type PDFPage,
  type RGB,
} from 'pdf-lib';
import type { LogoItem, PageFont, PageItem, PathItem, TextItem } from '../../drawing/sheet/page';
import type { Palette } from '../../drawing/sheet/palettes';
import type { EmbeddedFont } from './createPageFont';
import type { EmbeddedImage } from './embedLogo';
import { parseColorChannels } from './parseColorChannels';

export interface PdfResources {
  palette: Palette;
  fonts: Record<PageFont, EmbeddedFont>;
  logo: EmbeddedImage | null;
}

const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };
const NO_ANGLE = degrees(0);

function parseColor(hexColor: string): RGB {
  const [red, green, blue] = parseColorChannels(hexColor);
  const scaleChannel = (channel: number): number => roundToThousandth(channel / 255);
  return rgb(scaleChannel(red), scaleChannel(green), scaleChannel(blue));
}

function roundToThousandth(value: number): number {
  return Math.round(value * 1000) / 1000;
}

function createPathOperators(item: PathItem, page: PDFPage, palette: Palette): PDFOperator[] {
  const { d, stroke, fill, widthPt, dashPt } = item;
  if (d === '' || !(stroke ?? fill)) return [];
  return drawSvgPath(d, {
    x: 0,
    y: page.getHeight(),
    scale: 1,
    color: fill && parseColor(palette[fill]),
    borderColor: stroke && parseColor(palette[stroke]),
    borderWidth: stroke ? widthPt : 0,
    borderDashArray: dashPt,
  });
}

function createTextOperators(
  item: TextItem,
  page: PDFPage,
  { fonts, palette }: PdfResources,
): PDFOperator[] {
  const { glyphCodes, widthEm } = fonts[item.font].encodeText(item.text);
  const offsetPt = widthEm * item.fontSizePt * ANCHOR_FRACTIONS[item.anchor];
  const angleRad = (item.angleDeg * Math.PI) / 180;
  const graphicsState =
    item.opacity === undefined
      ? undefined
      : page.node.newExtGState('GS', page.doc.context.obj({ ca: item.opacity }));
  return drawText(glyphCodes, {
    x: roundToThousandth(item.x - offsetPt * Math.cos(angleRad)),
    y: roundToThousandth(page.getHeight() - item.y + offsetPt * Math.sin(angleRad)),
    font: item.font,
    size: item.fontSizePt,
    color: parseColor(palette[item.ink]),
    rotate: degrees(-item.angleDeg),
    xSkew: NO_ANGLE,
    ySkew: NO_ANGLE,
    graphicsState,
  });
}

function createLogoOperators(item: LogoItem, page: PDFPage, logo: EmbeddedImage): PDFOperator[] {
  const scale = Math.min(item.widthPt / logo.width, item.heightPt / logo.height);
  const width = logo.width * scale;
  const height = logo.height * scale;
  return drawImage(page.node.newXObject('Logo', logo.ref), {
    x: item.x + (item.widthPt - width) / 2,
    y: page.getHeight() - item.y - (item.heightPt + height) / 2,
    width,
    height,
    rotate: NO_ANGLE,
    xSkew: NO_ANGLE,
    ySkew: NO_ANGLE,
  });
}

/** Converts `item` to PDF space, where y is up. `page` must name its fonts by `PageFont`. */
export function createItemOperators(
  item: PageItem,
  page: PDFPage,
  resources: PdfResources,
): PDFOperator[] {
  switch (item.type) {
    case 'path':
      return createPathOperators(item, page, resources.palette);
    case 'text':
      return createTextOperators(item, page, resources);
    case 'logo':
      return resources.logo ? createLogoOperators(item, page, resources.logo) : [];
  }
}

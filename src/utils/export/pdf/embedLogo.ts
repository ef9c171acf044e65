import { PDFHexString, type PDFDocument, type PDFRef } from 'pdf-lib';
import { parseColorChannels } from './parseColorChannels';
import { parseIndexedPng, type IndexedPng } from './parseIndexedPng';

const CHANNEL_COUNT = 3;
const OPAQUE_ALPHA = 255;
/** Each row starts with its PNG filter type (ISO 32000-1, 7.4.4.4). */
const PNG_PREDICTOR = 15;

export interface PdfLogo {
  bytes: Uint8Array;
  /** `image/png` or `image/jpeg`. */
  mimeType: string;
}

export interface EmbeddedImage {
  ref: PDFRef;
  width: number;
  height: number;
}

/** Blends the palette with `paperColor`, because a PDF alpha mask would need the decoded pixels. */
function createColorTable({ colors, alphas }: IndexedPng, paperColor: string): PDFHexString {
  const paperChannels = parseColorChannels(paperColor);
  const hexChannels = Array.from(colors, (channel, index) => {
    const opacity = (alphas[Math.floor(index / CHANNEL_COUNT)] ?? OPAQUE_ALPHA) / OPAQUE_ALPHA;
    const paperChannel = paperChannels[index % CHANNEL_COUNT] ?? 0;
    const blendedChannel = Math.round(channel * opacity + paperChannel * (1 - opacity));
    return blendedChannel.toString(16).padStart(2, '0');
  });
  return PDFHexString.of(hexChannels.join(''));
}

/** Copies the compressed pixels, which `embedPng` would decode and compress again. */
function embedIndexedPng(
  { context }: PDFDocument,
  png: IndexedPng,
  paperColor: string,
): EmbeddedImage {
  const { width, height, bitDepth, colors, compressedPixels } = png;
  const maxColorIndex = colors.length / CHANNEL_COUNT - 1;
  const stream = context.stream(compressedPixels, {
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    BitsPerComponent: bitDepth,
    ColorSpace: ['Indexed', 'DeviceRGB', maxColorIndex, createColorTable(png, paperColor)],
    Filter: 'FlateDecode',
    DecodeParms: { Predictor: PNG_PREDICTOR, BitsPerComponent: bitDepth, Columns: width },
  });
  return { ref: context.register(stream), width, height };
}

/** Returns null for an image that cannot be read, so that a damaged logo stops no export. */
export async function embedLogo(
  document: PDFDocument,
  logo: PdfLogo,
  paperColor: string,
): Promise<EmbeddedImage | null> {
  // pdf-lib reads a JPEG from the start of its ArrayBuffer, so a view is copied.
  const bytes = new Uint8Array(logo.bytes);
  try {
    if (logo.mimeType !== 'image/png') return await document.embedJpg(bytes);
    const indexedPng = parseIndexedPng(bytes);
    return indexedPng
      ? embedIndexedPng(document, indexedPng, paperColor)
      : await document.embedPng(bytes);
  } catch {
    return null;
  }
}

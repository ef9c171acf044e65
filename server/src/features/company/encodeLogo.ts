import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { ApiError } from '../../http/apiError.js';
import type { Logo, LogoMimeType } from './schemas/logo.js';

const MAX_INPUT_PIXEL_COUNT = 4096 * 4096;
const MAX_OUTPUT_SIDE_PX = 600;
const JPEG_QUALITY = 85;

const FILE_SIGNATURES: readonly { mimeType: LogoMimeType; signature: Buffer }[] = [
  { mimeType: 'image/jpeg', signature: Buffer.from('ffd8ff', 'hex') },
  { mimeType: 'image/png', signature: Buffer.from('89504e470d0a1a0a', 'hex') },
];

function createInvalidImageError(message: string, cause?: unknown): ApiError {
  return new ApiError(422, { code: 'invalid_image', message }, { cause });
}

/** Runs before sharp, which would also parse SVG, TIFF and other formats. */
function detectMimeType(input: Buffer): LogoMimeType {
  const format = FILE_SIGNATURES.find(({ signature }) =>
    signature.equals(input.subarray(0, signature.length)),
  );
  if (!format) {
    throw createInvalidImageError('base64 does not encode a JPEG or PNG file.');
  }
  return format.mimeType;
}

/** sharp writes 8-bit sRGB without metadata by default, so the EXIF orientation is applied first. */
async function resizeImage(input: Buffer, mimeType: LogoMimeType): Promise<Buffer> {
  const image = sharp(input, { limitInputPixels: MAX_INPUT_PIXEL_COUNT })
    .autoOrient()
    .resize(MAX_OUTPUT_SIDE_PX, MAX_OUTPUT_SIDE_PX, { fit: 'inside', withoutEnlargement: true });
  // The app copies an indexed-color PNG into a PDF without decoding it.
  const encoder =
    mimeType === 'image/png' ? image.png({ palette: true }) : image.jpeg({ quality: JPEG_QUALITY });
  try {
    return await encoder.toBuffer();
  } catch (error) {
    throw createInvalidImageError(
      `The image is corrupt or exceeds ${MAX_INPUT_PIXEL_COUNT} pixels.`,
      error,
    );
  }
}

/** Decodes an uploaded image and encodes its pixels again. Throws 422 for any other content. */
export async function encodeLogo(input: Buffer): Promise<Logo> {
  const mimeType = detectMimeType(input);
  const output = await resizeImage(input, mimeType);
  return {
    logoVersion: createHash('sha256').update(output).digest('hex'),
    mimeType,
    base64: output.toString('base64'),
  };
}

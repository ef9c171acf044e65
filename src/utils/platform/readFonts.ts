import type { FontBytes } from './services';

/** `readFontFile` returns the bytes of a file in assets/fonts. */
export async function readFonts(
  readFontFile: (fileName: string) => Promise<Uint8Array>,
): Promise<FontBytes> {
  const [medium, semiBold, bold] = await Promise.all([
    readFontFile('BarlowSemiCondensed-Medium.ttf'),
    readFontFile('BarlowSemiCondensed-SemiBold.ttf'),
    readFontFile('BarlowSemiCondensed-Bold.ttf'),
  ]);
  return { medium, semiBold, bold };
}

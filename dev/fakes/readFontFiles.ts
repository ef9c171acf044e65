import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readFonts } from '../../src/utils/platform/readFonts';
import type { FontBytes } from '../../src/utils/platform/services';

const FONT_DIRECTORY = join(__dirname, '../../assets/fonts');

/** `Services.loadFonts` for Node. */
export function readFontFiles(): Promise<FontBytes> {
  // Under Jest, a Buffer is not an instance of the test environment's Uint8Array.
  return readFonts(async (name) => new Uint8Array(await readFile(join(FONT_DIRECTORY, name))));
}

import { flattenText } from './flattenText';

/** At 4 bytes per code point, the stem stays below the 255-byte limit of a file name. */
const MAX_STEM_CODE_POINT_COUNT = 50;

/** Windows reserves `<>:"/\|?*`. `#` and `%` change the meaning of a file URI. */
const UNSAFE_CHARACTERS = /[<>:"/\\|?*#%]/g;

/** A leading dot hides a file, and command-line tools read a leading hyphen as an option. */
const UNSAFE_PREFIX = /^[\s.-]+/;

/** Returns "Alder St. ranch - plan.pdf", or "plan.pdf" if `jobName` has no usable character. */
export function createFileName(jobName: string, baseName: string): string {
  const safeName = flattenText(jobName)
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\.{2,}/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(UNSAFE_PREFIX, '');
  const stem = Array.from(safeName).slice(0, MAX_STEM_CODE_POINT_COUNT).join('').trim();
  return stem ? `${stem} - ${baseName}` : baseName;
}

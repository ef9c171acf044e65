import type { TFunction } from 'i18next';
import type { ZodString } from 'zod';

/** Returns what to enter instead of `text`, or undefined if its trimmed form satisfies `schema`. */
export function getTextError(text: string, schema: ZodString, t: TFunction): string | undefined {
  switch (schema.safeParse(text.trim()).error?.issues[0]?.code) {
    case undefined:
      return undefined;
    case 'too_small':
      return t('jobEditor.textErrors.empty');
    case 'too_big':
      return t('jobEditor.textErrors.tooLong', { maxLength: schema.maxLength ?? 0 });
    default:
      return t('jobEditor.textErrors.invalidCharacter');
  }
}

import type { TFunction } from 'i18next';
import type { JobLimitIssue } from '../../takeoff/validateJobLimits';
import { groupThousands } from '../../units/formatDecimal';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Equals the server's limit on a request body, which a saved job has to fit. */
export const MAX_IMPORT_BYTES = 2 * BYTES_PER_MEGABYTE;

export type ImportFailure =
  | { reason: 'tooLarge' | 'empty' | 'malformed' | 'notJobFile' | 'newerVersion' }
  /** `path` locates the value in the job document: "elements.0.params.thicknessIn". */
  | { reason: 'invalidField'; path: string }
  | { reason: 'invalidElement'; elementName: string; path: string }
  | { reason: JobLimitIssue['code']; limit: number };

export function describeImportFailure(failure: ImportFailure, translate: TFunction): string {
  switch (failure.reason) {
    case 'tooLarge':
      return translate('exportFile.importErrors.tooLarge', {
        limit: MAX_IMPORT_BYTES / BYTES_PER_MEGABYTE,
      });
    case 'invalidField':
      return translate('exportFile.importErrors.invalidField', { path: failure.path });
    case 'invalidElement':
      return translate('exportFile.importErrors.invalidElement', {
        name: failure.elementName,
        path: failure.path,
      });
    case 'tooManyElements':
    case 'tooManyBars':
      return translate(`exportFile.importErrors.${failure.reason}`, {
        limit: groupThousands(String(failure.limit)),
      });
    default:
      return translate(`exportFile.importErrors.${failure.reason}`);
  }
}

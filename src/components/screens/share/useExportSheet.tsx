import { useState, type ReactElement } from 'react';
import type { Job } from '../../../utils/api/generated/types.gen';
import type { ExportFormat } from '../../../utils/export/exportFormats';
import { useExport } from '../../shared/useExport';
import { useRequirePaid } from '../../shared/useRequirePaid';
import { useShareTask } from '../../shared/useShareTask';
import { ExportSheet } from './ExportSheet';

interface ExportControls {
  openSheet: () => void;
  /** The sheet while it is open. The caller renders it. */
  sheet: ReactElement | null;
}

export function useExportSheet(job: Job): ExportControls {
  const requirePaid = useRequirePaid();
  const exportJob = useExport(job);
  const { activeKey, failure, startTask, clearFailure } = useShareTask<ExportFormat>();
  const [isOpen, setIsOpen] = useState(false);

  // A modal would cover the paywall, so the sheet is open again only once the user is paid.
  function handleFormatPress(format: ExportFormat): void {
    setIsOpen(false);
    requirePaid('exports', () => {
      setIsOpen(true);
      startTask(format, () => exportJob(format));
    });
  }

  function closeSheet(): void {
    setIsOpen(false);
    clearFailure();
  }

  const sheet =
    isOpen || failure ? (
      <ExportSheet
        activeFormat={activeKey}
        failure={failure}
        onFormatPress={handleFormatPress}
        onClose={closeSheet}
      />
    ) : null;
  return { openSheet: () => setIsOpen(true), sheet };
}

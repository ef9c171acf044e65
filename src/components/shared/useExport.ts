import { useAppStore } from '../../state/hooks';
import { selectPriceItems } from '../../state/priceBook/priceBookSelectors';
import { selectShortLoadYd } from '../../state/settings/settingsSlice';
import { selectLogo } from '../../state/titleBlock/titleBlockSelectors';
import type { Job } from '../../utils/api/generated/types.gen';
import { createExportFile } from '../../utils/export/createExportFile';
import type { ExportFormat } from '../../utils/export/exportFormats';
import type { ShareResult } from '../../utils/platform/services';
import { useServices } from './ServicesContext';
import { selectPalette, selectSheetOptions } from './sheetSelectors';
import { useDateText } from './useDateText';
import { useSheetContext } from './useSheetContext';

/** Returns a function that writes `job` in a format and opens the system's share sheet. */
export function useExport(job: Job): (format: ExportFormat) => Promise<ShareResult> {
  const store = useAppStore();
  const { fileStore, share } = useServices();
  const context = useSheetContext();
  const dateText = useDateText();

  return async function exportJob(format) {
    // The state is read at call time, because the tier changes while the paywall defers the call.
    const state = store.getState();
    const logo = selectLogo(state);
    // An unreadable logo file leaves the logo out and does not stop the export.
    const logoBytes = logo && (await fileStore.readFile(logo.fileName).catch(() => null));
    const input = {
      job,
      sheetOptions: selectSheetOptions(state, job, dateText),
      palette: selectPalette(state),
      priceItems: selectPriceItems(state),
      shortLoadYd: selectShortLoadYd(state),
      logo: logo && logoBytes && { bytes: logoBytes, mimeType: logo.mimeType },
    };
    return share.shareFile(await createExportFile(format, input, context));
  };
}

import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../state/hooks';
import { selectLogo } from '../../../state/titleBlock/titleBlockSelectors';
import type { Job } from '../../../utils/api/generated/types.gen';
import { createPlanSheet } from '../../../utils/drawing/sheet/createPlanSheets';
import { useServices } from '../../shared/ServicesContext';
import { selectPalette, selectSheetOptions } from '../../shared/sheetSelectors';
import { useDateText } from '../../shared/useDateText';
import { useSheetContext } from '../../shared/useSheetContext';
import { Column } from '../../ui/Stack';
import { SCREEN_MARGIN } from '../../ui/theme';
import { PageViewer } from './PageViewer';
import { PaperControls } from './PaperControls';
import { PlanSheetActions } from './PlanSheetActions';
import { SheetPager } from './SheetPager';

/** One sheet for each element of `job`, which has at least one. Only the visible sheet is drawn. */
export function PlanSheets({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const context = useSheetContext();
  const dateText = useDateText();
  const options = useAppSelector((state) => selectSheetOptions(state, job, dateText));
  const palette = useAppSelector(selectPalette);
  const logo = useAppSelector(selectLogo);
  const [requestedIndex, setRequestedIndex] = useState(0);
  const sheetCount = job.elements.length;
  const sheetIndex = Math.min(requestedIndex, sheetCount - 1);
  const name = job.elements[sheetIndex]?.name ?? '';

  const page = useMemo(
    () => createPlanSheet(job, sheetIndex, options, context),
    [job, sheetIndex, options, context],
  );
  const content = { page, palette, logoUri: logo && fileStore.getUri(logo.fileName) };

  return (
    <>
      <PageViewer
        key={`${sheetIndex}-${options.paperSize}`}
        content={content}
        label={t(options.isPaid ? 'planSheet.drawing' : 'planSheet.watermarkedDrawing', { name })}
      />
      <Column gap={8} style={{ paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10 }}>
        {sheetCount > 1 && (
          <SheetPager
            name={name}
            sheetIndex={sheetIndex}
            sheetCount={sheetCount}
            onChange={setRequestedIndex}
          />
        )}
        <PaperControls />
      </Column>
      <PlanSheetActions job={job} sheetNumber={sheetIndex + 1} content={content} />
    </>
  );
}

import type { Job } from '../../api/generated/types.gen';
import { calculateTakeoff } from '../../takeoff/calculateTakeoff';
import { drawPlanView } from './drawElementPlan';
import type { Page, PageItem } from './page';
import { createBox, createPanelBorder, createText } from './pageItems';
import { listSectionViews } from './section/listSectionViews';
import { createSheetLayout, splitPanel, type Panel } from './sheetLayout';
import type { SheetContext, SheetOptions } from './sheetOptions';
import { createNotesBlock, createQuantitiesBlock } from './sidebarBlocks';
import { listNotes, listQuantityRows } from './sidebarContent';
import { createTitleBlockItems } from './titleBlock';
import { createViewItems, type View } from './views';

const BORDER_WIDTH_PT = 2;
const MIN_SECTION_HEIGHT_EM = 16;
const WATERMARK_SIZE_RATIO = 0.14;

function createWatermark(panel: Panel, { translate }: SheetContext): PageItem {
  return createText(
    translate('sheet.watermark'),
    { x: panel.x + panel.widthPt * 0.52, y: panel.y + panel.heightPt * 0.52 },
    {
      fontSizePt: panel.widthPt * WATERMARK_SIZE_RATIO,
      font: 'bold',
      anchor: 'middle',
      angleDeg: -24,
      opacity: 0.13,
    },
  );
}

/** Throws a RangeError unless `elementIndex` is an index of `job.elements`. */
export function createPlanSheet(
  job: Job,
  elementIndex: number,
  options: SheetOptions,
  context: SheetContext,
): Page {
  const element = job.elements[elementIndex];
  if (!element) throw new RangeError(`Job ${job.id} has no element at index ${elementIndex}.`);
  const { translate } = context;
  const { isPaid, seismicCategory } = options;
  const layout = createSheetLayout(options.paperSize, isPaid);
  const takeoff = calculateTakeoff({ ...job, elements: [element] });
  const quantities = createQuantitiesBlock(listQuantityRows(takeoff, context), layout, context);
  const notes = createNotesBlock(
    listNotes(element, takeoff, { rebarGrade: job.rebarGrade, seismicCategory }, context),
    layout,
    context,
  );

  const sectionsPt = isPaid ? layout.sidebar.heightPt - quantities.heightPt - notes.heightPt : 0;
  const [sectionsPanel, textPanel] = splitPanel(layout.sidebar, sectionsPt);
  const [quantitiesPanel, notesPanel] = splitPanel(textPanel, quantities.heightPt);
  const maxSectionCount = Math.floor(sectionsPt / (MIN_SECTION_HEIGHT_EM * layout.fontSizePt));
  const sections = listSectionViews(element, context).slice(0, maxSectionCount);
  const sectionItems = sections.flatMap((section, index) => {
    const heightPt = sectionsPt / sections.length;
    const panel = { ...sectionsPanel, y: sectionsPanel.y + index * heightPt, heightPt };
    return [createPanelBorder(panel), ...createViewItems(section, panel, layout, context)];
  });

  const plan: View = {
    mark: '1',
    title: translate('sheet.viewTitle', {
      title: translate(`sheet.planTitles.${element.type}`),
      name: element.name,
    }),
    hasScaleBar: true,
    draw: (viewContext) => drawPlanView(element, job, sections, viewContext),
  };
  return {
    title: element.name,
    widthPt: layout.page.widthPt,
    heightPt: layout.page.heightPt,
    items: [
      ...createViewItems(plan, layout.plan, layout, context),
      ...sectionItems,
      ...quantities.createItems(quantitiesPanel),
      ...notes.createItems(notesPanel),
      ...(isPaid
        ? createTitleBlockItems({ job, sheetNumber: elementIndex + 1, options }, layout, context)
        : [createWatermark(layout.plan, context)]),
      createBox(layout.border, BORDER_WIDTH_PT),
    ],
  };
}

export function createPlanSheets(job: Job, options: SheetOptions, context: SheetContext): Page[] {
  return job.elements.map((_, elementIndex) =>
    createPlanSheet(job, elementIndex, options, context),
  );
}

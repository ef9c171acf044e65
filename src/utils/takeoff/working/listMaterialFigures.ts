import { PANEL_LENGTH_FT, PANEL_WIDTH_FT } from '../foundation/foundationMaterials';
import { sumMaterials } from '../materials';
import {
  GRAVEL_COMPACTION_PCT,
  MESH_SHEET_LENGTH_FT,
  MESH_SHEET_WIDTH_FT,
  SQ_FT_PER_CHAIR,
  SQ_FT_PER_MESH_SHEET,
  VAPOR_BARRIER_LAP_PCT,
} from '../slab/slabMaterials';
import type { ElementTakeoff, Materials } from '../takeoff';
import {
  describeCoverage,
  listBoltLines,
  listFormBoardLines,
  listGravelLines,
  listPanelLines,
  listSnapTieLines,
  listStakeLines,
  listVaporBarrierLines,
} from './materialLines';
import type { Figure, Working, WorkingContext, WorkingLine } from './working';

interface MaterialRow extends Pick<Working, 'title' | 'total' | 'unit' | 'note'> {
  detail?: string;
  listLines: (element: ElementTakeoff, context: WorkingContext) => WorkingLine[];
}

function listFormworkRows(totals: Materials, context: WorkingContext): MaterialRow[] {
  const { t, formatter } = context;
  const panelSize = {
    width: formatter.formatCompactLength(PANEL_WIDTH_FT),
    length: formatter.formatCompactLength(PANEL_LENGTH_FT),
  };
  return [
    ...totals.formBoards.map(({ boardName, lengthFt }): MaterialRow => ({
      title: t('results.materials.formBoard', { board: boardName.replace('x', '×') }),
      total: lengthFt,
      unit: 'linearLength',
      listLines: (element) => listFormBoardLines(element, boardName, context),
    })),
    {
      title: t('results.materials.panels'),
      detail: t('results.materials.panelsDetail', panelSize),
      note: t('working.materials.panelsNote', panelSize),
      total: totals.panelCount,
      unit: 'count',
      listLines: listPanelLines,
    },
    {
      title: t('results.materials.snapTies'),
      total: totals.snapTieCount,
      unit: 'count',
      listLines: listSnapTieLines,
    },
    {
      title: t('results.materials.stakes'),
      total: totals.stakeCount,
      unit: 'count',
      listLines: listStakeLines,
    },
  ];
}

function listEmbeddedRows(totals: Materials, context: WorkingContext): MaterialRow[] {
  const { t, formatter } = context;
  return [
    {
      title: t('results.materials.chairs'),
      total: totals.chairCount,
      unit: 'count',
      listLines: (element) => [
        describeCoverage(element, element.chairCount, SQ_FT_PER_CHAIR, context),
      ],
    },
    {
      title: t('results.materials.mesh'),
      detail: t('results.materials.meshDetail', {
        width: formatter.formatCompactLength(MESH_SHEET_WIDTH_FT),
        length: formatter.formatCompactLength(MESH_SHEET_LENGTH_FT),
      }),
      note: t('working.materials.meshNote'),
      total: totals.meshSheetCount,
      unit: 'count',
      listLines: (element) => [
        describeCoverage(element, element.meshSheetCount, SQ_FT_PER_MESH_SHEET, context),
      ],
    },
    {
      title: t('results.materials.bolts'),
      total: totals.boltCount,
      unit: 'count',
      listLines: listBoltLines,
    },
  ];
}

function listBaseRows(totals: Materials, { t, formatter }: WorkingContext): MaterialRow[] {
  return [
    {
      title: t('results.materials.gravel'),
      detail: t('results.materials.gravelDetail', {
        volume: formatter.formatVolume(totals.gravelYd).text,
        percent: formatter.formatPercent(GRAVEL_COMPACTION_PCT),
      }),
      total: totals.gravelTons,
      unit: 'tons',
      listLines: listGravelLines,
    },
    {
      title: t('results.materials.vaporBarrier'),
      detail: t('results.materials.vaporBarrierDetail', {
        percent: formatter.formatPercent(VAPOR_BARRIER_LAP_PCT),
      }),
      total: totals.vaporBarrierSqFt,
      unit: 'area',
      listLines: listVaporBarrierLines,
    },
  ];
}

/** The materials that `elements` need, each with one section per element that needs it. */
export function listMaterialFigures(
  elements: readonly ElementTakeoff[],
  context: WorkingContext,
): Figure[] {
  const totals = sumMaterials(elements);
  return [listFormworkRows, listEmbeddedRows, listBaseRows]
    .flatMap((listRows) => listRows(totals, context))
    .filter((row) => row.total > 0)
    .map(({ detail, listLines, ...row }) => {
      const sections = elements
        .map((element) => ({
          title: element.name,
          lines: listLines(element, context).filter((line) => line.amount > 0),
        }))
        .filter((section) => section.lines.length > 0);
      return { detail, working: { ...row, sections } };
    });
}

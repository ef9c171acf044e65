import { FACE_COUNT, SNAP_TIES_PER_PANEL_PAIR } from '../foundation/foundationMaterials';
import { BOLTS_PER_SILL_JOINT } from '../materials';
import {
  GRAVEL_COMPACTION_PCT,
  GRAVEL_TONS_PER_YARD,
  STAKE_SPACING_FT,
  VAPOR_BARRIER_LAP_PCT,
} from '../slab/slabMaterials';
import type { BoardName, ElementTakeoff } from '../takeoff';
import { describeRuns } from './describeRuns';
import { formatRate } from './formatWorking';
import type { WorkingContext, WorkingLine } from './working';

export function listFormBoardLines(
  element: ElementTakeoff,
  boardName: BoardName,
  { t, formatter }: WorkingContext,
): WorkingLine[] {
  return element.formRuns
    .filter((run) => run.boardName === boardName)
    .map(({ depthIn, faceLengthFt, courseCount, lengthFt }) => ({
      label: t(
        element.type === 'foundation'
          ? 'working.materials.footingForms'
          : 'working.materials.forms',
        {
          depth: formatter.formatSectionLength(depthIn),
        },
      ),
      formula: t('working.materials.formsFormula', {
        length: formatter.formatCompactLength(faceLengthFt),
        count: courseCount,
      }),
      amount: lengthFt,
    }));
}

export function listStakeLines(
  { details }: ElementTakeoff,
  { t, formatter }: WorkingContext,
): WorkingLine[] {
  if (details.type !== 'slab') return [];
  return [
    {
      label: t('working.materials.alongForms'),
      formula: t('working.materials.spacingFormula', {
        length: formatter.formatCompactLength(details.formedLengthFt),
        spacing: formatter.formatCompactLength(STAKE_SPACING_FT),
      }),
      amount: details.spacedStakeCount,
    },
    { label: t('working.materials.edgeStakes'), amount: details.formedEdgeCount },
  ];
}

export function listBoltLines(
  { bolts, type }: ElementTakeoff,
  { t, formatter }: WorkingContext,
): WorkingLine[] {
  if (!bolts) return [];
  return [
    {
      label: t('working.materials.sillBolts'),
      formula: t('working.materials.spacingFormula', {
        length: formatter.formatCompactLength(bolts.sillLengthFt),
        spacing: formatter.formatSectionLength(bolts.spacingIn),
      }),
      amount: bolts.spacedBoltCount,
    },
    {
      label: t(
        type === 'slab' ? 'working.materials.slabJoints' : 'working.materials.foundationJoints',
      ),
      formula: t('working.materials.jointFormula', {
        jointCount: bolts.jointCount,
        perJoint: BOLTS_PER_SILL_JOINT,
      }),
      amount: bolts.jointBoltCount,
    },
  ];
}

/** The line of `pieceCount` pieces that each cover `coverageSqFt` of a slab. */
export function describeCoverage(
  element: ElementTakeoff,
  pieceCount: number,
  coverageSqFt: number,
  context: WorkingContext,
): WorkingLine {
  return {
    label: context.t('working.materials.overSlab'),
    formula: context.t('working.materials.coverageFormula', {
      area: context.formatter.formatArea(element.areaSqFt).text,
      coverage: formatRate(coverageSqFt, 'coverage', context),
    }),
    amount: pieceCount,
  };
}

export function listGravelLines(element: ElementTakeoff, context: WorkingContext): WorkingLine[] {
  const { t, formatter } = context;
  if (element.details.type !== 'slab') return [];
  const formula = t('working.materials.gravelFormula', {
    area: formatter.formatArea(element.areaSqFt).text,
    depth: formatter.formatSectionLength(element.details.gravelDepthIn),
    volume: formatter.formatVolume(element.gravelYd).text,
    rate: formatRate(GRAVEL_TONS_PER_YARD, 'tonsPerVolume', context),
    percent: formatter.formatPercent(GRAVEL_COMPACTION_PCT),
  });
  return [{ label: t('working.materials.underSlab'), formula, amount: element.gravelTons }];
}

export function listVaporBarrierLines(
  element: ElementTakeoff,
  { t, formatter }: WorkingContext,
): WorkingLine[] {
  const formula = t('working.materials.vaporFormula', {
    area: formatter.formatArea(element.areaSqFt).text,
    percent: formatter.formatPercent(VAPOR_BARRIER_LAP_PCT),
  });
  return [{ label: t('working.materials.underSlab'), formula, amount: element.vaporBarrierSqFt }];
}

export function listPanelLines(
  { details }: ElementTakeoff,
  context: WorkingContext,
): WorkingLine[] {
  if (details.type !== 'foundation') return [];
  return describeRuns(
    details.panelFaces,
    ({ isLaidFlat, columnCount, rowCount, panelCount }) => ({
      formula: context.t(
        isLaidFlat ? 'working.materials.panelsFlat' : 'working.materials.panelsUpright',
        { columnCount, rowCount, faceCount: FACE_COUNT },
      ),
      amount: FACE_COUNT * panelCount,
    }),
    context,
  );
}

export function listSnapTieLines(
  element: ElementTakeoff,
  { t, formatter }: WorkingContext,
): WorkingLine[] {
  const formula = t('working.materials.snapTiesFormula', {
    pairCount: formatter.formatCount(element.panelCount / FACE_COUNT),
    perPair: SNAP_TIES_PER_PANEL_PAIR,
  });
  return [{ label: t('working.materials.throughWall'), formula, amount: element.snapTieCount }];
}

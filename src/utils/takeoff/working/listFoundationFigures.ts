import type { FoundationParams } from '../../api/generated/types.gen';
import { convertNmToFeet, convertNmToInches, INCHES_PER_FOOT } from '../../units/nanometers';
import { sumBy } from '../arithmetic';
import {
  CORNER_BARS_PER_HORIZONTAL_BAR,
  countEndUprights,
  countRunUprights,
  getHookLengthIn,
  UPRIGHT_COVER_NM,
} from '../foundation/foundationBars';
import { measureFoundation } from '../foundation/foundationGeometry';
import { groupBy } from '../groupBy';
import { COVER_NM } from '../rebar/barSet';
import { STICK_LENGTH_FT } from '../rebar/cutList';
import { getLapIn, type LapSettings } from '../rebar/laps';
import type { BarGroup } from '../rebar/rebar';
import type { ElementTakeoff } from '../takeoff';
import { createBarCountFigure } from './createBarCountFigure';
import { describeRuns } from './describeRuns';
import { explainVolumeParts } from './explainConcrete';
import { describeLaps } from './explainRebar';
import { listMaterialFigures } from './listMaterialFigures';
import type { Figure, WorkingContext } from './working';

function listRunLengths(params: FoundationParams): { lengthNm: number; lengthFt: number }[] {
  return measureFoundation(params).runs.map(({ lengthNm }) => ({
    lengthNm,
    lengthFt: convertNmToFeet(lengthNm),
  }));
}

function createPerimeterFigure(params: FoundationParams, context: WorkingContext): Figure {
  const lines = describeRuns(listRunLengths(params), (run) => ({ amount: run.lengthFt }), context);
  return {
    working: {
      title: context.t('results.foundation.perimeter'),
      unit: 'planLength',
      total: convertNmToFeet(measureFoundation(params).perimeterNm),
      sections: [{ lines }],
      note: context.t('working.runs.perimeterNote'),
    },
  };
}

function listConcreteFigures({ volumeParts }: ElementTakeoff, context: WorkingContext): Figure[] {
  const partsByName = groupBy(volumeParts, ({ kind }) => (kind === 'wall' ? 'wall' : 'footing'));
  return Array.from(partsByName, ([name, parts]) => ({
    working: explainVolumeParts(context.t(`results.foundation.${name}`), parts, context),
    detail: context.t('working.concrete.exact'),
  }));
}

function createBarLengthFigure(
  group: BarGroup,
  lapIn: number,
  note: string,
  context: WorkingContext,
): Figure {
  const { t, formatter } = context;
  const sortedSets = [...group.barSets].sort((first, second) => second.lengthFt - first.lengthFt);
  const barLines = Array.from(
    groupBy(sortedSets, (barSet) => barSet.lengthFt),
    ([lengthFt, barSets]) => {
      const count = sumBy(barSets, (barSet) => barSet.barCount);
      const label = t('working.bars.equal', {
        count,
        length: formatter.formatCompactLength(lengthFt),
      });
      return { label, amount: count * lengthFt };
    },
  );
  const lapLine = {
    label: describeLaps(group.lapCount, lapIn, context),
    formula: t('working.bars.lapsFormula', {
      stickLength: formatter.formatCompactLength(STICK_LENGTH_FT),
    }),
    amount: (group.lapCount * lapIn) / INCHES_PER_FOOT,
  };
  return {
    detail: t('results.bars.withLaps', { barSize: group.barSize }),
    working: {
      title: t(`working.bars.${group.role}`),
      unit: 'linearLength',
      total: group.totalLengthFt,
      sections: [{ lines: group.lapCount > 0 ? [...barLines, lapLine] : barLines }],
      note,
    },
  };
}

function createUprightFigure(
  group: BarGroup,
  params: FoundationParams,
  context: WorkingContext,
): Figure {
  const { t } = context;
  const { formatSectionLength } = context.formatter;
  const spacing = formatSectionLength(params.uprightSpacingIn);
  const runLines = describeRuns(
    listRunLengths(params),
    (run) => {
      const perRun = countRunUprights(run.lengthNm, params.uprightSpacingIn);
      return { formula: t('working.bars.uprightsFormula', { perRun, spacing }), amount: perRun };
    },
    context,
  );
  const endLine = { label: t('working.bars.endUpright'), amount: countEndUprights(params) };
  const lengthFormula = t('working.bars.uprightLength', {
    wall: formatSectionLength(params.wallHeightIn),
    footing: formatSectionLength(params.footingDepthIn),
    cover: formatSectionLength(convertNmToInches(UPRIGHT_COVER_NM)),
    hook: formatSectionLength(getHookLengthIn(group.barSize)),
  });
  const lines = endLine.amount > 0 ? [...runLines, endLine] : runLines;
  return createBarCountFigure(group, { lines, lengthFormula }, context);
}

function createCornerFigure(
  group: BarGroup,
  params: FoundationParams,
  lapIn: number,
  context: WorkingContext,
): Figure {
  const { t, formatter } = context;
  const line = {
    label: t('working.bars.cornerCount', { count: measureFoundation(params).cornerCount }),
    formula: t('working.bars.cornersFormula', {
      barCount: params.horizontalBarCount,
      perBar: CORNER_BARS_PER_HORIZONTAL_BAR,
    }),
    amount: group.barCount,
  };
  const lengthFormula = t('working.bars.cornerLength', {
    lap: formatter.formatSectionLength(lapIn),
  });
  return createBarCountFigure(group, { lines: [line], lengthFormula }, context);
}

function createBarFigure(
  group: BarGroup,
  params: FoundationParams,
  laps: LapSettings,
  context: WorkingContext,
): Figure {
  const { t, formatter } = context;
  const lapIn = getLapIn(group.barSize, laps);
  switch (group.role) {
    case 'upright':
      return createUprightFigure(group, params, context);
    case 'corner':
      return createCornerFigure(group, params, lapIn, context);
    case 'interiorFooting': {
      const cover = formatter.formatSectionLength(convertNmToInches(COVER_NM));
      return createBarLengthFigure(
        group,
        lapIn,
        t('working.bars.interiorNote', { cover }),
        context,
      );
    }
    default: {
      const key = params.hasCornerBars ? 'horizontalNote' : 'horizontalLappedNote';
      const note = t(`working.bars.${key}`, { barCount: params.horizontalBarCount });
      return createBarLengthFigure(group, lapIn, note, context);
    }
  }
}

export function listFoundationFigures(
  params: FoundationParams,
  element: ElementTakeoff,
  laps: LapSettings,
  context: WorkingContext,
): Figure[] {
  return [
    createPerimeterFigure(params, context),
    ...listConcreteFigures(element, context),
    ...element.barGroups.map((group) => createBarFigure(group, params, laps, context)),
    ...listMaterialFigures([element], context),
  ];
}

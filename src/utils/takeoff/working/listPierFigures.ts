import type { PierParams } from '../../api/generated/types.gen';
import { convertNmToInches } from '../../units/nanometers';
import { measureCageSizeNm, TIE_CLOSURES_IN } from '../pier/pierBars';
import { COVER_NM } from '../rebar/barSet';
import type { ElementTakeoff } from '../takeoff';
import { createBarCountFigure } from './createBarCountFigure';
import type { Figure, WorkingContext } from './working';

export function listPierFigures(
  params: PierParams,
  element: ElementTakeoff,
  context: WorkingContext,
): Figure[] {
  const { t } = context;
  const { formatCompactLength, formatSectionLength } = context.formatter;
  const { pierCount, shape } = params;
  const cover = formatSectionLength(convertNmToInches(COVER_NM));
  const depth = formatCompactLength(params.depthFt);
  const verticals = { lengthFormula: t('working.bars.verticalLength', { depth, cover }) };
  const ties = {
    lengthFormula: t(`working.bars.${shape}TieLength`, {
      cage: formatSectionLength(convertNmToInches(measureCageSizeNm(params))),
      closure: formatSectionLength(TIE_CLOSURES_IN[shape]),
    }),
    note: t('working.bars.tiesNote', {
      depth,
      cover,
      spacing: formatSectionLength(params.tieSpacingIn),
    }),
  };

  return element.barGroups.map((group) => {
    const label = t('working.bars.perPier', {
      count: pierCount,
      perPier: group.barCount / pierCount,
    });
    const lines = [{ label, amount: group.barCount }];
    return createBarCountFigure(
      group,
      { lines, ...(group.role === 'tie' ? ties : verticals) },
      context,
    );
  });
}

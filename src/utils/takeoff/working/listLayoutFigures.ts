import type { SlabParams } from '../../api/generated/types.gen';
import type { ControlJointSummary, Diagonal, SlabDetails } from '../takeoff';
import type { Figure, WorkingContext } from './working';

function createJointFigure(
  params: SlabParams,
  joints: ControlJointSummary,
  { t, formatter }: WorkingContext,
): Figure {
  const length = formatter.formatCompactLength(joints.panelLengthFt);
  const width = formatter.formatCompactLength(joints.panelWidthFt);
  const { columnCount, rowCount, sawCutFt } = joints;
  const formula = t('working.layout.jointsFormula', { columnCount, rowCount, length, width });
  return {
    detail: t('results.layout.jointsDetail', {
      length,
      width,
      depth: formatter.formatSectionLength(joints.cutDepthIn),
    }),
    working: {
      title: t('results.layout.joints'),
      unit: 'linearLength',
      total: sawCutFt,
      sections: [{ lines: [{ label: t('working.layout.sawCuts'), formula, amount: sawCutFt }] }],
      note: t('working.layout.jointsNote', {
        thickness: formatter.formatSectionLength(params.thicknessIn),
        spacing: formatter.formatCompactLength(joints.maxSpacingFt),
      }),
    },
  };
}

function createDiagonalFigure(
  params: SlabParams,
  diagonal: Diagonal,
  { t, formatter }: WorkingContext,
): Figure {
  const isRectangle = params.shape === 'rectangle';
  const formula = t('working.layout.diagonalFormula', {
    length: formatter.formatCompactLength(diagonal.spanXFt),
    width: formatter.formatCompactLength(diagonal.spanYFt),
  });
  return {
    detail: isRectangle ? t('results.layout.diagonalDetail') : undefined,
    working: {
      title: isRectangle
        ? t('results.layout.diagonal')
        : t('results.layout.cornerDiagonal', { cornerNumber: diagonal.cornerIndex + 1 }),
      unit: 'planLength',
      total: diagonal.lengthFt,
      sections: [
        {
          lines: [
            { label: t('working.layout.cornerToCorner'), formula, amount: diagonal.lengthFt },
          ],
        },
      ],
    },
  };
}

export function listLayoutFigures(
  params: SlabParams,
  { controlJoints, diagonals }: SlabDetails,
  context: WorkingContext,
): Figure[] {
  return [
    ...(controlJoints.sawCutFt > 0 ? [createJointFigure(params, controlJoints, context)] : []),
    ...diagonals.map((diagonal) => createDiagonalFigure(params, diagonal, context)),
  ];
}

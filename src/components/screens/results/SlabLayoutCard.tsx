import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SlabParams } from '../../../utils/api/generated/types.gen';
import type { DrawingContext } from '../../../utils/drawing/drawing';
import { drawSlabPlan } from '../../../utils/drawing/slab/drawSlabPlan';
import type { SlabDetails } from '../../../utils/takeoff/takeoff';
import { DrawingCanvas } from '../../drawing/DrawingCanvas';
import { ListCard } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterContext';
import { SectionTitle } from '../../ui/SectionTitle';
import { QuantityRow } from './QuantityRow';

const DRAWING_HEIGHT = 220;

interface SlabLayoutCardProps {
  title: string;
  params: SlabParams;
  details: SlabDetails;
}

export function SlabLayoutCard({ title, params, details }: SlabLayoutCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { controlJoints: joints, diagonals } = details;
  const sawCut = formatter.formatLinearLength(joints.sawCutFt);
  const isRectangle = params.shape === 'rectangle';
  // Only a polygon is drawn with the corner numbers that the diagonals refer to.
  const drawNumberedPlan = useCallback(
    (context: DrawingContext) => drawSlabPlan({ ...params, shape: 'polygon' }, context),
    [params],
  );

  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      {!isRectangle && diagonals.length > 0 && (
        <DrawingCanvas
          height={DRAWING_HEIGHT}
          accessibilityLabel={t('results.layout.drawing')}
          createDrawing={drawNumberedPlan}
        />
      )}
      <ListCard>
        {joints.sawCutFt > 0 ? (
          <QuantityRow
            label={t('results.layout.joints')}
            detail={t('results.layout.jointsDetail', {
              length: formatter.formatCompactLength(joints.panelLengthFt),
              width: formatter.formatCompactLength(joints.panelWidthFt),
              depth: formatter.formatSectionLength(joints.cutDepthIn),
            })}
            value={sawCut.value}
            unit={sawCut.unit}
          />
        ) : (
          <QuantityRow
            label={t('results.layout.joints')}
            detail={t('results.layout.noJointsDetail', {
              spacing: formatter.formatCompactLength(joints.maxSpacingFt),
            })}
            value={t('common.none')}
          />
        )}
        {diagonals.map(({ cornerIndex, lengthFt }) => (
          <QuantityRow
            key={cornerIndex}
            label={
              isRectangle
                ? t('results.layout.diagonal')
                : t('results.layout.cornerDiagonal', { cornerNumber: cornerIndex + 1 })
            }
            detail={isRectangle ? t('results.layout.diagonalDetail') : undefined}
            value={formatter.formatPlanLength(lengthFt)}
          />
        ))}
      </ListCard>
    </>
  );
}

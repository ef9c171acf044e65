import { useCallback, type ReactElement } from 'react';
import type { SlabParams } from '../../../utils/api/generated/types.gen';
import type { DrawingContext } from '../../../utils/drawing/drawing';
import { drawSlabPlan } from '../../../utils/drawing/slab/drawSlabPlan';
import type { SlabDetails } from '../../../utils/takeoff/takeoff';
import { listLayoutFigures } from '../../../utils/takeoff/working/listLayoutFigures';
import { DrawingCanvas } from '../../drawing/DrawingCanvas';
import { ListCard } from '../../ui/Card';
import { SectionTitle } from '../../ui/SectionTitle';
import { QuantityRow } from './QuantityRow';
import { useWorkingContext } from './working/useWorkingContext';
import { WorkingRow } from './working/WorkingRow';

const DRAWING_HEIGHT = 220;

interface SlabLayoutCardProps {
  title: string;
  params: SlabParams;
  details: SlabDetails;
}

export function SlabLayoutCard({ title, params, details }: SlabLayoutCardProps): ReactElement {
  const workingContext = useWorkingContext();
  const { t, formatter } = workingContext;
  const { controlJoints: joints, diagonals } = details;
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
        {joints.sawCutFt === 0 && (
          <WorkingRow
            label={t('results.layout.joints')}
            formula={t('results.layout.noJointsDetail', {
              spacing: formatter.formatCompactLength(joints.maxSpacingFt),
            })}
            text={t('common.none')}
          />
        )}
        {listLayoutFigures(params, details, workingContext).map((figure) => (
          <QuantityRow key={figure.working.title} {...figure} />
        ))}
      </ListCard>
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { drawEmptyPlan } from '../../utils/drawing/drawEmptyPlan';
import { getCornerTargetId } from '../../utils/drawing/targetIds';
import { DrawingCanvas } from './DrawingCanvas';

const HIGHLIGHTED_TARGET_IDS = [getCornerTargetId(0)];

export function EmptyPlan({ height }: { height: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <DrawingCanvas
      height={height}
      accessibilityLabel={t('drawing.emptyPlan')}
      createDrawing={drawEmptyPlan}
      highlightedTargetIds={HIGHLIGHTED_TARGET_IDS}
    />
  );
}

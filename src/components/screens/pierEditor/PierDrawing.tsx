import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PierParams } from '../../../utils/api/generated/types.gen';
import type { DrawingContext } from '../../../utils/drawing/drawing';
import { drawPierSection } from '../../../utils/drawing/pier/drawPierSection';
import { DrawingCanvas } from '../../drawing/DrawingCanvas';
import { useKeypadFormContext } from '../../shared/form/KeypadFormContext';

/** The drawing's target IDs are the form's field paths. */
export function PierDrawing({
  height,
  params,
}: {
  height: number;
  params: PierParams;
}): ReactElement {
  const { t } = useTranslation();
  const { focusedPath, focusField } = useKeypadFormContext();
  const createDrawing = useCallback(
    (context: DrawingContext) => drawPierSection(params, context),
    [params],
  );
  return (
    <DrawingCanvas
      height={height}
      accessibilityLabel={t('pierEditor.drawing')}
      createDrawing={createDrawing}
      highlightedTargetIds={focusedPath === null ? [] : [focusedPath]}
      onTargetPress={focusField}
    />
  );
}

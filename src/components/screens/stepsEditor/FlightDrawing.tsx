import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Flight } from '../../../utils/api/generated/types.gen';
import type { DrawingContext } from '../../../utils/drawing/drawing';
import { drawFlightSection } from '../../../utils/drawing/steps/drawFlightSection';
import { getFlightFieldPath } from '../../../utils/job/forms/steps/stepsForm';
import { DrawingCanvas } from '../../drawing/DrawingCanvas';
import { useKeypadFormContext } from '../../shared/form/KeypadFormContext';

interface FlightDrawingProps {
  height: number;
  flight: Flight;
  flightIndex: number;
}

export function FlightDrawing({ height, flight, flightIndex }: FlightDrawingProps): ReactElement {
  const { t } = useTranslation();
  const { focusedPath, focusField } = useKeypadFormContext();
  const createDrawing = useCallback(
    (context: DrawingContext) => drawFlightSection(flight, context),
    [flight],
  );
  const name = t('stepsEditor.flight', { number: flightIndex + 1 });
  return (
    <DrawingCanvas
      height={height}
      accessibilityLabel={t('stepsEditor.drawing', { name })}
      createDrawing={createDrawing}
      highlightedTargetIds={Object.keys(flight).filter(
        (key) => getFlightFieldPath(flightIndex, key) === focusedPath,
      )}
      onTargetPress={(key) => focusField(getFlightFieldPath(flightIndex, key))}
    />
  );
}

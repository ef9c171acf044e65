import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobElement } from '../../../utils/api/generated/types.gen';
import type { Drawing, DrawingContext } from '../../../utils/drawing/drawing';
import { drawElementThumbnail } from '../../../utils/drawing/drawThumbnail';
import { drawFoundationPlan } from '../../../utils/drawing/foundation/drawFoundationPlan';
import { drawPierSection } from '../../../utils/drawing/pier/drawPierSection';
import { drawSlabPlan } from '../../../utils/drawing/slab/drawSlabPlan';
import { drawFlightSection } from '../../../utils/drawing/steps/drawFlightSection';
import { DrawingCanvas } from '../../drawing/DrawingCanvas';
import { ElementThumbnail } from '../../drawing/ElementThumbnail';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const DRAWING_HEIGHT = 190;
const THUMBNAIL_SIZE = 64;
const MAX_THUMBNAIL_COUNT = 4;

function drawElement(element: JobElement, context: DrawingContext): Drawing {
  switch (element.type) {
    case 'slab':
      return drawSlabPlan(element.params, context);
    case 'foundation':
      return drawFoundationPlan(element.params, context);
    case 'pier':
      return drawPierSection(element.params, context);
    case 'steps': {
      const [flight] = element.params.flights;
      return flight
        ? drawFlightSection(flight, context)
        : drawElementThumbnail(element, DRAWING_HEIGHT);
    }
  }
}

function ElementDrawing({ element }: { element: JobElement }): ReactElement {
  const createDrawing = useCallback(
    (context: DrawingContext) => drawElement(element, context),
    [element],
  );
  return (
    <DrawingCanvas
      height={DRAWING_HEIGHT}
      accessibilityLabel={element.name}
      createDrawing={createDrawing}
    />
  );
}

/** The dimensioned drawing of a job's only element, or thumbnails of several. */
export function SummaryDrawing({ elements }: { elements: readonly JobElement[] }): ReactElement {
  const { t } = useTranslation();
  const [firstElement] = elements;
  if (firstElement && elements.length === 1) return <ElementDrawing element={firstElement} />;

  const hiddenCount = elements.length - MAX_THUMBNAIL_COUNT;
  return (
    <Column gap={4} style={{ padding: 8 }}>
      <Row align="flex-start" gap={4}>
        {elements.slice(0, MAX_THUMBNAIL_COUNT).map((element) => (
          <Column key={element.id} flex={1} align="center">
            <ElementThumbnail element={element} size={THUMBNAIL_SIZE} />
            <Text variant="caption" color="canvasMuted" align="center" numberOfLines={2}>
              {element.name}
            </Text>
          </Column>
        ))}
      </Row>
      {hiddenCount > 0 && (
        <Text variant="caption" color="canvasMuted" align="center">
          {t('share.card.moreElements', { count: hiddenCount })}
        </Text>
      )}
    </Column>
  );
}

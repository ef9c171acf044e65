import type { ReactElement } from 'react';
import type { Drawing, Entity } from '../../utils/drawing/drawing';
import { DrawingShape } from './DrawingShape';
import { DrawingText } from './DrawingText';

interface DrawingEntitiesProps {
  drawing: Drawing;
  highlightedTargetIds?: readonly string[];
  /** Multiplies every stroke width and dash length. */
  strokeScale?: number;
}

/** Highlighted shapes cover their neighbors at shared corners, and text covers every shape. */
function getPaintOrder(entity: Entity, isHighlighted: boolean): number {
  if (entity.type === 'text') {
    return 2;
  }
  return isHighlighted || entity.type === 'circle' ? 1 : 0;
}

/** Renders a drawing inside an `Svg` of the size of its viewport. */
export function DrawingEntities({
  drawing: { entities, frame },
  highlightedTargetIds = [],
  strokeScale = 1,
}: DrawingEntitiesProps): ReactElement {
  const nodes = entities
    .map((entity, index) => {
      const isHighlighted =
        entity.targetId !== undefined && highlightedTargetIds.includes(entity.targetId);
      return { entity, index, isHighlighted, paintOrder: getPaintOrder(entity, isHighlighted) };
    })
    .sort((first, second) => first.paintOrder - second.paintOrder || first.index - second.index)
    .map(({ entity, index, isHighlighted }) =>
      entity.type === 'text' ? (
        <DrawingText key={index} entity={entity} frame={frame} isHighlighted={isHighlighted} />
      ) : (
        <DrawingShape
          key={index}
          strokeScale={strokeScale}
          entity={entity}
          frame={frame}
          isHighlighted={isHighlighted}
        />
      ),
    );
  return <>{nodes}</>;
}

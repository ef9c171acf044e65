import { getEdgeBounds } from '../../../geometry/bounds';
import { isPointInside } from '../../../geometry/containment';
import { listEdges } from '../../../geometry/contour';
import type { LineSegment } from '../../../geometry/point';
import type { Drawing, Entity, RegionEntity } from '../../drawing';

const PITCH_PT = 11;
const DOT_LENGTH_PT = 1;

function drawStipple({ contours }: RegionEntity, pointsPerFoot: number): Entity {
  const edges = contours.flatMap(listEdges);
  const { minX, minY, maxX, maxY } = getEdgeBounds(edges);
  const pitchFt = PITCH_PT / pointsPerFoot;
  const lines: LineSegment[] = [];
  for (let rowIndex = 1; minY + (rowIndex * pitchFt) / 2 < maxY; rowIndex += 1) {
    const y = minY + (rowIndex * pitchFt) / 2;
    for (let x = minX + pitchFt * (rowIndex % 2 === 0 ? 0.3 : 0.8); x < maxX; x += pitchFt) {
      if (isPointInside({ x, y }, edges)) {
        lines.push({ start: { x, y }, end: { x: x + DOT_LENGTH_PT / pointsPerFoot, y } });
      }
    }
  }
  return { type: 'lineSet', layer: 'grade', lines };
}

/** Adds the dots that denote cut concrete to each region of a section. */
export function addStipple({ frame, entities }: Drawing): Drawing {
  return {
    frame,
    entities: entities.flatMap((entity) =>
      entity.type === 'region' ? [entity, drawStipple(entity, frame.pointsPerFoot)] : [entity],
    ),
  };
}

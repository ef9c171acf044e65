import type { Drawing, Entity, TextEntity } from '../../drawing/drawing';
import { getPointBounds, type Bounds } from '../../geometry/bounds';
import { listEdges, type Contour } from '../../geometry/contour';
import { listEdgeExtremePoints } from '../../geometry/edge';
import type { Point } from '../../geometry/point';

function listContourPoints(contour: Contour): Point[] {
  return listEdges(contour).flatMap(listEdgeExtremePoints);
}

function listOppositeCorners({ x, y }: Point, halfWidthFt: number, halfHeightFt: number): Point[] {
  return [
    { x: x - halfWidthFt, y: y - halfHeightFt },
    { x: x + halfWidthFt, y: y + halfHeightFt },
  ];
}

function listTextPoints(entity: TextEntity, pointsPerFoot: number): Point[] {
  const cosine = Math.abs(entity.direction.x);
  const sine = Math.abs(entity.direction.y);
  const widthFt = (entity.boxWidthPt * cosine + entity.boxHeightPt * sine) / pointsPerFoot;
  const heightFt = (entity.boxWidthPt * sine + entity.boxHeightPt * cosine) / pointsPerFoot;
  return listOppositeCorners(entity.center, widthFt / 2, heightFt / 2);
}

function listExtremePoints(entity: Entity, pointsPerFoot: number): Point[] {
  switch (entity.type) {
    case 'lineSet':
      return entity.lines.flatMap(({ start, end }) => [start, end]);
    case 'polyline':
      return listContourPoints(entity.contour);
    case 'region':
      return entity.contours.flatMap(listContourPoints);
    case 'circle':
      return listOppositeCorners(entity.center, entity.radiusFt, entity.radiusFt);
    case 'text':
      return listTextPoints(entity, pointsPerFoot);
  }
}

/** Returns the bounds of the entities, labels included, whatever the drawing's frame shows. */
export function getDrawingBounds({ entities, frame }: Drawing): Bounds {
  return getPointBounds(
    entities.flatMap((entity) => listExtremePoints(entity, frame.pointsPerFoot)),
  );
}

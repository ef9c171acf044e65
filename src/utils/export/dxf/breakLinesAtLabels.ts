import type { Drawing, Entity, Layer, TextEntity } from '../../drawing/drawing';
import { interpolatePoint, type LineSegment, type Point } from '../../geometry/point';

/** Lines of other layers are geometry that a reader measures, so they stay whole. */
const BROKEN_LAYERS: readonly Layer[] = ['dimension', 'diagonal'];

/** Returns the ratios of `line` between which it is within `halfSizeFt` of `center` along `axis`. */
function getRatioRange(
  { start, end }: LineSegment,
  center: Point,
  axis: Point,
  halfSizeFt: number,
): [number, number] {
  const startFt = (start.x - center.x) * axis.x + (start.y - center.y) * axis.y;
  const spanFt = (end.x - start.x) * axis.x + (end.y - start.y) * axis.y;
  if (spanFt === 0) return Math.abs(startFt) < halfSizeFt ? [0, 1] : [0, 0];
  const first = (-halfSizeFt - startFt) / spanFt;
  const second = (halfSizeFt - startFt) / spanFt;
  return first < second ? [first, second] : [second, first];
}

function subtractLabel(line: LineSegment, label: TextEntity, pointsPerFoot: number): LineSegment[] {
  const { center, direction, boxWidthPt, boxHeightPt } = label;
  const normal = { x: -direction.y, y: direction.x };
  const along = getRatioRange(line, center, direction, boxWidthPt / 2 / pointsPerFoot);
  const across = getRatioRange(line, center, normal, boxHeightPt / 2 / pointsPerFoot);
  const entryRatio = Math.max(along[0], across[0], 0);
  const exitRatio = Math.min(along[1], across[1], 1);
  if (entryRatio >= exitRatio) return [line];

  const { start, end } = line;
  return [
    ...(entryRatio > 0 ? [{ start, end: interpolatePoint(start, end, entryRatio) }] : []),
    ...(exitRatio < 1 ? [{ start: interpolatePoint(start, end, exitRatio), end }] : []),
  ];
}

/** R12 text has no background mask, so an unbroken dimension line would strike through its label. */
export function breakLinesAtLabels({ frame, entities }: Drawing): Drawing {
  const labels = entities.filter((entity) => entity.type === 'text');

  function breakEntity(entity: Entity): Entity {
    if (entity.type !== 'lineSet' || !BROKEN_LAYERS.includes(entity.layer)) return entity;
    let { lines } = entity;
    for (const label of labels.filter(({ layer }) => layer === entity.layer)) {
      lines = lines.flatMap((line) => subtractLabel(line, label, frame.pointsPerFoot));
    }
    return { ...entity, lines };
  }

  return { frame, entities: entities.map(breakEntity) };
}

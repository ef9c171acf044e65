import type { Entity, TextEntity } from '../../drawing/drawing';
import { listEdges, type Contour } from '../../geometry/contour';
import type { Point } from '../../geometry/point';
import { escapeDxfText } from './escapeDxfText';
import { writeGroup, writeInteger, writePoint, writeReal, writeRecord } from './groups';
import { TEXT_WIDTH_FACTOR } from './writeTables';

/** Where a drawing lies in the file, and the scale that converts its font sizes to feet. */
export interface Placement {
  offset: Point;
  pointsPerFoot: number;
}

const OPEN_POLYLINE_FLAGS = 0;
const CLOSED_POLYLINE_FLAGS = 1;
const ALIGN_CENTER = 1;
const ALIGN_MIDDLE = 2;

/** A TEXT height is the height of a capital letter, not the font size. */
const CAP_HEIGHT_PER_EM = 0.7;

function addOffset({ x, y }: Point, offset: Point): Point {
  return { x: x + offset.x, y: y + offset.y };
}

function writePolyline(contour: Contour, isClosed: boolean, layer: string, offset: Point): string {
  const vertices = listEdges(contour).map(({ start, bulge }) =>
    writeRecord('VERTEX', [
      layer,
      writePoint('point', addOffset(start, offset)),
      bulge === 0 ? '' : writeReal('bulge', bulge),
    ]),
  );
  const header = writeRecord('POLYLINE', [
    layer,
    writeInteger('hasVertices', 1),
    writePoint('point', { x: 0, y: 0 }),
    writeInteger('flags', isClosed ? CLOSED_POLYLINE_FLAGS : OPEN_POLYLINE_FLAGS),
  ]);
  return header + vertices.join('') + writeRecord('SEQEND', [layer]);
}

function writeText(entity: TextEntity, layer: string, placement: Placement): string {
  const center = addOffset(entity.center, placement.offset);
  const angleDeg = (Math.atan2(entity.direction.y, entity.direction.x) * 180) / Math.PI;
  return writeRecord('TEXT', [
    layer,
    writePoint('point', center),
    writeReal('height', (entity.fontSizePt * CAP_HEIGHT_PER_EM) / placement.pointsPerFoot),
    writeGroup('text', escapeDxfText(entity.text)),
    writeReal('rotation', angleDeg),
    writeReal('widthFactor', TEXT_WIDTH_FACTOR),
    writeInteger('horizontalAlignment', ALIGN_CENTER),
    writePoint('secondPoint', center),
    writeInteger('verticalAlignment', ALIGN_MIDDLE),
  ]);
}

/** R12 has no fills, so a region is written as its boundaries. */
export function writeEntity(entity: Entity, layerName: string, placement: Placement): string {
  const { offset } = placement;
  const layer = writeGroup('layer', layerName);
  switch (entity.type) {
    case 'lineSet':
      return entity.lines
        .map(({ start, end }) =>
          writeRecord('LINE', [
            layer,
            writePoint('point', addOffset(start, offset)),
            writePoint('secondPoint', addOffset(end, offset)),
          ]),
        )
        .join('');
    case 'polyline':
      return writePolyline(entity.contour, entity.isClosed, layer, offset);
    case 'region':
      return entity.contours.map((contour) => writePolyline(contour, true, layer, offset)).join('');
    case 'circle':
      return writeRecord('CIRCLE', [
        layer,
        writePoint('point', addOffset(entity.center, offset)),
        writeReal('radius', entity.radiusFt),
      ]);
    case 'text':
      return writeText(entity, layer, placement);
  }
}

import type { Drawing } from '../../drawing/drawing';
import { getPointBounds, type Bounds } from '../../geometry/bounds';
import type { Point } from '../../geometry/point';
import { breakLinesAtLabels } from './breakLinesAtLabels';
import { getDrawingBounds } from './getDrawingBounds';
import { writeGroup, writeInteger, writePoint, writeRecord } from './groups';
import { DXF_LAYERS, type DxfLayer } from './layers';
import { writeEntity } from './writeEntity';
import { writeTables } from './writeTables';

interface PlacedDrawing {
  drawing: Drawing;
  offset: Point;
  /** Includes `offset`. */
  bounds: Bounds;
}

const R12_VERSION = 'AC1009';
const FEET_UNIT_CODE = 2;
const MIN_GAP_FT = 5;

/** Lays `drawings` out from left to right. Offsets are whole feet, and the first is zero. */
function placeDrawings(drawings: readonly Drawing[]): PlacedDrawing[] {
  const placedDrawings: PlacedDrawing[] = [];
  for (const drawing of drawings) {
    const { minX, minY, maxX, maxY } = getDrawingBounds(drawing);
    const previous = placedDrawings[placedDrawings.length - 1];
    const x = previous ? Math.ceil(previous.bounds.maxX + MIN_GAP_FT - minX) : 0;
    const bounds = { minX: minX + x, minY, maxX: maxX + x, maxY };
    placedDrawings.push({ drawing, offset: { x, y: 0 }, bounds });
  }
  return placedDrawings;
}

function getExtents(placedDrawings: readonly PlacedDrawing[]): Bounds {
  const corners = placedDrawings.flatMap(({ bounds }) => [
    { x: bounds.minX, y: bounds.minY },
    { x: bounds.maxX, y: bounds.maxY },
  ]);
  return getPointBounds([{ x: 0, y: 0 }, ...corners]);
}

function listUsedLayers(drawings: readonly Drawing[]): DxfLayer[] {
  const layers = drawings.flatMap(({ entities }) =>
    entities
      .filter((entity) => entity.type !== 'lineSet' || entity.lines.length > 0)
      .flatMap((entity) => DXF_LAYERS[entity.layer] ?? []),
  );
  return [...new Set(layers)];
}

function writeHeader({ minX, minY, maxX, maxY }: Bounds): string[] {
  return [
    writeGroup('variable', '$ACADVER') + writeGroup('text', R12_VERSION),
    writeGroup('variable', '$INSUNITS') + writeInteger('integer', FEET_UNIT_CODE),
    writeGroup('variable', '$EXTMIN') + writePoint('point', { x: minX, y: minY }),
    writeGroup('variable', '$EXTMAX') + writePoint('point', { x: maxX, y: maxY }),
  ];
}

function writeEntities({ drawing, offset }: PlacedDrawing): string[] {
  const placement = { offset, pointsPerFoot: drawing.frame.pointsPerFoot };
  return breakLinesAtLabels(drawing).entities.flatMap((entity) => {
    const layer = DXF_LAYERS[entity.layer];
    return layer ? writeEntity(entity, layer.name, placement) : [];
  });
}

function writeSection(name: string, content: readonly string[]): string {
  return writeRecord('SECTION', [writeGroup('name', name), ...content]) + writeRecord('ENDSEC');
}

/** Returns an ASCII DXF R12 file with `drawings` side by side, at 1 unit per foot with y up. */
export function writeDxf(drawings: readonly Drawing[]): string {
  const placedDrawings = placeDrawings(drawings);
  const extents = getExtents(placedDrawings);
  return [
    writeSection('HEADER', writeHeader(extents)),
    writeSection('TABLES', writeTables(listUsedLayers(drawings), extents)),
    writeSection('ENTITIES', placedDrawings.flatMap(writeEntities)),
    writeRecord('EOF'),
  ].join('');
}

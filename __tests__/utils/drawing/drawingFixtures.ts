import type { SlabParams } from '../../../src/utils/api/generated/types.gen';
import type {
  Drawing,
  DrawingContext,
  Layer,
  TextEntity,
} from '../../../src/utils/drawing/drawing';
import { measureText } from '../../../src/utils/drawing/measureText';
import { createRectangleContour } from '../../../src/utils/geometry/shapes';
import { createFormatter } from '../../../src/utils/i18n/createFormatter';
import { createI18n } from '../../../src/utils/i18n/createI18n';
import { DEFAULT_SLAB_PARAMS } from '../../../src/utils/job/defaults';
import type { UnitSystem } from '../../../src/utils/units/unitSystem';

const { t } = createI18n();

export function createContext(
  widthPt = 358,
  heightPt = 220,
  unitSystem: UnitSystem = 'imperial',
): DrawingContext {
  return {
    viewport: { widthPt, heightPt },
    translate: t,
    formatter: createFormatter(t, unitSystem),
    measureText,
  };
}

export function createRectangle(
  lengthFt: number,
  widthFt: number,
  overrides: Partial<SlabParams> = {},
): SlabParams {
  return {
    ...DEFAULT_SLAB_PARAMS,
    shape: 'rectangle',
    ...createRectangleContour({ x: 0, y: 0 }, lengthFt, widthFt),
    ...overrides,
  };
}

export function createPolygon(
  coordinates: [number, number][],
  overrides: Partial<SlabParams> = {},
): SlabParams {
  const outline = coordinates.map(([x, y]) => ({ x, y }));
  return { ...DEFAULT_SLAB_PARAMS, shape: 'polygon', outline, arcs: [], ...overrides };
}

export function createLShape(
  lengthFt: number,
  widthFt: number,
  notchLengthFt: number,
  notchWidthFt: number,
): SlabParams {
  const notchX = lengthFt - notchLengthFt;
  const notchY = widthFt - notchWidthFt;
  return createPolygon(
    [
      [0, 0],
      [lengthFt, 0],
      [lengthFt, notchY],
      [notchX, notchY],
      [notchX, widthFt],
      [0, widthFt],
    ],
    { shape: 'lShape' },
  );
}

export function listTextEntities({ entities }: Drawing): TextEntity[] {
  return entities.filter((entity) => entity.type === 'text');
}

export function listTexts(drawing: Drawing, layer: Layer): string[] {
  return listTextEntities(drawing)
    .filter((entity) => entity.layer === layer)
    .map((entity) => entity.text);
}

export function listLayerEntities({ entities }: Drawing, layer: Layer) {
  return entities.filter((entity) => entity.layer === layer);
}

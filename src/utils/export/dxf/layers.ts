import type { Layer } from '../../drawing/drawing';

export interface DxfLayer {
  /** At most 31 of A-Z, 0-9, `$`, `_` and `-`. */
  name: string;
  /** An AutoCAD Color Index. */
  color: number;
  lineType: 'CONTINUOUS' | 'DASHED';
}

const COLOR = { red: 1, green: 3, cyan: 4, magenta: 6, foreground: 7, gray: 8, orange: 30 };

const OUTLINE: DxfLayer = { name: 'OUTLINE', color: COLOR.foreground, lineType: 'CONTINUOUS' };
const REBAR: DxfLayer = { name: 'REBAR', color: COLOR.orange, lineType: 'CONTINUOUS' };
const DIMENSIONS: DxfLayer = { name: 'DIMENSIONS', color: COLOR.green, lineType: 'CONTINUOUS' };
const NOTES: DxfLayer = { name: 'NOTES', color: COLOR.foreground, lineType: 'CONTINUOUS' };

/** Null omits a layer: `concrete` is the fill of an outline that has its own entities. */
export const DXF_LAYERS: Record<Layer, DxfLayer | null> = {
  concrete: null,
  outline: OUTLINE,
  incompleteOutline: OUTLINE,
  invalidOutline: OUTLINE,
  gap: OUTLINE,
  unformedEdge: { name: 'UNFORMED_EDGES', color: COLOR.foreground, lineType: 'DASHED' },
  thickenedEdge: { name: 'THICKENED_EDGES', color: COLOR.cyan, lineType: 'DASHED' },
  wall: { name: 'WALLS', color: COLOR.foreground, lineType: 'CONTINUOUS' },
  hidden: { name: 'FOOTINGS', color: COLOR.cyan, lineType: 'DASHED' },
  grade: { name: 'GRADE', color: COLOR.gray, lineType: 'CONTINUOUS' },
  rebar: REBAR,
  bar: REBAR,
  bolt: { name: 'BOLTS', color: COLOR.red, lineType: 'CONTINUOUS' },
  joint: { name: 'JOINTS', color: COLOR.magenta, lineType: 'DASHED' },
  dimension: DIMENSIONS,
  extensionLine: DIMENSIONS,
  diagonal: { name: 'DIAGONALS', color: COLOR.gray, lineType: 'DASHED' },
  corner: NOTES,
  note: NOTES,
};

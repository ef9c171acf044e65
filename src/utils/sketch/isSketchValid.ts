import { measureSignedAreaSqNm } from '../geometry/area';
import { MAX_CLOSING_GAP_NM } from '../geometry/wallPath';
import { DEFAULT_SLAB_PARAMS } from '../job/defaults';
import { validateSlab } from '../job/validation/validateSlab';
import { convertFeetToNm } from '../units/nanometers';
import type { Sketch } from './sketch';
import { measureChordFt } from './vectors';

/**
 * Applies the slab's validation to the geometry, and two further rules: the outline is not turned
 * inside out, and its last corner is not so near the first that the slab form would drop it.
 */
export function isSketchValid({ outline, arcs, cutouts }: Sketch): boolean {
  const issues = validateSlab({ ...DEFAULT_SLAB_PARAMS, shape: 'polygon', outline, arcs, cutouts });
  return (
    issues.length === 0 &&
    measureSignedAreaSqNm({ outline, arcs: [] }).gte(0) &&
    convertFeetToNm(measureChordFt(outline, -1)) > MAX_CLOSING_GAP_NM
  );
}

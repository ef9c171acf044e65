import type { ThickEdge } from '../api/generated/types.gen';
import { getContourBounds } from '../geometry/bounds';
import { DEFAULT_SLAB_PARAMS } from '../job/defaults';
import { createFormReader } from '../job/forms/formReader';
import { createCutoutForm, createSizeForm, isSameContour } from '../job/forms/slab/createSlabForm';
import { readCutout } from '../job/forms/slab/readCutout';
import { readOutline } from '../job/forms/slab/readOutline';
import { readSlabForm } from '../job/forms/slab/readSlabForm';
import type { CutoutForm, EdgesForm, SlabForm } from '../job/forms/slab/slabForm';
import { orientSlab } from '../job/validation/orientSlab';
import { isSketchValid } from './isSketchValid';
import type { Sketch } from './sketch';

/**
 * Returns null while the outline is incomplete or invalid. A thickened edge's `widthIn` or `depthIn`
 * is NaN while its field is invalid, so quantities come from the form and not from the sketch.
 */
export function createSketchFromForm(form: SlabForm): Sketch | null {
  const outlineReader = createFormReader(form);
  readOutline(outlineReader, form.size);
  if (outlineReader.hasErrors()) return null;
  const params = orientSlab(readSlabForm(createFormReader(form), form));
  const { outline, arcs, cutouts, thickEdges, unformedEdgeIndexes } = params;
  const sketch = { outline, arcs, cutouts, thickEdges, unformedEdgeIndexes };
  return isSketchValid(sketch) ? sketch : null;
}

/** Reuses the typed fields of an entry that has the size of `thickEdge`, if there is one. */
function createThickenedEntry(
  { edgeIndex, widthIn, depthIn }: ThickEdge,
  { hasSizePerEdge, thickened }: EdgesForm,
  currentThickEdges: ThickEdge[],
): EdgesForm['thickened'][number] {
  if (!hasSizePerEdge) return { edgeIndex, width: null, depth: null };
  const entryIndex = currentThickEdges.findIndex(
    (current) => Object.is(current.widthIn, widthIn) && Object.is(current.depthIn, depthIn),
  );
  return { width: widthIn || null, depth: depthIn || null, ...thickened[entryIndex], edgeIndex };
}

function updateEdges(form: SlabForm, sketch: Sketch): EdgesForm {
  const { edges } = form;
  const { outline, thickEdges, unformedEdgeIndexes } = sketch;
  const current = readSlabForm(createFormReader(form), form);
  // A first outline has no marks yet, so it takes the form's "every edge" choice.
  const isEveryEdgeThickened =
    thickEdges.length === 0
      ? edges.isEveryEdgeThickened
      : thickEdges.length === outline.length && !edges.hasSizePerEdge;
  const thickened = thickEdges.map((edge) => createThickenedEntry(edge, edges, current.thickEdges));
  return { ...edges, isEveryEdgeThickened, thickened, unformedEdgeIndexes };
}

/** A sketch holds only the complete cutouts, in the form's order. The others stay as typed. */
function updateCutouts(form: SlabForm, sketch: Sketch): CutoutForm[] {
  const bounds = getContourBounds(sketch);
  const remainingContours = [...sketch.cutouts];
  return form.cutouts.map((cutout) => {
    const typedContour = readCutout(createFormReader({ cutout }), 'cutout', cutout, bounds);
    const contour = typedContour && remainingContours.shift();
    if (!contour || isSameContour(typedContour, contour)) return cutout;
    return createCutoutForm(contour, bounds);
  });
}

/** Keeps the form's shape if its fields can describe `sketch`, and switches to points otherwise. */
export function applySketchToForm(form: SlabForm, sketch: Sketch): SlabForm {
  const { shape, thickness } = form.size;
  const size = createSizeForm({ ...DEFAULT_SLAB_PARAMS, ...sketch, shape }, form.size);
  return {
    ...form,
    size: { ...size, thickness },
    edges: updateEdges(form, sketch),
    cutouts: updateCutouts(form, sketch),
  };
}

/** Gives a first outline the thickened edges and cutouts that `form` held before it had a size. */
export function adoptFormDetails(form: SlabForm, sketch: Sketch): Sketch {
  const adopted = createSketchFromForm(applySketchToForm(form, sketch));
  return adopted && adopted.thickEdges.length + adopted.cutouts.length > 0 ? adopted : sketch;
}

import type { SlabShape } from '../../../api/generated/types.gen';
import { listEdges } from '../../../geometry/contour';
import type { Edge } from '../../../geometry/edge';
import { CONTACT_TOLERANCE_FT } from '../../../geometry/intersection';
import { measureDistanceFt } from '../../../geometry/point';
import { createFormReader } from '../formReader';
import { EMPTY_LEG } from '../legForm';
import { insertAt, removeAt } from '../lists';
import { createPolygonFields } from './polygonEntry';
import { readOutline } from './readOutline';
import type { EdgesForm, SizeForm, SlabForm } from './slabForm';

/** The edge of an L shape on the same side as each edge of a rectangle: bottom, right, top, left. */
const L_SHAPE_EDGE_INDEXES = [0, 1, 4, 5];

/** Returns `size` with its outline copied into both polygon lists, if that outline is complete. */
function copyOutlineToPolygon(size: SizeForm): SizeForm {
  const reader = createFormReader({ size });
  const contour = readOutline(reader, size);
  return reader.hasErrors() ? size : { ...size, ...createPolygonFields(contour) };
}

function listOutlineEdges(size: SizeForm): Edge[] {
  return listEdges(readOutline(createFormReader({ size }), size));
}

function haveSameEnds(first: Edge, second: Edge): boolean {
  return (
    measureDistanceFt(first.start, second.start) < CONTACT_TOLERANCE_FT &&
    measureDistanceFt(first.end, second.end) < CONTACT_TOLERANCE_FT
  );
}

/**
 * Keeps edge marks on the same sides between a rectangle and an L shape. Between other shapes, a
 * mark stays only on an edge that both outlines have.
 */
function remapEdgesToSize(form: SlabForm, size: SizeForm): SlabForm {
  const { shape } = size;
  if (form.size.shape === 'rectangle' && shape === 'lShape') {
    return remapEdges(form, (edgeIndex) => L_SHAPE_EDGE_INDEXES[edgeIndex] ?? null);
  }
  if (form.size.shape === 'lShape' && shape === 'rectangle') {
    return remapEdges(form, (edgeIndex) =>
      L_SHAPE_EDGE_INDEXES.includes(edgeIndex) ? L_SHAPE_EDGE_INDEXES.indexOf(edgeIndex) : null,
    );
  }
  const edges = listOutlineEdges(form.size);
  const nextEdges = listOutlineEdges(size);
  return remapEdges(form, (edgeIndex) => {
    const edge = edges[edgeIndex];
    const nextIndex = nextEdges.findIndex((nextEdge) => edge && haveSameEnds(edge, nextEdge));
    return nextIndex === -1 ? null : nextIndex;
  });
}

/** A first switch to points starts from the straight-sided shape that was entered. */
export function changeShape(form: SlabForm, shape: SlabShape): SlabForm {
  const { size } = form;
  if (shape === size.shape) return form;
  const isPolygonEmpty =
    size.pointEntry === 'sides' && size.sides.every(({ length }) => length === null);
  const isCopied = shape === 'polygon' && size.shape !== 'circle' && isPolygonEmpty;
  const nextSize = { ...(isCopied ? copyOutlineToPolygon(size) : size), shape };
  return { ...form, edges: remapEdgesToSize(form, nextSize).edges, size: nextSize };
}

function isOutlinePartlyTyped(size: SizeForm): boolean {
  const reader = createFormReader({ size });
  readOutline(reader, size);
  const hasTypedText = Object.values(reader.fields).some(
    ({ input }) => input !== null && typeof input !== 'number',
  );
  return hasTypedText && reader.hasErrors();
}

/** Converts the outline to the list of `pointEntry`, unless that would overwrite a partly typed list. */
export function changePointEntry(form: SlabForm, pointEntry: SizeForm['pointEntry']): SlabForm {
  if (pointEntry === form.size.pointEntry) return form;
  const isCopied = !isOutlinePartlyTyped({ ...form.size, pointEntry });
  const size = isCopied ? copyOutlineToPolygon(form.size) : form.size;
  return { ...form, size: { ...size, pointEntry } };
}

/** Applies `mapIndex` to every stored edge index. An entry whose index maps to null is dropped. */
function remapEdges(form: SlabForm, mapIndex: (edgeIndex: number) => number | null): SlabForm {
  function remapEntries<Entry extends { edgeIndex: number }>(entries: Entry[]): Entry[] {
    return entries.flatMap((entry) => {
      const edgeIndex = mapIndex(entry.edgeIndex);
      return edgeIndex === null ? [] : { ...entry, edgeIndex };
    });
  }
  const { size, edges } = form;
  return {
    ...form,
    size: { ...size, arcs: remapEntries(size.arcs) },
    edges: {
      ...edges,
      thickened: remapEntries(edges.thickened),
      unformedEdgeIndexes: edges.unformedEdgeIndexes.flatMap((index) => mapIndex(index) ?? []),
    },
  };
}

export function getPointCount({ pointEntry, sides, corners }: SizeForm): number {
  return pointEntry === 'sides' ? sides.length : corners.length;
}

/**
 * A side appended at `index` splits the closing side, and replaces it if it ends at the start.
 * Both parts therefore stay thickened. `edges` has its indexes already shifted by the insertion.
 */
function thickenAppendedSide(edges: EdgesForm, index: number): EdgesForm {
  const thickened = edges.thickened.flatMap((entry) =>
    entry.edgeIndex === index + 1 ? [{ ...entry, edgeIndex: index }, entry] : entry,
  );
  return { ...edges, thickened };
}

/** Inserts an empty side or corner at `index`, with the edge that starts there. */
export function insertPoint(form: SlabForm, index: number): SlabForm {
  const next = remapEdges(form, (edgeIndex) => (edgeIndex >= index ? edgeIndex + 1 : edgeIndex));
  const { pointEntry, sides, corners } = next.size;
  const list =
    pointEntry === 'sides'
      ? { sides: insertAt(sides, index, EMPTY_LEG) }
      : { corners: insertAt(corners, index, { x: null, y: null }) };
  const isSideAppended = pointEntry === 'sides' && index === sides.length;
  const edges = isSideAppended ? thickenAppendedSide(next.edges, index) : next.edges;
  return { ...next, edges, size: { ...next.size, ...list } };
}

/** Removes the side or corner at `index`, with the edge that starts there. */
export function removePoint(form: SlabForm, index: number): SlabForm {
  const next = remapEdges(form, (edgeIndex) => {
    if (edgeIndex === index) return null;
    return edgeIndex > index ? edgeIndex - 1 : edgeIndex;
  });
  const { pointEntry, sides, corners } = next.size;
  const list =
    pointEntry === 'sides'
      ? { sides: removeAt(sides, index) }
      : { corners: removeAt(corners, index) };
  return { ...next, size: { ...next.size, ...list } };
}

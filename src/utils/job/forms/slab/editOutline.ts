import type { SlabShape } from '../../../api/generated/types.gen';
import { createFormReader } from '../formReader';
import { EMPTY_LEG } from '../legForm';
import { insertAt, removeAt } from '../lists';
import { createPolygonFields } from './polygonEntry';
import { readOutline } from './readOutline';
import type { SizeForm, SlabForm } from './slabForm';

/** Returns `size` with its outline copied into both polygon lists, if that outline is complete. */
function copyOutlineToPolygon(size: SizeForm): SizeForm {
  const reader = createFormReader({ size });
  const contour = readOutline(reader, size);
  return reader.hasErrors() ? size : { ...size, ...createPolygonFields(contour) };
}

/** A first switch to points starts from the straight-sided shape that was entered. */
export function changeShape(form: SlabForm, shape: SlabShape): SlabForm {
  const { size } = form;
  const isPolygonEmpty =
    size.pointEntry === 'sides' && size.sides.every(({ length }) => length === null);
  const isCopied = shape === 'polygon' && size.shape !== 'circle' && isPolygonEmpty;
  return { ...form, size: { ...(isCopied ? copyOutlineToPolygon(size) : size), shape } };
}

export function changePointEntry(form: SlabForm, pointEntry: SizeForm['pointEntry']): SlabForm {
  if (pointEntry === form.size.pointEntry) return form;
  return { ...form, size: { ...copyOutlineToPolygon(form.size), pointEntry } };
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

/** Inserts an empty side or corner at `index`, with the edge that starts there. */
export function insertPoint(form: SlabForm, index: number): SlabForm {
  const next = remapEdges(form, (edgeIndex) => (edgeIndex >= index ? edgeIndex + 1 : edgeIndex));
  const { pointEntry, sides, corners } = next.size;
  const list =
    pointEntry === 'sides'
      ? { sides: insertAt(sides, index, EMPTY_LEG) }
      : { corners: insertAt(corners, index, { x: null, y: null }) };
  return { ...next, size: { ...next.size, ...list } };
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

import type { SlabParams } from '../../../api/generated/types.gen';
import type { Contour } from '../../../geometry/contour';
import type { EdgesForm, SlabForm } from './slabForm';

export type EdgeTool = 'thickened' | 'unformed';

type ThickenedEntry = EdgesForm['thickened'][number];

function createEntry(edgeIndex: number): ThickenedEntry {
  return { edgeIndex, width: null, depth: null };
}

/** Returns the entries of the edges that `contour` has, in ascending order. */
export function listThickenedEntries(edges: EdgesForm, { outline }: Contour): ThickenedEntry[] {
  return edges.isEveryEdgeThickened
    ? outline.map((_, edgeIndex) => createEntry(edgeIndex))
    : edges.thickened.filter(({ edgeIndex }) => edgeIndex < outline.length);
}

export function listMarkedEdgeIndexes(params: SlabParams, tool: EdgeTool): number[] {
  return tool === 'thickened'
    ? params.thickEdges.map(({ edgeIndex }) => edgeIndex)
    : params.unformedEdgeIndexes;
}

function toggleThickened(edges: EdgesForm, contour: Contour, edgeIndex: number): EdgesForm {
  const entries = listThickenedEntries(edges, contour);
  const others = entries.filter((entry) => entry.edgeIndex !== edgeIndex);
  const thickened = others.length < entries.length ? others : [...others, createEntry(edgeIndex)];
  thickened.sort((first, second) => first.edgeIndex - second.edgeIndex);
  const isEveryEdgeThickened = thickened.length === contour.outline.length && !edges.hasSizePerEdge;
  return { ...edges, thickened, isEveryEdgeThickened };
}

function toggleUnformed(edges: EdgesForm, edgeIndex: number): EdgesForm {
  const others = edges.unformedEdgeIndexes.filter((index) => index !== edgeIndex);
  const isRemoved = others.length < edges.unformedEdgeIndexes.length;
  return { ...edges, unformedEdgeIndexes: isRemoved ? others : [...others, edgeIndex] };
}

export function toggleEdge(
  form: SlabForm,
  contour: Contour,
  tool: EdgeTool,
  edgeIndex: number,
): SlabForm {
  const edges =
    tool === 'thickened'
      ? toggleThickened(form.edges, contour, edgeIndex)
      : toggleUnformed(form.edges, edgeIndex);
  return { ...form, edges };
}

/** Thickens every edge to the common size, or none if all were thickened. */
export function toggleAllThickened(form: SlabForm, contour: Contour): SlabForm {
  const isEveryEdgeThickened =
    listThickenedEntries(form.edges, contour).length < contour.outline.length;
  return {
    ...form,
    edges: { ...form.edges, isEveryEdgeThickened, thickened: [], hasSizePerEdge: false },
  };
}

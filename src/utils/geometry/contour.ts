import { createEdge, type Edge } from './edge';
import type { Point } from './point';

/** Curves edge `edgeIndex`. A positive `bulge` bows outward on a counter-clockwise outline. */
export interface Arc {
  edgeIndex: number;
  bulge: number;
}

/** A closed outline. Edge i runs from point i to point i + 1, and the last returns to point 0. */
export interface Contour {
  outline: Point[];
  arcs: Arc[];
}

/** A contour with holes. Each cutout is counter-clockwise too. */
export interface Region extends Contour {
  cutouts: Contour[];
}

/** The array index of each edge is its `edgeIndex`. */
export function listEdges({ outline, arcs }: Contour): Edge[] {
  const bulges = new Map(arcs.map((arc) => [arc.edgeIndex, arc.bulge]));
  return outline.map((start, edgeIndex) => {
    const end = outline[(edgeIndex + 1) % outline.length] ?? start;
    return createEdge(start, end, bulges.get(edgeIndex));
  });
}

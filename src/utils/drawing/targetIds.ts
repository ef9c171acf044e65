/** A target is a part of a drawing that can be highlighted and pressed. */
export const DIAMETER_TARGET_ID = 'diameter';

/** An edge and its dimension share this ID. */
export function getEdgeTargetId(edgeIndex: number): string {
  return `edge:${edgeIndex}`;
}

export function getCornerTargetId(cornerIndex: number): string {
  return `corner:${cornerIndex}`;
}

export function getCutoutTargetId(cutoutIndex: number): string {
  return `cutout:${cutoutIndex}`;
}

export function getPopTargetId(segmentIndex: number, popIndex: number): string {
  return `pop:${segmentIndex}:${popIndex}`;
}

export function getInteriorFootingTargetId(footingIndex: number): string {
  return `interiorFooting:${footingIndex}`;
}

import { getPointOnEdge, type Edge } from '../../../geometry/edge';
import { translatePoint, type Point } from '../../../geometry/point';
import type { AnnotationLayout, Placement } from '../../annotationLayout';
import { getEdgeNormal, HORIZONTAL, rotateDirection } from '../../directions';
import type { DrawingContext, Entity } from '../../drawing';
import { createLabel, placeLabel, type Label } from '../../labels';

export interface Annotator {
  layout: AnnotationLayout;
  context: DrawingContext;
}

export interface SectionCut {
  mark: string;
  /** The slab edge or the flight that the section passes through; 0 for other elements. */
  partIndex: number;
}

const LEADER_LENGTHS_PT = [30, 52, 80, 120];
const LEADER_ANGLES_DEG = [35, -35, 0, 70, -70, 145, -145, 180];
const LEADER_DOT_RADIUS_PT = 1.4;
const MARK_RADIUS_PT = 13;
const MARK_FONT_SIZE_PT = 16;
const MARK_RATIOS = [0.7, 0.3, 0.85, 0.15, 0.5];
const MARK_DISTANCES_PT = [34, 54];
const MARK_OVERSHOOT_PT = 14;

/** Places `label` at the end of a leader from `anchor`, as near to `direction` as there is room. */
export function drawLeaderLabel(
  label: Label,
  anchor: Point,
  direction: Point,
  { pointsPerFoot, reserveFirstFit }: AnnotationLayout,
): Entity[] {
  function placeLeader(lengthPt: number, angleDeg: number): Placement {
    const heading = rotateDirection(direction, (angleDeg * Math.PI) / 180);
    const end = translatePoint(anchor, heading, lengthPt / pointsPerFoot);
    const shiftPt = ((heading.x < 0 ? -1 : 1) * label.boxWidthPt) / 2;
    const center = translatePoint(end, HORIZONTAL, shiftPt / pointsPerFoot);
    const { entities, boxes } = placeLabel(label, center, HORIZONTAL, pointsPerFoot);
    const leader: Entity[] = [
      { type: 'lineSet', layer: 'note', lines: [{ start: anchor, end }] },
      {
        type: 'circle',
        layer: 'note',
        center: anchor,
        radiusFt: LEADER_DOT_RADIUS_PT / pointsPerFoot,
      },
    ];
    return { entities: [...leader, ...entities], boxes };
  }

  for (const lengthPt of LEADER_LENGTHS_PT) {
    const entities = reserveFirstFit(
      LEADER_ANGLES_DEG.map((angleDeg) => placeLeader(lengthPt, angleDeg)),
    );
    if (entities.length > 0) return entities;
  }
  return [];
}

export function drawCallout(
  text: string,
  anchor: Point,
  direction: Point,
  { layout, context }: Annotator,
): Entity[] {
  return drawLeaderLabel(createLabel({ text, layer: 'note' }, context), anchor, direction, layout);
}

/** Points at `edge` from its left, which is the inside of a counter-clockwise outline. */
export function drawEdgeCallout(
  text: string,
  edge: Edge,
  ratio: number,
  annotator: Annotator,
): Entity[] {
  const inward = rotateDirection(getEdgeNormal(edge, ratio), Math.PI);
  return drawCallout(text, getPointOnEdge(edge, ratio), inward, annotator);
}

/** A cut line across `edge` and the `depthFt` to its left, with `mark` in a circle at one end. */
export function drawSectionMark(
  mark: string,
  edge: Edge,
  depthFt: number,
  { layout: { pointsPerFoot, reserveFirstFit }, context }: Annotator,
): Entity[] {
  const label = {
    ...createLabel({ text: mark, layer: 'corner' }, context),
    fontSizePt: MARK_FONT_SIZE_PT,
    boxWidthPt: 2 * MARK_RADIUS_PT,
    boxHeightPt: 2 * MARK_RADIUS_PT,
  };
  const radiusFt = MARK_RADIUS_PT / pointsPerFoot;
  const overshootFt = MARK_OVERSHOOT_PT / pointsPerFoot;

  function placeMark(ratio: number, markOffsetFt: number, tailOffsetFt: number): Placement {
    const locate = (offsetFt: number): Point =>
      translatePoint(getPointOnEdge(edge, ratio), getEdgeNormal(edge, ratio), offsetFt);
    const center = locate(markOffsetFt);
    const line = { start: locate(tailOffsetFt), end: center };
    const { entities, boxes } = placeLabel(label, center, HORIZONTAL, pointsPerFoot);
    const symbol: Entity[] = [
      { type: 'lineSet', layer: 'corner', lines: [line] },
      { type: 'circle', layer: 'corner', center, radiusFt },
    ];
    return { entities: [...symbol, ...entities], boxes };
  }

  return reserveFirstFit(
    MARK_DISTANCES_PT.map((distancePt) => distancePt / pointsPerFoot).flatMap((distanceFt) => [
      ...MARK_RATIOS.map((ratio) => placeMark(ratio, -depthFt - distanceFt, overshootFt)),
      ...MARK_RATIOS.map((ratio) => placeMark(ratio, distanceFt, -depthFt - overshootFt)),
    ]),
  );
}

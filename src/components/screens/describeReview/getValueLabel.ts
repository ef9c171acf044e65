import type { ParseKeys, TFunction } from 'i18next';
import type { ElementDraft } from '../../../utils/job/forms/elementDraft';

/** By form path, with `#` for each list index. */
const LABEL_KEYS = {
  'size.length': 'slabEditor.length',
  'size.width': 'slabEditor.width',
  'size.notchLength': 'slabEditor.notchLength',
  'size.notchWidth': 'slabEditor.notchWidth',
  'size.diameter': 'slabEditor.diameter',
  'size.thickness': 'slabEditor.thickness',
  'rebar.barSize': 'slabEditor.sections.rebar',
  'rebar.spacingX': 'describeReview.labels.barSpacing',
  'rebar.spacingY': 'slabEditor.spacingY',
  'edges.width': 'slabEditor.edgeWidth',
  'edges.depth': 'describeReview.labels.edgeDepth',
  'edges.barCount': 'slabEditor.edgeBarCount',
  'edges.boltSpacing': 'slabEditor.boltSpacing',
  'base.gravelDepth': 'slabEditor.gravelDepth',
  'base.hasVaporBarrier': 'slabEditor.vaporBarrier',
  'base.hasWireMesh': 'slabEditor.wireMesh',
  'layout.length': 'foundationEditor.length',
  'layout.width': 'foundationEditor.width',
  'layout.isClosed': 'foundationEditor.outline',
  'layout.walls.#.length': 'describeReview.labels.wall',
  'layout.walls.#.turn': 'describeReview.labels.wallTurn',
  'layout.walls.#.angle': 'describeReview.labels.wallAngle',
  'layout.walls.#.pops.#.width': 'describeReview.labels.popWidth',
  'layout.walls.#.pops.#.depth': 'describeReview.labels.popDepth',
  'layout.walls.#.pops.#.offset': 'describeReview.labels.popOffset',
  'layout.walls.#.pops.#.wallIndex': 'describeReview.labels.popWall',
  'layout.interiorFootings.#.length': 'describeReview.labels.interiorLength',
  'layout.interiorFootings.#.width': 'describeReview.labels.interiorWidth',
  'layout.interiorFootings.#.depth': 'describeReview.labels.interiorDepth',
  'section.footingWidth': 'foundationEditor.footingWidth',
  'section.footingDepth': 'foundationEditor.footingDepth',
  'section.wallHeight': 'foundationEditor.wallHeight',
  'section.wallThickness': 'foundationEditor.wallThickness',
  'steel.barSize': 'slabEditor.sections.rebar',
  'steel.horizontalBarCount': 'describeReview.labels.horizontalBarCount',
  'steel.uprightSpacing': 'describeReview.labels.uprightSpacing',
  'steel.boltSpacing': 'foundationEditor.boltSpacing',
  'flights.#.widthFt': 'stepsEditor.fields.widthFt',
  'flights.#.riserCount': 'stepsEditor.fields.riserCount',
  'flights.#.landingLengthFt': 'stepsEditor.fields.landingLengthFt',
  'flights.#.riserHeightIn': 'stepsEditor.fields.riserHeightIn',
  'flights.#.treadDepthIn': 'stepsEditor.fields.treadDepthIn',
  'flights.#.baseThicknessIn': 'stepsEditor.fields.baseThicknessIn',
  'flights.#.supportType': 'describeReview.labels.support',
  pierCount: 'pierEditor.pierCount',
  depthFt: 'pierEditor.depth',
  shape: 'pierEditor.shape',
  barSize: 'pierEditor.rebar',
  verticalBarCount: 'pierEditor.verticalBarCount',
  tieSpacingIn: 'pierEditor.tieSpacing',
} as const satisfies Record<string, ParseKeys>;

function isLabeledPath(pathPattern: string): pathPattern is keyof typeof LABEL_KEYS {
  return pathPattern in LABEL_KEYS;
}

/** Returns null for a part that only the editor can add, such as a cutout. */
export function getValueLabel(draft: ElementDraft, path: string, t: TFunction): string | null {
  if (draft.type === 'pier' && path === 'sizeIn') return t(`pierEditor.size.${draft.form.shape}`);
  const pathPattern = path.replace(/\d+/g, '#');
  if (!isLabeledPath(pathPattern)) return null;
  const number = Number(path.match(/\d+/)?.[0] ?? 0) + 1;
  const label = t(LABEL_KEYS[pathPattern], { number });
  if (draft.type !== 'steps' || draft.form.flights.length === 1) return label;
  return t('describeReview.labels.flightField', { number, field: label });
}

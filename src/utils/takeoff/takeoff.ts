import type { ElementOrder, Order } from './order/order';
import type { BarGroup, RebarTakeoff } from './rebar/rebar';

export type BoardName = '2x4' | '2x6' | '2x8' | '2x10' | '2x12';

export interface FormBoard {
  boardName: BoardName;
  /** Counts every course of a form deeper than 12 in. */
  lengthFt: number;
}

/** The form faces of one depth. `lengthFt` is `faceLengthFt` times `courseCount`. */
export interface FormRun extends FormBoard {
  depthIn: number;
  faceLengthFt: number;
  courseCount: number;
}

export interface BoltLayout {
  sillLengthFt: number;
  spacingIn: number;
  spacedBoltCount: number;
  /** Corners and free ends, or a slab's thickened edges. */
  jointCount: number;
  jointBoltCount: number;
}

/** The panels on one face of a wall run. */
export interface PanelFace {
  lengthFt: number;
  isLaidFlat: boolean;
  columnCount: number;
  rowCount: number;
  panelCount: number;
}

/** Materials other than concrete and rebar. Each is 0 where it does not apply. */
export interface Materials {
  formBoardFt: number;
  /** `formBoardFt` by board, narrowest first. */
  formBoards: FormBoard[];
  stakeCount: number;
  chairCount: number;
  gravelYd: number;
  gravelTons: number;
  vaporBarrierSqFt: number;
  meshSheetCount: number;
  boltCount: number;
  sawCutFt: number;
  panelCount: number;
  snapTieCount: number;
}

/** Equal panels over the slab's bounding box. Length is along x, and width along y. */
export interface ControlJointSummary {
  maxSpacingFt: number;
  columnCount: number;
  rowCount: number;
  panelLengthFt: number;
  panelWidthFt: number;
  sawCutFt: number;
  cutDepthIn: number;
}

/** From corner 0 to corner `cornerIndex`, rounded to 1/16 in. */
export interface Diagonal {
  cornerIndex: number;
  spanXFt: number;
  spanYFt: number;
  lengthFt: number;
}

export interface SlabDetails {
  type: 'slab';
  perimeterFt: number;
  /** Includes the edges of cutouts. */
  formedLengthFt: number;
  formedEdgeCount: number;
  spacedStakeCount: number;
  gravelDepthIn: number;
  controlJoints: ControlJointSummary;
  diagonals: Diagonal[];
}

interface FoundationDetails {
  type: 'foundation';
  perimeterFt: number;
  runCount: number;
  cornerCount: number;
  freeEndCount: number;
  /** One for each run. */
  panelFaces: PanelFace[];
}

/** The rebar and forms of steps are not counted, so their zeros mean "not included". */
export type ElementDetails = SlabDetails | FoundationDetails | { type: 'steps' | 'pier' };

export interface ElementMaterials extends Materials {
  formRuns: FormRun[];
  bolts: BoltLayout | null;
  details: ElementDetails;
}

export interface ElementTakeoff extends ElementOrder, ElementMaterials {
  barGroups: BarGroup[];
}

export interface Takeoff extends Order, Materials {
  elements: ElementTakeoff[];
  /** Ascending by bar size. */
  rebar: RebarTakeoff[];
}

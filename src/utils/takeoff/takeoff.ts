import type { BarSize, JobElement } from '../api/generated/types.gen';

/** Cubic yards before waste, with waste, and rounded up to a quarter yard. */
export interface ConcreteQuantity {
  exactYd: number;
  withWasteYd: number;
  orderedYd: number;
}

/** The rectangles of a flight's side profile: a base, blocks of one tread by one riser, a landing. */
export interface FlightProfile {
  baseLengthFt: number;
  baseThicknessIn: number;
  blockCount: number;
  treadDepthIn: number;
  riserHeightIn: number;
  landingLengthFt: number;
  /** 0 for a flight on grade. */
  landingHeightIn: number;
}

/** The dimensions that are multiplied for one term of an element's volume. */
export type VolumeFormula =
  | { kind: 'slab'; areaSqFt: number; thicknessIn: number }
  /** Thickened edges of one section. `extraDepthIn` is their depth below the slab. */
  | { kind: 'thickEdge'; lengthFt: number; widthIn: number; extraDepthIn: number }
  | { kind: 'edgeSlope'; lengthFt: number; extraDepthIn: number }
  | { kind: 'footing' | 'interiorFooting'; lengthFt: number; widthIn: number; depthIn: number }
  | { kind: 'wall'; lengthFt: number; heightIn: number; thicknessIn: number }
  | ({ kind: 'flight'; flightIndex: number; widthFt: number; riserCount: number } & FlightProfile)
  | {
      kind: 'piers';
      pierCount: number;
      shape: 'round' | 'square';
      sizeIn: number;
      depthFt: number;
    };

export type VolumePart = VolumeFormula & { pourNumber: number; exactYd: number };

/** An element's `orderedYd` is for information and is never summed. */
export interface ElementOrder extends ConcreteQuantity {
  elementId: string;
  name: string;
  type: JobElement['type'];
  pourNumbers: number[];
  /** 0 for any element but a slab. */
  areaSqFt: number;
  volumeParts: VolumePart[];
}

/** `truckCount` trucks that each carry `loadYd`. */
export interface LoadGroup {
  loadYd: number;
  truckCount: number;
}

export interface PourOrder extends ConcreteQuantity {
  pourNumber: number;
  /** Empty until the pour is named. */
  name: string;
  elementIds: string[];
  /** The pour's own waste, or else the job's. */
  wastePct: number;
  areaSqFt: number;
  /** The exact volume of a further ½ in of depth over `areaSqFt`. */
  extraHalfInchYd: number;
  truckCount: number;
  isSplitEvenly: boolean;
  /** The loads to order, largest first: `evenLoads` if `isSplitEvenly`, else `fullLoads`. */
  loads: LoadGroup[];
  /** Full trucks, then the remainder. */
  fullLoads: LoadGroup[];
  /** The same number of trucks, loaded as equally as quarter yards allow. */
  evenLoads: LoadGroup[];
  /** Whether the pour is small enough (2 yd³ ordered) to show its bag counts. */
  isBagMixPractical: boolean;
  bagCount40Lb: number;
  bagCount60Lb: number;
  bagCount80Lb: number;
}

/** The concrete of a job. Its quantities are the sums over `pours`. */
export interface Order extends ConcreteQuantity {
  truckCount: number;
  areaSqFt: number;
  extraHalfInchYd: number;
  /** Ascending by number, without the pours that have no volume. */
  pours: PourOrder[];
  elements: ElementOrder[];
}

export type BarRole =
  | 'gridAlongX'
  | 'gridAlongY'
  | 'edge'
  | 'corner'
  | 'horizontal'
  | 'upright'
  | 'interiorFooting'
  | 'vertical'
  | 'tie';

/** An element's bars of one role. The shortest and longest lengths exclude laps. */
export interface BarGroup {
  role: BarRole;
  barSize: BarSize;
  barCount: number;
  minLengthFt: number;
  maxLengthFt: number;
  barSets: { lengthFt: number; barCount: number }[];
  lapCount: number;
  /** Includes laps. */
  totalLengthFt: number;
}

/** `stickCount` sticks that are each cut into `pieces`, longest first, leaving `offcutFt`. */
export interface CuttingPattern {
  stickCount: number;
  pieces: { lengthFt: number; count: number }[];
  offcutFt: number;
}

export interface RebarTakeoff {
  barSize: BarSize;
  lapIn: number;
  isLapOverridden: boolean;
  barCount: number;
  lapCount: number;
  /** Includes laps. */
  totalLengthFt: number;
  unitWeightLbPerFt: number;
  weightLb: number;
  /** `totalLengthFt` divided by the stick length, rounded up. */
  stickCount: number;
  /** The sum of `stickCount` over `cuttingPatterns`. */
  cutListStickCount: number;
  /** The count that the job's `stickBasis` names. */
  orderedStickCount: number;
  /** Uncut sticks come first, as a pattern with one piece of full length. */
  cuttingPatterns: CuttingPattern[];
}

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

export interface FoundationDetails {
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

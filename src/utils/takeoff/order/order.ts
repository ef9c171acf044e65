import type { JobElement } from '../../api/generated/types.gen';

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

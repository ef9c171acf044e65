import type { Flight, JobElement, SlabParams } from '../api/generated/types.gen';
import type { IssuePath } from '../job/validation/validationIssue';
import { hasUnreinforcedPart } from './slab/unreinforcedParts';

/** A remark on a valid element, which does not block saving it. */
export type ElementAdvice = { path: IssuePath } & (
  | { code: 'riserTooHigh' | 'treadTooShallow' | 'boltsTooFarApart'; limitIn: number }
  | { code: 'narrowPartWithoutBar' }
);

const MAX_RISER_HEIGHT_IN = 7.75;
const MIN_TREAD_DEPTH_IN = 10;
const MAX_BOLT_SPACING_IN = 72;

function listBoltAdvice(boltSpacingIn: number | null): ElementAdvice[] {
  return boltSpacingIn !== null && boltSpacingIn > MAX_BOLT_SPACING_IN
    ? [{ code: 'boltsTooFarApart', path: ['boltSpacingIn'], limitIn: MAX_BOLT_SPACING_IN }]
    : [];
}

function listGridAdvice(params: SlabParams): ElementAdvice[] {
  return hasUnreinforcedPart(params) ? [{ code: 'narrowPartWithoutBar', path: ['barSize'] }] : [];
}

function listFlightAdvice(flight: Flight, flightIndex: number): ElementAdvice[] {
  const advice: ElementAdvice[] = [];
  if (flight.riserHeightIn > MAX_RISER_HEIGHT_IN) {
    const path = ['flights', flightIndex, 'riserHeightIn'];
    advice.push({ code: 'riserTooHigh', path, limitIn: MAX_RISER_HEIGHT_IN });
  }
  if (flight.treadDepthIn < MIN_TREAD_DEPTH_IN) {
    const path = ['flights', flightIndex, 'treadDepthIn'];
    advice.push({ code: 'treadTooShallow', path, limitIn: MIN_TREAD_DEPTH_IN });
  }
  return advice;
}

export function listElementAdvice({ type, params }: JobElement): ElementAdvice[] {
  switch (type) {
    case 'slab':
      return [...listBoltAdvice(params.boltSpacingIn), ...listGridAdvice(params)];
    case 'foundation':
      return listBoltAdvice(params.boltSpacingIn);
    case 'steps':
      return params.flights.flatMap(listFlightAdvice);
    case 'pier':
      return [];
  }
}

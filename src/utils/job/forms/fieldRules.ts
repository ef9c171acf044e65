import type { ZodNumber } from 'zod';
import {
  zBarCount,
  zCoordinateFt,
  zOptionalSectionSizeIn,
  zPlanLengthFt,
  zPlanOffsetFt,
  zSectionSizeIn,
  zSpacingIn,
  zTurnAngleDeg,
  zWastePct,
} from '../../api/generated/zod.gen';
import type { FieldKind } from '../../units/fieldKind';

export interface FieldRule {
  kind: FieldKind;
  /** The range in the kind's stored unit. */
  range: ZodNumber;
  /** Set for a field that rarely leaves its default, so that Next passes over it. */
  isSkippedByNext?: boolean;
}

export const PLAN_LENGTH: FieldRule = { kind: 'planLength', range: zPlanLengthFt };
export const PLAN_OFFSET: FieldRule = { kind: 'planLength', range: zPlanOffsetFt };
export const COORDINATE: FieldRule = { kind: 'coordinate', range: zCoordinateFt };
export const SECTION_SIZE: FieldRule = { kind: 'sectionLength', range: zSectionSizeIn };
export const OPTIONAL_SECTION_SIZE: FieldRule = {
  kind: 'sectionLength',
  range: zOptionalSectionSizeIn,
};
export const SPACING: FieldRule = { kind: 'sectionLength', range: zSpacingIn };
export const WASTE: FieldRule = { kind: 'percent', range: zWastePct };
export const BAR_COUNT: FieldRule = { kind: 'count', range: zBarCount };
/** The size of a turn. Its direction is a separate control. */
export const TURN_ANGLE: FieldRule = {
  kind: 'angle',
  range: zTurnAngleDeg.gte(0),
  isSkippedByNext: true,
};

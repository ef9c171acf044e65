import type { PierParams } from '../../../api/generated/types.gen';
import type { UnitSystem } from '../../../units/unitSystem';
import { DEFAULT_PIER_PARAMS } from '../../defaults';
import { getNominalSizeIn } from '../fieldInput';
import type { PierForm } from './pierForm';

export function createEmptyPierForm(unitSystem: UnitSystem): PierForm {
  return {
    ...DEFAULT_PIER_PARAMS,
    pierCount: null,
    depthFt: null,
    sizeIn: getNominalSizeIn(DEFAULT_PIER_PARAMS.sizeIn, unitSystem),
    isReinforced: true,
    tieSpacingIn: getNominalSizeIn(DEFAULT_PIER_PARAMS.tieSpacingIn, unitSystem),
  };
}

export function createPierForm(params: PierParams): PierForm {
  return {
    ...params,
    isReinforced: params.verticalBarCount > 0,
    verticalBarCount: params.verticalBarCount || DEFAULT_PIER_PARAMS.verticalBarCount,
  };
}

import type { SpokenPier } from '../../api/generated/types.gen';
import type { UnitSystem } from '../../units/unitSystem';
import { createEmptyPierForm } from '../forms/pier/createPierForm';
import type { PierForm } from '../forms/pier/pierForm';
import type { ResolveValue } from './assumedValues';
import { convertToFeet, convertToInches, findBarSize } from './spokenValues';

export function convertPier(
  pier: SpokenPier,
  unitSystem: UnitSystem,
  resolveValue: ResolveValue,
): PierForm {
  const empty = createEmptyPierForm(unitSystem);
  const { verticalBarCount } = pier;
  return {
    pierCount: pier.pierCount,
    depthFt: convertToFeet(pier.depth),
    shape: resolveValue('shape', pier.shape, empty.shape),
    sizeIn: resolveValue('sizeIn', convertToInches(pier.size), empty.sizeIn),
    isReinforced: pier.hasRebar ?? empty.isReinforced,
    barSize: resolveValue('barSize', findBarSize(pier.barNumber), empty.barSize),
    verticalBarCount: resolveValue('verticalBarCount', verticalBarCount, empty.verticalBarCount),
    tieSpacingIn: resolveValue(
      'tieSpacingIn',
      convertToInches(pier.tieSpacing),
      empty.tieSpacingIn,
    ),
  };
}

import type { ElementDraft } from '../forms/elementDraft';
import type { FieldState, FormState } from '../forms/formReader';
import { getPopPath } from '../forms/foundation/layoutPaths';
import type { LayoutForm } from '../forms/foundation/foundationForm';
import { EMPTY_LEG } from '../forms/legForm';
import { getFlightFieldPath } from '../forms/steps/stepsForm';
import type { ReviewDraft } from './reviewDraft';

/** A value of a form that is not typed on the keypad. */
export type Choice = string | number | boolean | null;

export type DraftValue = { path: string; isAssumed: boolean } & (
  { field: FieldState } | { choice: Choice }
);

function listLayoutChoices({ shape, walls, isClosed }: LayoutForm): [string, Choice][] {
  const popChoices = walls.flatMap(({ pops }, wallIndex) =>
    pops.map((_, popIndex): [string, Choice] => [
      `${getPopPath(wallIndex, popIndex)}.wallIndex`,
      wallIndex,
    ]),
  );
  if (shape === 'rectangle') return popChoices;
  const turnChoices = walls
    .slice(0, -1)
    .map(({ turn }, wallIndex): [string, Choice] => [`layout.walls.${wallIndex}.turn`, turn]);
  return [...turnChoices, ['layout.isClosed', isClosed], ...popChoices];
}

function listChoices({ type, form }: ElementDraft): [string, Choice][] {
  switch (type) {
    case 'slab': {
      const layerKeys = (['hasVaporBarrier', 'hasWireMesh'] as const).filter(
        (key) => form.base[key],
      );
      return [
        ['rebar.barSize', form.rebar.barSize],
        ...layerKeys.map((key): [string, Choice] => [`base.${key}`, true]),
      ];
    }
    case 'foundation':
      return [['steel.barSize', form.steel.barSize], ...listLayoutChoices(form.layout)];
    case 'steps':
      return form.flights.map(({ supportType }, flightIndex) => [
        getFlightFieldPath(flightIndex, 'supportType'),
        supportType,
      ]);
    case 'pier':
      return [
        ['shape', form.shape],
        ['barSize', form.isReinforced ? form.barSize : null],
      ];
  }
}

/**
 * Lists the valid values that apply to the draft, without empty optional fields and right angles.
 * A default stops being assumed once it is retyped or changed.
 */
export function listDraftValues(
  { draft, assumedValues }: ReviewDraft,
  { fields, errors }: FormState,
): DraftValue[] {
  const fieldValues = Object.entries(fields).flatMap(([path, field]) => {
    const isAssumed = assumedValues[path] === field.input;
    const isRightAngle = field.rule.kind === 'angle' && field.value === EMPTY_LEG.angle;
    const isOmitted = path in errors || isRightAngle || (field.input === null && !isAssumed);
    return isOmitted ? [] : [{ path, isAssumed, field }];
  });
  const choiceValues = listChoices(draft).map(([path, choice]) => ({
    path,
    isAssumed: assumedValues[path] === choice,
    choice,
  }));
  return [...fieldValues, ...choiceValues];
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { zFlight } from '../../../utils/api/generated/zod.gen';
import { getFlightFieldPath, type FlightForm } from '../../../utils/job/forms/steps/stepsForm';
import { NumberFieldRow } from '../../shared/form/NumberFieldRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';

const FIELD_ROWS = [
  ['widthFt', 'riserCount', 'landingLengthFt'],
  ['riserHeightIn', 'treadDepthIn', 'baseThicknessIn'],
] as const;

const OPTIONAL_KEYS: readonly (keyof FlightForm)[] = ['landingLengthFt', 'baseThicknessIn'];

interface FlightFieldsProps {
  flight: FlightForm;
  flightIndex: number;
  onChange: (flight: FlightForm) => void;
}

export function FlightFields({ flight, flightIndex, onChange }: FlightFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {FIELD_ROWS.map((keys) => (
        <NumberFieldRow
          key={keys[0]}
          fields={keys.map((key) => ({
            path: getFlightFieldPath(flightIndex, key),
            label: t(`stepsEditor.fields.${key}`),
            placeholder: OPTIONAL_KEYS.includes(key) ? t('common.none') : undefined,
          }))}
        />
      ))}
      <SegmentedControl
        label={t('stepsEditor.support')}
        options={zFlight.shape.supportType.options.map((value) => ({
          value,
          label: t(`stepsEditor.supportTypes.${value}`),
        }))}
        value={flight.supportType}
        onChange={(supportType) => onChange({ ...flight, supportType })}
      />
      <Text variant="caption" color="textMuted">
        {t(`stepsEditor.supportHints.${flight.supportType}`)}
      </Text>
    </>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { zFlight } from '../../../utils/api/generated/zod.gen';
import { getFlightFieldPath, type FlightForm } from '../../../utils/job/forms/steps/stepsForm';
import {
  FieldGroup,
  NumberField,
  NumberFieldRow,
  type NumberFieldProps,
} from '../../shared/form/NumberFieldRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

type SizeKey = Exclude<keyof FlightForm, 'supportType'>;

const OVERALL_KEYS: readonly SizeKey[] = ['widthFt', 'riserCount', 'landingLengthFt'];
const STEP_KEYS: readonly SizeKey[] = ['riserHeightIn', 'treadDepthIn', 'baseThicknessIn'];
const OPTIONAL_KEYS: readonly SizeKey[] = ['landingLengthFt', 'baseThicknessIn'];

interface FlightFieldsProps {
  flight: FlightForm;
  flightIndex: number;
  /** Scrolls into view with the first row of fields. */
  header: ReactNode;
  onChange: (flight: FlightForm) => void;
}

export function FlightFields({
  flight,
  flightIndex,
  header,
  onChange,
}: FlightFieldsProps): ReactElement {
  const { t } = useTranslation();

  function createField(key: SizeKey): NumberFieldProps {
    return {
      path: getFlightFieldPath(flightIndex, key),
      label: t(`stepsEditor.fields.${key}`),
      placeholder: OPTIONAL_KEYS.includes(key) ? t('common.none') : undefined,
    };
  }

  const overallFields = OVERALL_KEYS.map(createField);
  return (
    <>
      <FieldGroup fields={overallFields}>
        {header}
        <Row gap={8} align="stretch">
          {overallFields.map((field) => (
            <NumberField key={field.path} {...field} />
          ))}
        </Row>
      </FieldGroup>
      <NumberFieldRow fields={STEP_KEYS.map(createField)} />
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

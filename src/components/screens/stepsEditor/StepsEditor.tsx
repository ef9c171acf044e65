import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_LIST_LENGTH, removeAt, replaceAt } from '../../../utils/job/forms/lists';
import { appendFlight } from '../../../utils/job/forms/steps/createStepsForm';
import { readStepsDraft } from '../../../utils/job/forms/steps/readStepsDraft';
import {
  getFlightFieldPath,
  parseFlightIndex,
  type StepsForm,
} from '../../../utils/job/forms/steps/stepsForm';
import { findFirstEmptyPath, useKeypadForm } from '../../shared/form/useKeypadForm';
import { Button } from '../../ui/Button';
import { AdviceList } from '../elementEditor/AdviceList';
import { EditorFrame } from '../elementEditor/EditorFrame';
import type { EditorProps } from '../elementEditor/editorProps';
import { EntryHeader } from '../elementEditor/EntryHeader';
import { FlightDrawing } from './FlightDrawing';
import { FlightFields } from './FlightFields';
import { FlightRow } from './FlightRow';
import { StepsTotals } from './StepsTotals';
import { useSelectedFlight } from './useSelectedFlight';

export function StepsEditor({ draft, job, actions }: EditorProps<'steps'>): ReactElement {
  const { t } = useTranslation();
  const { form } = draft;
  const reading = useMemo(() => readStepsDraft(draft), [draft]);
  const onChange = (nextForm: StepsForm): void => actions.onChange({ ...draft, form: nextForm });
  const keypadForm = useKeypadForm({
    form,
    state: reading,
    onChange,
    initialPath: findFirstEmptyPath(reading),
  });
  const { flights } = reading.params;
  const [selectedIndex, selectFlight] = useSelectedFlight(keypadForm, flights.length);
  const selectedFlight = flights[selectedIndex];
  const invalidIndexes = Object.keys(reading.errors).map(parseFlightIndex);

  function addFlight(): void {
    onChange(appendFlight(form));
    keypadForm.focusField(getFlightFieldPath(flights.length, 'riserCount'));
  }

  function removeFlight(flightIndex: number, name: string): void {
    keypadForm.blurField();
    actions.onRemove({ ...draft, form: { flights: removeAt(form.flights, flightIndex) } }, name);
  }

  return (
    <EditorFrame
      draft={draft}
      job={job}
      element={reading.element}
      actions={actions}
      keypadForm={keypadForm}
      renderDrawing={(height) =>
        selectedFlight && (
          <FlightDrawing height={height} flight={selectedFlight} flightIndex={selectedIndex} />
        )
      }
    >
      {form.flights.map((flightForm, index) => {
        const name = t('stepsEditor.flight', { number: index + 1 });
        if (index !== selectedIndex) {
          const flight = invalidIndexes.includes(index) ? null : (flights[index] ?? null);
          return (
            <FlightRow
              key={index}
              name={name}
              flight={flight}
              onPress={() => selectFlight(index)}
            />
          );
        }
        return (
          <FlightFields
            key={index}
            header={
              flights.length > 1 && (
                <EntryHeader name={name} onRemove={() => removeFlight(index, name)} />
              )
            }
            flight={flightForm}
            flightIndex={index}
            onChange={(flight) => onChange({ flights: replaceAt(form.flights, index, flight) })}
          />
        );
      })}
      <AdviceList element={reading.element} />
      <Button
        icon={Plus}
        label={t('stepsEditor.addFlight')}
        isDisabled={flights.length >= MAX_LIST_LENGTH}
        onPress={addFlight}
      />
      <StepsTotals flights={flights} />
    </EditorFrame>
  );
}

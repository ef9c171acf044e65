import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInputProps, View } from 'react-native';
import { selectInvalidJobInputs } from '../../../state/editor/editorSelectors';
import { jobInputAccepted, jobInputRejected } from '../../../state/editor/editorSlice';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { jobChanged } from '../../../state/jobs/jobsSlice';
import type { Job } from '../../../utils/api/generated/types.gen';
import { zJob } from '../../../utils/api/generated/zod.gen';
import { useKeypadFormContext } from '../../shared/form/KeypadFormContext';
import { FieldGroup } from '../../shared/form/NumberFieldRow';
import { getTextError } from '../../shared/getTextError';
import { TextField } from '../../ui/TextField';

interface JobTextFieldProps extends TextInputProps {
  job: Job;
  fieldName: 'name' | 'customerName' | 'address' | 'strengthNote' | 'notes';
}

/** Stores valid text in the job on each key. While it is invalid, the job has its earlier value. */
export function JobTextField({ job, fieldName, ...inputProps }: JobTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { blurField, scrollIntoView } = useKeypadFormContext();
  const invalidInput = useAppSelector((state) => selectInvalidJobInputs(state, job.id)[fieldName]);
  const [text, setText] = useState(
    typeof invalidInput === 'string' ? invalidInput : job[fieldName],
  );
  const valueAtFocus = useRef(job[fieldName]);
  const viewRef = useRef<View>(null);
  const label = t(`jobEditor.details.${fieldName}`);
  const schema = zJob.shape[fieldName];

  function handleFocus(): void {
    valueAtFocus.current = job[fieldName];
    blurField();
    if (viewRef.current) scrollIntoView(viewRef.current);
  }

  function handleChangeText(input: string): void {
    setText(input);
    const field = { jobId: job.id, fieldName };
    const isValid = getTextError(input, schema, t) === undefined;
    const value = isValid ? input.trim() : valueAtFocus.current;
    dispatch(jobChanged({ jobId: job.id, changes: { [fieldName]: value } }));
    dispatch(isValid ? jobInputAccepted(field) : jobInputRejected({ ...field, input }));
  }

  return (
    <FieldGroup fields={[{ path: fieldName, label }]}>
      <View ref={viewRef}>
        <TextField
          {...inputProps}
          label={label}
          value={text}
          error={getTextError(text, schema, t)}
          onFocus={handleFocus}
          onChangeText={handleChangeText}
        />
      </View>
    </FieldGroup>
  );
}

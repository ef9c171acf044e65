import { selectInvalidJobInputs } from '../../../state/editor/editorSelectors';
import { jobInputAccepted, jobInputRejected } from '../../../state/editor/editorSlice';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { jobChanged } from '../../../state/jobs/jobsSlice';
import type { BarSize, Job } from '../../../utils/api/generated/types.gen';
import { zBarSize, zLapIn, zTruckCapacityYd } from '../../../utils/api/generated/zod.gen';
import type { FieldInput } from '../../../utils/job/forms/fieldInput';
import { type FieldRule, WASTE } from '../../../utils/job/forms/fieldRules';
import {
  type LiveField,
  type LiveNumberForm,
  useLiveNumberForm,
} from '../../shared/useLiveNumberForm';

const TRUCK_CAPACITY: FieldRule = { kind: 'volume', range: zTruckCapacityYd };
const LAP: FieldRule = { kind: 'sectionLength', range: zLapIn, isSkippedByNext: true };

export function getLapPath(barSize: BarSize): string {
  return `lap${barSize}`;
}

function listFields(job: Job): LiveField[] {
  return [
    { path: 'waste', rule: WASTE, value: job.wastePct },
    { path: 'truck', rule: TRUCK_CAPACITY, value: job.truckCapacityYd },
    ...zBarSize.options.map((barSize) => ({
      path: getLapPath(barSize),
      rule: LAP,
      value: job.lapOverridesIn[barSize] ?? null,
      isOptional: true,
    })),
  ];
}

function createChanges(job: Job, path: string, value: number | null): Partial<Job> {
  const barSize = zBarSize.options.find((size) => getLapPath(size) === path);
  if (barSize) {
    const { [barSize]: _previousLapIn, ...otherLapsIn } = job.lapOverridesIn;
    return { lapOverridesIn: value === null ? otherLapsIn : { ...otherLapsIn, [barSize]: value } };
  }
  if (value === null) return {};
  return path === 'waste' ? { wastePct: value } : { truckCapacityYd: value };
}

/** The keypad form of a job's waste, truck size and laps. */
export function useJobNumberForm(job: Job, initialPath: string | undefined): LiveNumberForm {
  const dispatch = useAppDispatch();
  const jobId = job.id;
  const invalidInputs = useAppSelector((state) => selectInvalidJobInputs(state, jobId));
  const numberInputs = Object.entries(invalidInputs).filter(
    (entry): entry is [string, FieldInput] => typeof entry[1] !== 'string',
  );

  return useLiveNumberForm({
    fields: listFields(job),
    initialInputs: Object.fromEntries(numberInputs),
    initialPath,
    onChange: ({ path, input, isValid, value }) => {
      const field = { jobId, fieldName: path };
      dispatch(jobChanged({ jobId, changes: createChanges(job, path, value) }));
      dispatch(isValid ? jobInputAccepted(field) : jobInputRejected({ ...field, input }));
    },
  });
}

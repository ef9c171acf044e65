import { createSlice, isAnyOf, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Job, JobElement, Place } from '../../utils/api/generated/types.gen';
import { moveElementToPour } from '../../utils/job/pours';
import { type PourChanges, updatePourDetails } from '../../utils/job/updatePourDetails';
import { FORMAT_VERSION } from '../persistence/storageFormat';
import { phoneWiped } from '../persistence/wipeActions';
import type { DeletedElement, JobSnapshot } from '../undo/undoEntry';
import type { JobsState } from './jobsState';

type JobAction<Fields> = PayloadAction<{ jobId: string } & Fields>;

const initialState: JobsState = {
  formatVersion: FORMAT_VERSION,
  draft: null,
  isDraftEdited: false,
};

function editJob(state: JobsState, jobId: string, applyEdit: (job: Job) => void): void {
  if (state.draft?.id !== jobId) return;
  applyEdit(state.draft);
  state.isDraftEdited = true;
}

function findElementIndex(job: Job, elementId: string): number {
  return job.elements.findIndex((element) => element.id === elementId);
}

export const jobsSlice = createSlice({
  name: 'jobs',
  initialState,
  reducers: {
    /** `previous` is the draft `previousJobId` that `next` replaces, or null when it had no content. */
    draftJobReplaced(
      state,
      {
        payload,
      }: PayloadAction<{
        next: JobSnapshot;
        previous: JobSnapshot | null;
        previousJobId: string | null;
      }>,
    ) {
      state.draft = payload.next.job;
      state.isDraftEdited = payload.next.isEdited;
    },
    /** The draft has become a saved job with the same ID. */
    draftJobSaved: () => initialState,
    jobChanged(state, { payload }: JobAction<{ changes: Partial<Job> }>) {
      editJob(state, payload.jobId, (job) => Object.assign(job, payload.changes));
    },
    /** A null `place` removes the location. */
    jobLocationChanged(state, { payload: { jobId, place } }: JobAction<{ place: Place | null }>) {
      editJob(state, jobId, (job) => {
        job.lat = place?.lat ?? null;
        job.lon = place?.lon ?? null;
        job.placeLabel = place?.label ?? '';
        job.seismicCategory = null;
      });
    },
    pourChanged(state, { payload }: JobAction<{ pourNumber: number; changes: PourChanges }>) {
      editJob(state, payload.jobId, (job) => {
        job.pours = updatePourDetails(job.pours, payload.pourNumber, payload.changes);
      });
    },
    elementCommitted(state, { payload }: JobAction<{ element: JobElement }>) {
      editJob(state, payload.jobId, (job) => {
        const index = findElementIndex(job, payload.element.id);
        if (index === -1) job.elements.push(payload.element);
        else job.elements[index] = payload.element;
      });
    },
    elementRenamed(state, { payload }: JobAction<{ elementId: string; name: string }>) {
      editJob(state, payload.jobId, (job) => {
        const element = job.elements[findElementIndex(job, payload.elementId)];
        if (element) element.name = payload.name;
      });
    },
    elementDuplicated(state, { payload }: JobAction<{ sourceId: string; copy: JobElement }>) {
      editJob(state, payload.jobId, (job) => {
        job.elements.splice(findElementIndex(job, payload.sourceId) + 1, 0, payload.copy);
      });
    },
    elementMoved(state, { payload }: JobAction<{ elementId: string; offset: -1 | 1 }>) {
      editJob(state, payload.jobId, (job) => {
        const index = findElementIndex(job, payload.elementId);
        const element = job.elements[index];
        const neighbor = job.elements[index + payload.offset];
        if (!element || !neighbor) return;
        job.elements[index] = neighbor;
        job.elements[index + payload.offset] = element;
      });
    },
    elementPourChanged(state, { payload }: JobAction<{ elementId: string; pourNumber: number }>) {
      editJob(state, payload.jobId, (job) => {
        const index = findElementIndex(job, payload.elementId);
        const element = job.elements[index];
        if (element) job.elements[index] = moveElementToPour(element, payload.pourNumber);
      });
    },
    elementDeleted(state, { payload }: PayloadAction<DeletedElement>) {
      editJob(state, payload.jobId, (job) => {
        job.elements = job.elements.filter((element) => element.id !== payload.element.id);
      });
    },
    elementRestored(state, { payload }: PayloadAction<DeletedElement>) {
      editJob(state, payload.jobId, (job) => {
        job.elements.splice(payload.index, 0, payload.element);
      });
    },
  },
  extraReducers: (builder) => {
    builder.addCase(phoneWiped, (state, { payload }) =>
      state.draft && payload.keptJobIds.includes(state.draft.id) ? state : initialState,
    );
  },
});

export const {
  draftJobReplaced,
  draftJobSaved,
  jobChanged,
  jobLocationChanged,
  pourChanged,
  elementCommitted,
  elementRenamed,
  elementDuplicated,
  elementMoved,
  elementPourChanged,
  elementDeleted,
  elementRestored,
} = jobsSlice.actions;

export const isJobEdit = isAnyOf(
  jobChanged,
  jobLocationChanged,
  pourChanged,
  elementCommitted,
  elementRenamed,
  elementDuplicated,
  elementMoved,
  elementPourChanged,
  elementDeleted,
  elementRestored,
);

/** Returns `job` after `edit`. Saved jobs and the draft share the reducers above. */
export function applyJobEdit(job: Job, edit: UnknownAction): Job {
  return jobsSlice.reducer({ ...initialState, draft: job }, edit).draft ?? job;
}

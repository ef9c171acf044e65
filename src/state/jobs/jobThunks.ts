import type { Job } from '../../utils/api/generated/types.gen';
import { createJob } from '../../utils/job/createJob';
import { createUniqueName } from '../../utils/job/createUniqueName';
import {
  selectElementDraft,
  selectInvalidJobInputs,
  selectUnfinishedDrafts,
} from '../editor/editorSelectors';
import { selectSeismicCategory } from '../forecast/forecastSelectors';
import type { AppThunk, RootState } from '../rootState';
import { jobDeleted, jobRestored, jobSaved } from '../savedJobs/savedJobsSlice';
import { selectIsPaid, selectUserId } from '../session/sessionSelectors';
import type { JobSnapshot } from '../undo/undoEntry';
import { copyJob } from './copyJob';
import {
  selectDraftJobWithContent,
  selectIsDraftJob,
  selectJob,
  selectLastJobSettings,
  selectSavedJobs,
} from './jobSelectors';
import { draftJobReplaced, draftJobSaved, elementDeleted } from './jobsSlice';

function createSnapshot(state: RootState, job: Job): JobSnapshot {
  return {
    job,
    isEdited: !selectIsDraftJob(state, job.id) || state.jobs.isDraftEdited,
    elementDrafts: selectUnfinishedDrafts(state, job.id),
    invalidInputs: selectInvalidJobInputs(state, job.id),
  };
}

/** Queues `job` for the signed-in user, with the cached seismic category of its site. */
export function saveJob(job: Job): AppThunk {
  return (dispatch, getState, { services }) => {
    const userId = selectUserId(getState());
    if (userId === null) return;
    const seismicCategory = selectSeismicCategory(getState(), job);
    const timeMs = services.clock.getTimeMs();
    dispatch(jobSaved({ userId, job: { ...job, seismicCategory }, timeMs }));
  };
}

/** Turns the draft into a saved job with the same ID. Does nothing unless the user is paid. */
export function saveDraftJob(): AppThunk {
  return (dispatch, getState) => {
    const { draft } = getState().jobs;
    if (!draft || !selectIsPaid(getState())) return;
    dispatch(saveJob(draft));
    dispatch(draftJobSaved());
  };
}

/** A draft with content is saved first if the user is paid, and offered for Undo otherwise. */
export function replaceDraftJob(next: JobSnapshot): AppThunk {
  return (dispatch, getState) => {
    if (selectDraftJobWithContent(getState())) dispatch(saveDraftJob());
    const state = getState();
    const job = selectDraftJobWithContent(state);
    const previous = job ? createSnapshot(state, job) : null;
    dispatch(draftJobReplaced({ next, previous, previousJobId: state.jobs.draft?.id ?? null }));
  };
}

/** Starts an empty draft job with the waste, truck and mix of the last one. */
export function startJob(jobId: string, name: string): AppThunk {
  return (dispatch, getState) => {
    const { wastePct, truckCapacityYd, strengthNote } = selectLastJobSettings(getState());
    const job = createJob(jobId, name, { wastePct, truckCapacityYd, strengthNote });
    dispatch(replaceDraftJob({ job, isEdited: false, elementDrafts: [], invalidInputs: {} }));
  };
}

/** Saves a copy of the job. Does nothing unless the user is paid. */
export function duplicateJob(jobId: string, name: string): AppThunk {
  return (dispatch, getState, { services: { generateId } }) => {
    const job = selectJob(getState(), jobId);
    if (!job || !selectIsPaid(getState())) return;
    dispatch(saveJob(copyJob(job, { id: generateId(), name }, generateId)));
  };
}

/**
 * Saves `job`, whose IDs must be new, under a name that no saved job has. Returns that job's ID.
 * Without a subscription it replaces the draft.
 */
export function addImportedJob(job: Job): AppThunk<string> {
  return (dispatch, getState) => {
    if (selectIsPaid(getState())) {
      const usedNames = selectSavedJobs(getState()).map((item) => item.job.name);
      dispatch(saveJob({ ...job, name: createUniqueName(job.name, usedNames) }));
    } else {
      dispatch(replaceDraftJob({ job, isEdited: true, elementDrafts: [], invalidInputs: {} }));
    }
    return job.id;
  };
}

/** Replaces the draft with a copy of the job, and returns the ID of that copy. */
export function copyJobToDraft(jobId: string): AppThunk<string | undefined> {
  return (dispatch, getState, { services: { generateId } }) => {
    const source = selectJob(getState(), jobId);
    if (!source) return undefined;
    const job = copyJob(source, { id: generateId(), name: source.name }, generateId);
    dispatch(replaceDraftJob({ job, isEdited: true, elementDrafts: [], invalidInputs: {} }));
    return job.id;
  };
}

/** Deletes a saved job and offers Undo. Needs no subscription. */
export function deleteJob(jobId: string): AppThunk {
  return (dispatch, getState, { services }) => {
    const state = getState();
    const userId = selectUserId(state);
    const job = selectJob(state, jobId);
    if (userId === null || !job || selectIsDraftJob(state, jobId)) return;
    dispatch(
      jobDeleted({
        userId,
        snapshot: createSnapshot(state, job),
        timeMs: services.clock.getTimeMs(),
      }),
    );
  };
}

export function restoreJob(snapshot: JobSnapshot): AppThunk {
  return (dispatch, getState, { services }) => {
    const userId = selectUserId(getState());
    if (userId === null) return;
    dispatch(jobRestored({ userId, snapshot, timeMs: services.clock.getTimeMs() }));
  };
}

export function deleteElement(jobId: string, elementId: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const elements = selectJob(state, jobId)?.elements ?? [];
    const index = elements.findIndex(({ id }) => id === elementId);
    const element = elements[index];
    if (!element) return;
    const draft = selectElementDraft(state, elementId) ?? null;
    dispatch(elementDeleted({ jobId, element, index, draft }));
  };
}

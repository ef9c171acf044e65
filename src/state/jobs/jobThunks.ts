import { createJob } from '../../utils/job/createJob';
import {
  selectElementDraft,
  selectInvalidJobInputs,
  selectUnfinishedDrafts,
} from '../editor/editorSelectors';
import type { AppThunk } from '../rootState';
import type { JobSnapshot } from '../undo/undoEntry';
import { selectDraftJobWithContent, selectJob } from './jobSelectors';
import { draftJobReplaced, elementDeleted } from './jobsSlice';

export function replaceDraftJob(next: JobSnapshot): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const job = selectDraftJobWithContent(state);
    const previous = job && {
      job,
      isEdited: state.jobs.isDraftEdited,
      elementDrafts: selectUnfinishedDrafts(state, job.id),
      invalidInputs: selectInvalidJobInputs(state, job.id),
    };
    dispatch(draftJobReplaced({ next, previous: previous ?? null }));
  };
}

/** Starts an empty draft job with the waste, truck and mix of the last one. */
export function startJob(jobId: string, name: string): AppThunk {
  return (dispatch, getState) => {
    const lastJob = getState().jobs.draft;
    const reusedFields = lastJob && {
      wastePct: lastJob.wastePct,
      truckCapacityYd: lastJob.truckCapacityYd,
      strengthNote: lastJob.strengthNote,
    };
    const job = createJob(jobId, name, reusedFields ?? {});
    dispatch(replaceDraftJob({ job, isEdited: false, elementDrafts: [], invalidInputs: {} }));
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

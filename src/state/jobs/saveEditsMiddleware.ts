import type { AppMiddleware } from '../rootState';
import { selectIsDraftJob, selectIsJobEditable, selectJob } from './jobSelectors';
import { applyJobEdit, elementCommitted, isJobEdit } from './jobsSlice';
import { saveDraftJob, saveJob } from './jobThunks';

/** Routes an edit to the draft or to the sync queue, so that screens address a job by ID alone. */
export const saveEditsMiddleware: AppMiddleware =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    if (!isJobEdit(action)) return next(action);
    const { jobId } = action.payload;
    const state = getState();

    if (selectIsDraftJob(state, jobId)) {
      next(action);
      dispatch(saveDraftJob());
      return action;
    }

    const job = selectJob(state, jobId);
    // A subscription can end while an editor is open. Done still keeps what was typed.
    const isAllowed = selectIsJobEditable(state, jobId) || elementCommitted.match(action);
    if (!job || !isAllowed) return action;
    const editedJob = applyJobEdit(job, action);
    if (editedJob !== job) dispatch(saveJob(editedJob));
    return next(action);
  };

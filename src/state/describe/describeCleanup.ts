import type { AppMiddleware, AppThunk } from '../rootState';
import { getCurrentJob } from '../savedJobs/savedJobsState';
import { descriptionRemoved, recordingFileRemoved } from './describeSlice';

/** An interrupted removal is repeated at the next launch. */
function removeObsoleteRecordings(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, flushWrites }) => {
    const { obsoleteRecordings } = getState().describe;
    // Until the flush, the state in storage may still reference these files.
    if (obsoleteRecordings.length === 0 || !(await flushWrites())) return;
    for (const recording of obsoleteRecordings) {
      await services.audioRecorder.removeRecording(recording);
      dispatch(recordingFileRemoved(recording.fileName));
    }
  };
}

/** Removes what deleted jobs left. It runs at launch, when a deletion can no longer be undone. */
export function removeOrphanDescriptions(): AppThunk {
  return (dispatch, getState) => {
    void dispatch(removeObsoleteRecordings());
    const { describe, jobs, savedJobs } = getState();
    for (const jobId of Object.keys(describe.byJobId)) {
      const isSaved = Object.values(savedJobs).some((userJobs) => getCurrentJob(userJobs, jobId));
      if (!isSaved && jobs.draft?.id !== jobId) dispatch(descriptionRemoved({ jobId }));
    }
  };
}

export const recordingFilesMiddleware: AppMiddleware =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    const previousCount = getState().describe.obsoleteRecordings.length;
    const result = next(action);
    if (getState().describe.obsoleteRecordings.length > previousCount) {
      void dispatch(removeObsoleteRecordings());
    }
    return result;
  };

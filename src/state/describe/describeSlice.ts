import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Recording } from '../../utils/platform/services';
import { FORMAT_VERSION } from '../persistence/storageFormat';
import { phoneWiped } from '../persistence/wipeActions';
import type { DescribeState, JobDescription, PendingRead } from './describeState';
import type { ReadFailure } from './readFailure';

type JobAction<Fields = object> = PayloadAction<{ jobId: string } & Fields>;

export const EMPTY_DESCRIPTION: JobDescription = {
  text: '',
  recording: null,
  requestId: null,
  pendingRead: null,
};

const initialState: DescribeState = {
  formatVersion: FORMAT_VERSION,
  byJobId: {},
  obsoleteRecordings: [],
};

/** Marks a replaced recording as obsolete, and drops a description that has no content left. */
function updateDescription(
  state: DescribeState,
  jobId: string,
  changes: Partial<JobDescription>,
): void {
  const previous = state.byJobId[jobId] ?? EMPTY_DESCRIPTION;
  const next = { ...previous, ...changes };
  if (previous.recording && previous.recording.fileName !== next.recording?.fileName) {
    state.obsoleteRecordings.push(previous.recording);
  }
  if (next.text || next.recording || next.pendingRead) state.byJobId[jobId] = next;
  else delete state.byJobId[jobId];
}

export const describeSlice = createSlice({
  name: 'describe',
  initialState,
  reducers: {
    descriptionTextChanged(state, { payload: { jobId, text } }: JobAction<{ text: string }>) {
      updateDescription(state, jobId, { text, requestId: null });
    },
    /** A null `recording` deletes the stored one. */
    recordingChanged(state, { payload }: JobAction<{ recording: Recording | null }>) {
      updateDescription(state, payload.jobId, { recording: payload.recording, requestId: null });
    },
    readStarted(state, { payload: { jobId, requestId } }: JobAction<{ requestId: string }>) {
      updateDescription(state, jobId, { requestId });
    },
    /** Replaces the input that was sent with `read`. Ignored if the description was removed. */
    readSucceeded(state, { payload: { jobId, read } }: JobAction<{ read: PendingRead }>) {
      const description = state.byJobId[jobId];
      if (!description) return;
      const clearedInput = description.recording ? { recording: null } : { text: '' };
      updateDescription(state, jobId, { ...clearedInput, requestId: null, pendingRead: read });
    },
    readFailed(state, { payload: { jobId, failure } }: JobAction<{ failure: ReadFailure }>) {
      // The server has no result for a request that it refused at the limit.
      if (failure === 'limitReached') updateDescription(state, jobId, { requestId: null });
    },
    readDismissed(state, { payload: { jobId } }: JobAction) {
      updateDescription(state, jobId, { pendingRead: null });
    },
    descriptionRemoved(state, { payload: { jobId } }: JobAction) {
      updateDescription(state, jobId, EMPTY_DESCRIPTION);
    },
    recordingFileRemoved(state, { payload: fileName }: PayloadAction<string>) {
      state.obsoleteRecordings = state.obsoleteRecordings.filter(
        (recording) => recording.fileName !== fileName,
      );
    },
  },
  extraReducers: (builder) => {
    builder.addCase(phoneWiped, (state, { payload: { keptJobIds } }) => {
      for (const jobId of Object.keys(state.byJobId)) {
        if (!keptJobIds.includes(jobId)) updateDescription(state, jobId, EMPTY_DESCRIPTION);
      }
    });
  },
});

export const {
  descriptionTextChanged,
  recordingChanged,
  readStarted,
  readSucceeded,
  readFailed,
  readDismissed,
  descriptionRemoved,
  recordingFileRemoved,
} = describeSlice.actions;

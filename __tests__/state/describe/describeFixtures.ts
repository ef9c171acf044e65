import {
  descriptionTextChanged,
  recordingChanged,
} from '../../../src/state/describe/describeSlice';
import { draftJobReplaced } from '../../../src/state/jobs/jobsSlice';
import { createJob } from '../../../src/utils/job/createJob';
import { createSignedInPhone } from '../session/createTestPhone';

export const jobId = '00000000-0000-4000-a000-000000000001';
export const READ_ROUTE = 'POST /ai/read';
export const RECORDING = { fileName: 'recording-1.m4a', durationMs: 7000 };

/** A subscriber's phone with the job `jobId`, described by the text "Six piers" or by RECORDING. */
export async function createDescribingPhone(input: 'text' | 'recording' = 'text') {
  const phone = await createSignedInPhone('pro');
  const job = createJob(jobId, 'Deck');
  const next = { job, isEdited: true, elementDrafts: [], invalidInputs: {} };
  phone.store.dispatch(draftJobReplaced({ next, previous: null, previousJobId: null }));
  phone.store.dispatch(
    input === 'text'
      ? descriptionTextChanged({ jobId, text: 'Six piers' })
      : recordingChanged({ jobId, recording: RECORDING }),
  );
  return {
    ...phone,
    removeRecording: jest.spyOn(phone.services.audioRecorder, 'removeRecording'),
    listRequestIds: () =>
      phone.server.requests
        .filter(({ route }) => route === READ_ROUTE)
        .map(({ parameters }) => parameters.requestId),
  };
}

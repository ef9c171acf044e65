import { ApiFailure } from '../../utils/api/apiFailure';
import type { ReadRequest } from '../../utils/api/createApiClient';
import { zAccount } from '../../utils/api/generated/zod.gen';
import { MONTHLY_READ_LIMIT } from '../../utils/api/readLimits';
import type { AudioRecorder } from '../../utils/platform/services';
import type { AppThunk } from '../rootState';
import { callApi } from '../session/callApi';
import { selectUserId } from '../session/sessionSelectors';
import { readUsageReceived } from '../session/sessionSlice';
import { selectDescription, selectReadStatus } from './describeSelectors';
import { readFailed, readStarted, readSucceeded } from './describeSlice';
import type { JobDescription } from './describeState';
import { getReadFailure, type ReadFailure } from './readFailure';

export type ReadOutcome = 'succeeded' | 'skipped' | ReadFailure;

async function createRequest(
  audioRecorder: AudioRecorder,
  { text, recording }: JobDescription,
  requestId: string,
): Promise<ReadRequest> {
  if (!recording) return { requestId, text: text.trim() };
  const formData = new FormData();
  formData.append('requestId', requestId);
  await audioRecorder.appendRecording(formData, 'audio', recording).catch(() => {
    throw new ApiFailure({ kind: 'rejected', code: 'recording_unreadable' });
  });
  return formData;
}

/** Applies the effects of `error`, other than on the description, and classifies it. */
function handleReadError(error: unknown, userId: string): AppThunk<ReadFailure> {
  return (dispatch, _getState, { services }) => {
    if (!(error instanceof ApiFailure)) {
      services.crashReporter.reportError(error);
      return 'unavailable';
    }
    const failure = getReadFailure(error);
    if (failure !== 'limitReached') return failure;
    const aiReadsResetAt = zAccount.shape.aiReadsResetAt.safeParse(error.details?.resetAt).data;
    if (!aiReadsResetAt) return 'unavailable';
    dispatch(readUsageReceived({ userId, aiReadsUsed: MONTHLY_READ_LIMIT, aiReadsResetAt }));
    services.haptics.playCue('limit');
    return failure;
  };
}

/**
 * Sends the job's recording, or else its text, and never rejects. The requestId is stored before the
 * request and the result before this resolves, so a crash at any point costs no second read.
 */
export function readDescription(jobId: string): AppThunk<Promise<ReadOutcome>> {
  return async (dispatch, getState, { services, flushWrites }) => {
    const userId = selectUserId(getState());
    if (userId === null) return 'notPaid';
    const description = selectDescription(getState(), jobId);
    if (description.pendingRead || selectReadStatus(getState(), jobId) === 'reading') {
      return 'skipped';
    }

    const requestId = description.requestId ?? services.generateId();
    dispatch(readStarted({ jobId, requestId }));
    try {
      const { transcript, elements, ...usage } = await dispatch(
        callApi(async (api) => {
          await flushWrites();
          const request = await createRequest(services.audioRecorder, description, requestId);
          return api.readDescription(request);
        }),
      );
      dispatch(readSucceeded({ jobId, read: { transcript, elements } }));
      dispatch(readUsageReceived({ userId, ...usage }));
      await flushWrites();
      return 'succeeded';
    } catch (error) {
      const failure = dispatch(handleReadError(error, userId));
      dispatch(readFailed({ jobId, failure }));
      return failure;
    }
  };
}

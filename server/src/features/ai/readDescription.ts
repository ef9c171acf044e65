import { ApiError } from '../../http/apiError.js';
import { READ_TIMEOUT_MS, type DescriptionReader } from './descriptionReader.js';
import type { ReadRequest, ReadResult } from './schemas.js';

/** The provider's own status is never forwarded: the app acts on 401, 403 and 429. */
function createReaderError(cause: unknown, hasTimedOut: boolean): ApiError {
  const message = hasTimedOut
    ? `The AI provider exceeded the timeout of ${READ_TIMEOUT_MS} ms.`
    : 'The AI provider failed.';
  return new ApiError(hasTimedOut ? 504 : 502, { code: 'ai_failed', message }, { cause });
}

async function callReader(reader: DescriptionReader, request: ReadRequest): Promise<ReadResult> {
  const signal = AbortSignal.timeout(READ_TIMEOUT_MS);
  try {
    const transcript =
      'audio' in request
        ? await reader.transcribeAudio(request.audio, signal)
        : request.text.trim();
    const elements = transcript ? await reader.extractElements(transcript, signal) : [];
    return { transcript, elements };
  } catch (error) {
    throw createReaderError(error, signal.aborted);
  }
}

/** Resolves to at least one element, or throws an ApiError. */
export async function readDescription(
  reader: DescriptionReader,
  request: ReadRequest,
): Promise<ReadResult> {
  const result = await callReader(reader, request);
  if (result.elements.length === 0) {
    throw new ApiError(422, {
      code: 'nothing_understood',
      message: 'The description contains no element.',
    });
  }
  return result;
}

import { ApiError } from '../../http/apiError.js';
import { defineRoute } from '../../http/defineRoute.js';
import { readDescription } from './readDescription.js';
import { completeRead, recordFailedRead, reserveRead } from './readQueries.js';
import { aiReadSchema, audioReadRequestSchema, textReadRequestSchema } from './schemas.js';
import { validateAudio } from './validateAudio.js';

export const readDescriptionRoute = defineRoute({
  operationId: 'readDescription',
  method: 'post',
  path: '/ai/read',
  access: 'paid',
  request: { body: textReadRequestSchema, multipartBody: audioReadRequestSchema },
  response: { status: 200, description: 'The elements as described.', schema: aiReadSchema },
  errors: {
    400: 'invalid_audio: audio is not an M4A recording. audio_too_long: it exceeds 60 seconds.',
    409: 'read_in_progress: an earlier request with this requestId is still running.',
    413: 'body_too_large: audio exceeds 5 MiB.',
    422: 'nothing_understood: the description contains no element.',
    429:
      "ai_limit_reached: the month's quota is used until details.resetAt. " +
      'ai_failure_limit: too many reads failed; details.retryAfterSeconds gives the delay.',
    502: 'ai_failed: the AI provider failed.',
    503: 'ai_unavailable: the server has no API key for the AI provider.',
    504: 'ai_failed: the AI provider timed out.',
  },
  async handleRequest({ user, body }, dependencies) {
    const reader = dependencies.providers.descriptionReader;
    if (!reader) {
      throw new ApiError(503, { code: 'ai_unavailable', message: 'OPENAI_API_KEY is not set.' });
    }
    if ('audio' in body) {
      await validateAudio(body.audio);
    }
    const admission = await reserveRead(user.id, body.requestId, dependencies);
    if ('storedRead' in admission) {
      return admission.storedRead;
    }
    const result = await readDescription(reader, body).catch(async (error: unknown) => {
      await recordFailedRead(admission.reservation, dependencies);
      throw error;
    });
    return completeRead(admission.reservation, result, dependencies);
  },
});

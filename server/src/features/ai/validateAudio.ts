import { parseBuffer } from 'music-metadata';
import { ApiError } from '../../http/apiError.js';

const MAX_DURATION_SECONDS = 60;

/** A recorder that is stopped at the limit writes slightly more. */
const DURATION_TOLERANCE_SECONDS = 1;

async function readDurationSeconds(audio: Buffer): Promise<number | undefined> {
  try {
    const { format } = await parseBuffer(audio, { mimeType: 'audio/mp4' }, { skipCovers: true });
    return format.duration;
  } catch {
    return undefined;
  }
}

/** Throws a 400 ApiError unless `audio` is an M4A file within the duration limit. */
export async function validateAudio(audio: Buffer): Promise<void> {
  const durationSeconds = await readDurationSeconds(audio);
  if (!durationSeconds) {
    throw new ApiError(400, { code: 'invalid_audio', message: 'audio is not an M4A recording.' });
  }
  if (durationSeconds > MAX_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS) {
    throw new ApiError(400, {
      code: 'audio_too_long',
      message: `audio exceeds ${MAX_DURATION_SECONDS} seconds.`,
    });
  }
}

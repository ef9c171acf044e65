import { zTextReadRequest } from './generated/zod.gen';

export const MAX_DESCRIPTION_LENGTH = zTextReadRequest.shape.text.maxLength ?? Infinity;

/** POST /ai/read also enforces these two limits, which its request schemas cannot express. */
export const MONTHLY_READ_LIMIT = 70;
export const MAX_RECORDING_DURATION_MS = 60_000;

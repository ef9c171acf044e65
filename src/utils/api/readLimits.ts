/** The server enforces these limits on POST /ai/read. */
export const MONTHLY_READ_LIMIT = 70;
export const MAX_DESCRIPTION_LENGTH = 4000;
export const MAX_RECORDING_DURATION_MS = 60_000;

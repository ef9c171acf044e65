import type { SpokenElement } from './spokenElements.js';

/** Covers transcription and extraction together. */
export const READ_TIMEOUT_MS = 12_000;

/**
 * Turns a description into elements. The caller passes the same `signal` to both methods, and each
 * rejects once it aborts: `signal.aborted` distinguishes a timeout from another failure.
 */
export interface DescriptionReader {
  /** `audio` is an M4A file. Resolves to trimmed text, which is empty if there is no speech. */
  transcribeAudio(audio: Buffer, signal: AbortSignal): Promise<string>;
  /**
   * Resolves to an empty list if `text` describes no element or the model refuses it. Rejects on
   * truncated or malformed output and on any provider error.
   */
  extractElements(text: string, signal: AbortSignal): Promise<SpokenElement[]>;
}

import { z } from 'zod';
import type { KeyValueStorage } from '../../utils/platform/services';
import { editorStateSchema } from '../editor/editorState';
import { jobsStateSchema } from '../jobs/jobsState';
import { navigationStateSchema } from '../navigation/navigationState';
import type { PersistedSlices } from '../rootState';
import { settingsStateSchema } from '../settings/settingsState';
import {
  FORMAT_VERSION,
  getStorageKey,
  PERSISTED_SLICE_NAMES,
  type PersistedSliceName,
} from './storageFormat';

export const LOAD_TIMEOUT_MS = 10_000;

export type LoadFailure =
  | { status: 'readFailed' }
  | { status: 'newerVersion' }
  | { status: 'corrupt'; sliceNames: PersistedSliceName[] };

export type LoadResult = { status: 'loaded'; slices: Partial<PersistedSlices> } | LoadFailure;

const storedSlicesSchema = z
  .object({
    jobs: jobsStateSchema,
    editor: editorStateSchema,
    settings: settingsStateSchema,
    navigation: navigationStateSchema,
  })
  .partial();

const newerDocumentSchema = z.object({ formatVersion: z.number().gt(FORMAT_VERSION) });
const newerSliceSchema = z.union([newerDocumentSchema, z.object({ draft: newerDocumentSchema })]);

/** redux-persist stores a JSON object whose values are JSON text. Returns null for anything else. */
function deserializeSlice(text: string): Record<string, unknown> | null {
  try {
    const fields = z.record(z.string(), z.string()).parse(JSON.parse(text));
    return Object.fromEntries(
      Object.entries(fields).map(([name, json]): [string, unknown] => [name, JSON.parse(json)]),
    );
  } catch {
    return null;
  }
}

async function readSlices(storage: KeyValueStorage): Promise<LoadResult> {
  const rawSlices: Partial<Record<PersistedSliceName, unknown>> = {};
  await Promise.all(
    PERSISTED_SLICE_NAMES.map(async (sliceName) => {
      const text = await storage.getItem(getStorageKey(sliceName));
      if (text !== null) rawSlices[sliceName] = deserializeSlice(text);
    }),
  );

  if (Object.values(rawSlices).some((slice) => newerSliceSchema.safeParse(slice).success)) {
    return { status: 'newerVersion' };
  }
  const { data, error } = storedSlicesSchema.safeParse(rawSlices);
  if (error) {
    const sliceNames = PERSISTED_SLICE_NAMES.filter((sliceName) =>
      error.issues.some((issue) => issue.path[0] === sliceName),
    );
    return { status: 'corrupt', sliceNames };
  }
  return { status: 'loaded', slices: data };
}

/**
 * Reads and validates every slice, and never writes. redux-persist's own load replaces stored state
 * with the initial state after a failure, so the store is created only from a `loaded` result.
 */
export function loadStoredSlices(storage: KeyValueStorage): Promise<LoadResult> {
  return new Promise((resolve) => {
    const reportFailure = (): void => resolve({ status: 'readFailed' });
    const timer = setTimeout(reportFailure, LOAD_TIMEOUT_MS);
    void readSlices(storage)
      .then(resolve, reportFailure)
      .finally(() => clearTimeout(timer));
  });
}

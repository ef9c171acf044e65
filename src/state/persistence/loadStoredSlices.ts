import { z } from 'zod';
import type { KeyValueStorage } from '../../utils/platform/services';
import { describeStateSchema } from '../describe/describeState';
import { editorStateSchema } from '../editor/editorState';
import { type ForecastState, forecastStateSchema } from '../forecast/forecastState';
import { jobsStateSchema } from '../jobs/jobsState';
import { navigationStateSchema } from '../navigation/navigationState';
import { priceBookStateSchema } from '../priceBook/priceBookState';
import type { StoredSlices } from '../rootState';
import { sessionStateSchema } from '../session/sessionState';
import { settingsStateSchema } from '../settings/settingsState';
import { syncStateSchema } from '../sync/syncState';
import { titleBlockStateSchema } from '../titleBlock/titleBlockState';
import { createChunkedStorage } from './createChunkedStorage';
import { isJobKey } from './jobKeys';
import { parseSavedJobs } from './parseSavedJobs';
import {
  FORMAT_VERSION,
  getStorageKey,
  PERSISTED_SLICE_NAMES,
  type PersistedSliceName,
} from './storageFormat';

export const LOAD_TIMEOUT_MS = 10_000;
/** SQLite on Android 11 and earlier accepts 999 parameters per query. */
const READ_BATCH_SIZE = 500;
const USER_DATA_SLICE_NAMES = PERSISTED_SLICE_NAMES.filter((name) => name !== 'forecast');

export type LoadFailure =
  { status: 'readFailed' } | { status: 'newerVersion' } | { status: 'corrupt'; keys: string[] };

export type LoadResult = { status: 'loaded'; slices: StoredSlices } | LoadFailure;

const storedSlicesSchema = z
  .object({
    jobs: jobsStateSchema,
    editor: editorStateSchema,
    describe: describeStateSchema,
    settings: settingsStateSchema,
    priceBook: priceBookStateSchema,
    titleBlock: titleBlockStateSchema,
    sync: syncStateSchema,
    session: sessionStateSchema,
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

async function readJobTexts(storage: KeyValueStorage): Promise<Record<string, string | null>> {
  const keys = (await storage.getAllKeys()).filter(isJobKey);
  const textsByKey: Record<string, string | null> = {};
  for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
    Object.assign(
      textsByKey,
      await createChunkedStorage(storage).getMany(keys.slice(index, index + READ_BATCH_SIZE)),
    );
  }
  return textsByKey;
}

/** The server can refill the cache, so an unreadable, invalid or newer one counts as absent. */
async function readForecastCache(storage: KeyValueStorage): Promise<ForecastState | undefined> {
  const text = await createChunkedStorage(storage)
    .getItem(getStorageKey('forecast'))
    .catch(() => null);
  return text === null ? undefined : forecastStateSchema.safeParse(deserializeSlice(text)).data;
}

async function readSlices(storage: KeyValueStorage): Promise<LoadResult> {
  const rawSlices: Partial<Record<PersistedSliceName, unknown>> = {};
  await Promise.all(
    USER_DATA_SLICE_NAMES.map(async (sliceName) => {
      const text = await createChunkedStorage(storage).getItem(getStorageKey(sliceName));
      if (text !== null) rawSlices[sliceName] = deserializeSlice(text);
    }),
  );

  const { savedJobs, corruptKeys, hasNewerEntry } = parseSavedJobs(await readJobTexts(storage));

  if (
    hasNewerEntry ||
    Object.values(rawSlices).some((slice) => newerSliceSchema.safeParse(slice).success)
  ) {
    return { status: 'newerVersion' };
  }
  const { data, error } = storedSlicesSchema.safeParse(rawSlices);
  if (error || corruptKeys.length > 0) {
    const sliceNames = USER_DATA_SLICE_NAMES.filter((sliceName) =>
      error?.issues.some((issue) => issue.path[0] === sliceName),
    );
    return { status: 'corrupt', keys: [...sliceNames.map(getStorageKey), ...corruptKeys] };
  }

  // A crash while the draft was being saved leaves the job in both places. The queue is newer.
  const draftId = data.jobs?.draft?.id;
  if (draftId && Object.values(savedJobs).some(({ entries }) => draftId in entries))
    delete data.jobs;
  const forecast = await readForecastCache(storage);
  return { status: 'loaded', slices: { ...data, savedJobs, ...(forecast && { forecast }) } };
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

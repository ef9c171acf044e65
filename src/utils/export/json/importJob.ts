import * as z from 'zod';
import type { Job, JobElement } from '../../api/generated/types.gen';
import {
  zFoundationElement,
  zJob,
  zPierElement,
  zSlabElement,
  zStepsElement,
} from '../../api/generated/zod.gen';
import { orientSlab } from '../../job/validation/orientSlab';
import { validateElement } from '../../job/validation/validateElement';
import { MAX_ELEMENT_COUNT, validateJobLimits } from '../../takeoff/validateJobLimits';
import { encodeUtf8 } from '../encodeUtf8';
import { MAX_IMPORT_BYTES, type ImportFailure } from './importFailure';
import { EXPORT_FORMAT, EXPORT_VERSION } from './writeJobJson';

type FailedImport = { status: 'failed' } & ImportFailure;

export type ImportResult = { status: 'imported'; job: Job } | FailedImport;

const envelopeSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  formatVersion: z.number(),
  job: z.unknown().optional(),
});
const newerJobSchema = z.object({ formatVersion: z.number().gt(zJob.shape.formatVersion.value) });
const jobOutlineSchema = z.object({ formatVersion: z.number(), elements: z.array(z.unknown()) });

/** Unlike the plain union in `zJob`, a discriminated union reports the path of a bad value. */
const jobSchema = zJob.extend({
  elements: z.array(
    z.discriminatedUnion('type', [zSlabElement, zFoundationElement, zStepsElement, zPierElement]),
  ),
});

function createFailure(failure: ImportFailure): FailedImport {
  return { status: 'failed', ...failure };
}

function orientElement(element: JobElement): JobElement {
  return element.type === 'slab' ? { ...element, params: orientSlab(element.params) } : element;
}

function findMissingCoordinate({ lat, lon }: Job): ImportFailure | undefined {
  if ((lat === null) === (lon === null)) return undefined;
  return { reason: 'invalidField', path: lat === null ? 'lat' : 'lon' };
}

function findDuplicatePour({ pours }: Job): ImportFailure | undefined {
  const pourNumbers = pours.map(({ pourNumber }) => pourNumber);
  const index = pourNumbers.findIndex((value, pourIndex) => pourNumbers.indexOf(value) < pourIndex);
  return index < 0 ? undefined : { reason: 'invalidField', path: `pours.${index}.pourNumber` };
}

function findInvalidElement({ elements }: Job): ImportFailure | undefined {
  for (const element of elements) {
    const [issue] = validateElement(element);
    if (issue) {
      return { reason: 'invalidElement', elementName: element.name, path: issue.path.join('.') };
    }
  }
  return undefined;
}

function importJobDocument(document: unknown, generateId: () => string): ImportResult {
  if (newerJobSchema.safeParse(document).success) return createFailure({ reason: 'newerVersion' });
  const { data, error } = jobSchema.safeParse(document);
  if (error) {
    return createFailure({
      reason: 'invalidField',
      path: error.issues[0]?.path.join('.') || 'job',
    });
  }
  if (data.elements.length > MAX_ELEMENT_COUNT) {
    return createFailure({ reason: 'tooManyElements', limit: MAX_ELEMENT_COUNT });
  }
  const failure =
    findMissingCoordinate(data) ?? findDuplicatePour(data) ?? findInvalidElement(data);
  if (failure) return createFailure(failure);

  const job = {
    ...data,
    id: generateId(),
    elements: data.elements.map((element) => ({ ...orientElement(element), id: generateId() })),
  };
  const [limitIssue] = validateJobLimits(job);
  return limitIssue
    ? createFailure({ reason: limitIssue.code, limit: limitIssue.limit })
    : { status: 'imported', job };
}

/** Reads a JSON export or a bare job document. The job and its elements get new IDs. */
export function importJob(text: string, generateId: () => string): ImportResult {
  if (encodeUtf8(text).length > MAX_IMPORT_BYTES) return createFailure({ reason: 'tooLarge' });
  // `trim` also removes a byte order mark, which `JSON.parse` rejects.
  const json = text.trim();
  if (json === '') return createFailure({ reason: 'empty' });

  let document: unknown;
  try {
    document = JSON.parse(json);
  } catch {
    return createFailure({ reason: json.startsWith('{') ? 'malformed' : 'notJobFile' });
  }

  const envelope = envelopeSchema.safeParse(document).data;
  if (envelope) {
    return envelope.formatVersion > EXPORT_VERSION
      ? createFailure({ reason: 'newerVersion' })
      : importJobDocument(envelope.job, generateId);
  }
  return jobOutlineSchema.safeParse(document).success
    ? importJobDocument(document, generateId)
    : createFailure({ reason: 'notJobFile' });
}

import { describe, expect, it } from 'vitest';
import { jobSchema } from '../../../src/features/jobs/schemas/job.js';
import job from '../../fixtures/job.json' with { type: 'json' };

/** Returns the dotted path of each value that `jobSchema` rejects after `changes`. */
function listInvalidPaths(changes: object): string[] {
  const { error } = jobSchema.safeParse({ ...job, ...changes });
  return error?.issues.map((issue) => issue.path.join('.')) ?? [];
}

function listInvalidElementPaths(type: string, paramChanges: object): string[] {
  const element = job.elements.find((candidate) => candidate.type === type);
  return listInvalidPaths({
    elements: [{ ...element, params: { ...element?.params, ...paramChanges } }],
  });
}

describe('a job', () => {
  it('parses unchanged with an element of each type', () => {
    expect(jobSchema.parse(job)).toEqual(job);
  });

  it.each(Object.keys(job))('requires %s', (field) => {
    expect(listInvalidPaths({ [field]: undefined })).toEqual([field]);
  });

  it.each([
    ['formatVersion', 2],
    ['name', ''],
    ['wastePct', -1],
    ['wastePct', 30.1],
    ['truckCapacityYd', 0.9],
    ['truckCapacityYd', 14.1],
    ['rebarGrade', 50],
    ['lat', 90.1],
  ])('rejects %s = %j', (field, value) => {
    expect(listInvalidPaths({ [field]: value })).toEqual([field]);
  });

  it('rejects a name of 81 characters', () => {
    expect(listInvalidPaths({ name: 'a'.repeat(81) })).toEqual(['name']);
  });

  it('rejects a lap over 120 in', () => {
    expect(listInvalidPaths({ lapOverridesIn: { '#4': 121 } })).toEqual(['lapOverridesIn.#4']);
  });

  it('rejects 101 elements', () => {
    const elements = Array.from({ length: 101 }, () => job.elements[0]);

    expect(listInvalidPaths({ elements })).toEqual(['elements']);
  });
});

describe('text', () => {
  it('accepts line breaks, accents and emoji', () => {
    expect(listInvalidPaths({ notes: 'Española\n🚧' })).toEqual([]);
  });

  it.each([
    ['U+0000', 'a\0'],
    ['an unpaired high surrogate', 'a\ud83d'],
    ['an unpaired low surrogate', '\udea7a'],
  ])('rejects %s', (_description, notes) => {
    expect(listInvalidPaths({ notes })).toEqual(['notes']);
  });
});

describe('an element', () => {
  it.each([
    ['slab', 'thicknessIn', 2],
    ['slab', 'thicknessIn', 24],
    ['foundation', 'wallHeightIn', 0],
    ['foundation', 'barSize', null],
    ['pier', 'pierCount', 500],
  ])('accepts a %s with %s = %j', (type, field, value) => {
    expect(listInvalidElementPaths(type, { [field]: value })).toEqual([]);
  });

  it.each([
    ['slab', 'thicknessIn', 1.9],
    ['slab', 'thicknessIn', 24.1],
    ['slab', 'barSpacingXIn', 145],
    ['slab', 'outline', []],
    ['foundation', 'footingWidthIn', 0],
    ['foundation', 'horizontalBarCount', 2.5],
    ['foundation', 'wallPourNumber', 21],
    ['steps', 'flights', []],
    ['pier', 'pierCount', 501],
    ['pier', 'barSize', null],
  ])('rejects a %s with %s = %j', (type, field, value) => {
    expect(listInvalidElementPaths(type, { [field]: value })).toEqual([
      `elements.0.params.${field}`,
    ]);
  });
});

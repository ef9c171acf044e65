import type { Job } from '../api/generated/types.gen';

export function createJob(id: string, name: string, overrides: Partial<Job> = {}): Job {
  return {
    formatVersion: 1,
    id,
    name,
    customerName: '',
    address: '',
    notes: '',
    lat: null,
    lon: null,
    placeLabel: '',
    seismicCategory: null,
    strengthNote: '',
    wastePct: 5,
    truckCapacityYd: 10,
    rebarGrade: 60,
    lapOverridesIn: {},
    stickBasis: 'cutList',
    pours: [],
    elements: [],
    ...overrides,
  };
}

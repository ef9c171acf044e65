import type { PourDetails } from '../../../src/utils/api/generated/types.gen';
import { updatePourDetails } from '../../../src/utils/job/updatePourDetails';

const GARAGE_POUR: PourDetails = {
  pourNumber: 2,
  name: 'Garage',
  date: null,
  mixNote: null,
  wastePct: 8,
  isSplitEvenly: false,
};

test('lists a pour on its first edit', () => {
  expect(updatePourDetails([GARAGE_POUR], 1, { isSplitEvenly: true })).toEqual([
    GARAGE_POUR,
    { pourNumber: 1, name: '', date: null, mixNote: null, wastePct: null, isSplitEvenly: true },
  ]);
});

test('keeps the other details of a listed pour', () => {
  expect(updatePourDetails([GARAGE_POUR], 2, { isSplitEvenly: true })).toEqual([
    { ...GARAGE_POUR, isSplitEvenly: true },
  ]);
});

import { createOrderText } from '../../../src/utils/export/createOrderText';
import { getPourDetails } from '../../../src/utils/job/pours';
import { createJobWith, createRectangleSlab } from '../../fixtures/elements';
import { AWKWARD_NAMES, createExportContext } from './formatFixtures';

const context = createExportContext();
const JOB = createJobWith([createRectangleSlab(30, 20)]);

test('an order lists the yards, mix, loads, date and address', () => {
  const job = createJobWith([createRectangleSlab(60, 30)], {
    address: '412 Alder St\nBoise',
    strengthNote: '3,000 psi',
    pours: [{ ...getPourDetails([], 1), name: 'Shop', date: '2027-10-06', mixNote: '4,000 psi' }],
  });
  expect(createOrderText(job, 1, context).split('\n')).toEqual([
    'Concrete order: Alder St.',
    'Shop',
    'Quantity: 23.50 yd³',
    'Mix: 4,000 psi',
    'Loads: 2 × 10.00 yd³ + 3.50 yd³ (3 trucks)',
    'Date: Wed, Oct 6',
    'Address: 412 Alder St Boise',
  ]);
});

test('a missing mix, date or address is to be confirmed', () => {
  expect(createOrderText(JOB, 1, context).split('\n')).toEqual([
    'Concrete order: Alder St.',
    'Quantity: 8.00 yd³',
    'Mix: to be confirmed',
    'Loads: 8.00 yd³ (1 truck)',
    'Date: to be confirmed',
    'Address: to be confirmed',
  ]);
});

test('a pour without a mix uses the mix of the job', () => {
  const job = { ...JOB, strengthNote: '3,000 psi' };
  expect(createOrderText(job, 1, context)).toContain('Mix: 3,000 psi');
});

test('an order covers only its own pour', () => {
  const job = createJobWith([...JOB.elements, { ...createRectangleSlab(9, 9), pourNumber: 2 }]);
  expect(createOrderText(job, 2, context)).toContain('Pour 2\nQuantity: 1.25 yd³');
});

test('a metric order is in cubic meters', () => {
  expect(createOrderText(JOB, 1, createExportContext('metric'))).toContain('Quantity: 6.12 m³');
});

test.each(AWKWARD_NAMES)('the name %j stays on the first line', (name) => {
  const [firstLine] = createOrderText({ ...JOB, name }, 1, context).split('\n');
  expect(firstLine).toBe(`Concrete order: ${name.replace('\n', ' ')}`);
});

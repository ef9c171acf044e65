import type { Job, PriceItem } from '../../../../src/utils/api/generated/types.gen';
import { calculateBudget } from '../../../../src/utils/budget/calculateBudget';
import { createTakeoffCsv } from '../../../../src/utils/export/csv/createTakeoffCsv';
import { calculateTakeoff } from '../../../../src/utils/takeoff/calculateTakeoff';
import type { UnitSystem } from '../../../../src/utils/units/unitSystem';
import { getCaseJob } from '../../../fixtures/caseJobs';
import { createJobWith, createRectangleSlab } from '../../../fixtures/elements';
import { createExportContext } from '../formatFixtures';

const JOB = getCaseJob('Slab 20 x 30, #4 at 12 in');
const CONCRETE_PRICE: PriceItem = {
  id: '00000000-0000-4000-8000-000000000001',
  material: 'concrete_yd',
  label: '',
  unit: 'yd3',
  price: '165.5',
};

interface CsvOptions {
  company?: string;
  priceItems?: PriceItem[];
  unitSystem?: UnitSystem;
}

function createCsv(job: Job, { company = '', priceItems = [], unitSystem }: CsvOptions = {}) {
  const takeoff = calculateTakeoff(job);
  const budget = calculateBudget(takeoff, priceItems, 5);
  return createTakeoffCsv({ job, takeoff, budget, company }, createExportContext(unitSystem));
}

test('the first row names the columns', () => {
  expect(createCsv(JOB).split('\r\n')[0]).toBe(
    '\uFEFFSection,Item,Quantity,Unit,Detail,Unit price ($),Cost ($)',
  );
});

test('a pour has its ordered volume', () => {
  expect(createCsv(JOB)).toContain('Concrete to order,Pour 1,8.00,yd³,7.41 yd³ exact + 5% waste');
});

test('a metric file has metric quantities', () => {
  expect(createCsv(JOB, { unitSystem: 'metric' })).toContain('Concrete to order,Pour 1,6.12,m³,');
});

test('a quantity has no thousands separator', () => {
  const job = createJobWith([createRectangleSlab(100, 100, { hasVaporBarrier: true })]);
  expect(createCsv(job)).toMatch(/Materials,Vapor barrier,1\d{4},sq ft,/);
});

test('a priced material has a numeric unit price and cost', () => {
  expect(createCsv(JOB, { priceItems: [CONCRETE_PRICE] })).toContain(
    'Budget,Concrete,8.00,yd³,,165.50,1324.00\r\n',
  );
});

test('a material without a price is not priced, instead of zero', () => {
  expect(createCsv(JOB, { priceItems: [CONCRETE_PRICE] })).toMatch(
    /Budget,Stakes,\d+,pieces,,,Not priced\r\n/,
  );
});

test('a file without prices has no budget', () => {
  expect(createCsv(JOB)).not.toContain('Budget');
});

test.each([
  ['The "big" one', '"The ""big"" one"'],
  ['Smith, John', '"Smith, John"'],
  ['Line one\nLine two', '"Line one\nLine two"'],
  ['=1+1', "'=1+1"],
  ['+1', "'+1"],
  ['-1', "'-1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['\t=1+1', '"\'\t=1+1"'],
  ['%%c', '%%c'],
  ['../', '../'],
  ['Peña', 'Peña'],
  ['Patio 🚧', 'Patio 🚧'],
])('the job and company name %j is written as %j', (name, expected) => {
  expect(createCsv({ ...JOB, name }, { company: name })).toContain(
    `\r\nJob,Name,,,${expected},,\r\nJob,Company,,,${expected},,\r\n`,
  );
});

import {
  createPriceForm,
  readPriceForm,
  type PriceTarget,
} from '../../../src/utils/budget/priceForm';
import { createPriceItem } from '../../fixtures/priceItems';

const target: PriceTarget = {
  material: 'concrete_yd',
  item: createPriceItem('concrete_yd', '165', 'yd3'),
};
const metricForm = createPriceForm(target, 'metric');

test('a price per yard shows per cubic meter in metric', () => {
  expect(metricForm).toEqual({ label: '', priceText: '215.81', unit: 'm3' });
});

test('an unedited converted price keeps its stored value and unit', () => {
  expect(readPriceForm(metricForm, target, 'metric').values).toEqual({ price: '165', unit: 'yd3' });
});

test('a price typed in metric is stored as typed', () => {
  const { values } = readPriceForm({ ...metricForm, priceText: '220' }, target, 'metric');
  expect(values).toEqual({ price: '220', unit: 'm3' });
});

test('a new other item is left out of budgets', () => {
  expect(createPriceForm({ material: 'other', item: null }, 'imperial').unit).toBe('reference');
});

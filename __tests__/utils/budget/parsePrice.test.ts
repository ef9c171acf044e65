import { parsePrice } from '../../../src/utils/budget/parsePrice';

test.each([
  ['$1,250.50', '1250.5'],
  ['165', '165'],
  [' $ 165. ', '165'],
  ['1,250', '1250'],
  ['100', '100'],
  ['.35', '0.35'],
  ['0.1250', '0.125'],
  ['1.125', '1.125'],
  ['12,50', '12.5'],
  ['0,125', '0.125'],
  ['0', '0'],
  ['007', '7'],
  ['999,999.9999', '999999.9999'],
])('reads %j as %s', (text, expectedPrice) => {
  expect(parsePrice(text)).toEqual({ price: expectedPrice });
});

test.each([
  ['', 'empty'],
  ['$', 'empty'],
  ['.', 'notANumber'],
  ['-5', 'notANumber'],
  ['1e3', 'notANumber'],
  ['165/yd', 'notANumber'],
  ['1 250', 'notANumber'],
  ['1.250,50', 'ambiguous'],
  ['1.250', 'ambiguous'],
  ['1,2500', 'ambiguous'],
  ['1,5', 'ambiguous'],
  ['1.2.3', 'ambiguous'],
  ['0.12345', 'tooPrecise'],
  ['1,000,000', 'tooLarge'],
])('rejects %j as %s', (text, expectedError) => {
  expect(parsePrice(text)).toEqual({ error: expectedError });
});

import { KAPENTA, SHOPPING_ORDER } from './job.fixtures';
import { calculateTotals } from './totals';

test.each([
  ['substituted', 17_000],
  ['substitute_proposed', 0],
  ['substitute_declined', 0],
] as const)('an item with status %s adds %d ngwee to the total', (status, expectedNgwee) => {
  const items = [{ ...KAPENTA, status, priceNgwee: 17_000 }];

  expect(calculateTotals({ ...SHOPPING_ORDER, items }).spentNgwee).toBe(expectedNgwee);
});

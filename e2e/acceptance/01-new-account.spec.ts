import { expect, generatePhone, test } from '../support';
import { enterCode, submitPhoneForCode } from '../support/signInSteps';

test('a new number with a valid code leads to the role picker', async ({ openApp, server }) => {
  const page = await openApp();

  await enterCode(page, await submitPhoneForCode(page, server, generatePhone()));

  await expect(page.getByRole('heading', { name: 'How will you use Tumako?' })).toBeVisible();
  await expect(page.getByRole('radio')).toContainText([
    'Customer',
    'Vendor',
    'Promoter',
    'Shopper',
  ]);
});

import { screen } from '@testing-library/react-native';
import { pressButton } from '@testing';

import { DELIVERING_ORDER, renderJobScreen } from '@/view/elements/job/job.fixtures';

import { buildEntry } from '../wallet/wallet.fixtures';
import { JobCompleteScreen } from './JobCompleteScreen';

const DELIVERED_ORDER = {
  ...DELIVERING_ORDER,
  status: 'delivered' as const,
  closedAt: '2026-03-04T09:00:00Z',
  walletEntries: [
    buildEntry({
      id: 'txn-1',
      reason: 'receipt_reimbursement',
      status: 'available',
      amountNgwee: 21_000,
    }),
    buildEntry({
      id: 'txn-2',
      reason: 'shopping_earning',
      status: 'pending',
      amountNgwee: 3600,
      availableAt: '2026-03-05T09:00:00Z',
    }),
  ],
};

test('the earning is told apart from the reimbursement', async () => {
  await renderJobScreen(JobCompleteScreen, DELIVERED_ORDER);

  expect(await screen.findByText('K36')).toBeOnTheScreen();
  expect(screen.getByText('+K210')).toBeOnTheScreen();
  expect(screen.getByText('K246')).toBeOnTheScreen();
});

test('each entry says when it is available', async () => {
  await renderJobScreen(JobCompleteScreen, DELIVERED_ORDER);

  expect(await screen.findByText('Available now')).toBeOnTheScreen();
  expect(screen.getByText(/11:00/)).toBeOnTheScreen();
});

test('a vendor returns to the previous screen', async () => {
  const { navigationActions } = await renderJobScreen(JobCompleteScreen, {
    ...DELIVERED_ORDER,
    parties: ['vendor'],
  });

  await pressButton('Done');

  expect(navigationActions).toMatchObject([{ type: 'GO_BACK' }]);
});

import { screen } from '@testing-library/react-native';

import { buildOrder } from '@/shared/api/orders.fixtures';
import { SHOPPER } from '@/shared/api/presence.fixtures';
import { fakeApi, renderScreen } from '@testing';

import { JobListScreen } from './JobListScreen';

test('marks an abandoned job until support has closed it', async () => {
  const abandonedAt = '2026-03-04T09:00:00Z';
  const items = [
    buildOrder({ id: 'order-1', status: 'delivering', abandonedAt }),
    buildOrder({ id: 'order-2', status: 'failed', abandonedAt, closedAt: abandonedAt }),
  ];
  fakeApi.stub('GET /orders', { items, nextCursor: null });

  await renderScreen(JobListScreen, { user: SHOPPER });

  await screen.findByText('Not completed');
  expect(screen.getAllByText('With support')).toHaveLength(1);
});

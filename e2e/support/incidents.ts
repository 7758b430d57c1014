import { expect } from '@playwright/test';

import type { Order } from '@/shared/api/generated';

import type { Account } from './accounts';
import { buildWrongCode } from './orders';
import type { TestServer } from './TestServer';

const MAX_CODE_ATTEMPTS = 5;
const TRANSFER_OVERDUE_SECONDS = 31 * 60;

/** `order` is the customer's view of it, which includes the delivery code. */
export async function lockDeliveryCode(agent: Account, order: Order): Promise<void> {
  const body = { code: buildWrongCode(order.deliveryCode) };
  for (let attemptCount = 1; attemptCount <= MAX_CODE_ATTEMPTS; attemptCount++) {
    await expect(agent.api.call('deliverOrder', { orderId: order.id, body })).rejects.toThrow(
      attemptCount < MAX_CODE_ATTEMPTS ? 'wrong_delivery_code' : 'delivery_code_locked',
    );
  }
}

/** Leaves a K100 withdrawal unanswered until it is overdue. It moves the server's clock. */
export async function arrangeOverdueWithdrawal(server: TestServer, earner: Account): Promise<void> {
  await server.setProviderMode('unresponsive');
  await earner.api.call('requestWithdrawal', {
    body: { provider: 'airtel', phone: earner.user.phone, amountNgwee: 10_000 },
  });
  await server.advanceClock(TRANSFER_OVERDUE_SECONDS);
}

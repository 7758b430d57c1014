import type { CapRaise, Order, Payment } from '@/shared/api';

/** A draft order or a cap raise, as the Payment screen shows it. */
export interface Payable {
  order: Order;
  capRaise: CapRaise | undefined;
  /** `closed` can no longer be paid. */
  stage: 'unpaid' | 'pending' | 'paid' | 'closed';
  totalNgwee: number;
  dueNgwee: number;
  /** The latest attempt, if it failed. */
  failedPayment: Payment | undefined;
}

function getStage(order: Order, isOpen: boolean, isPaid: boolean): Payable['stage'] {
  if (isOpen) {
    return order.payment?.status === 'pending' ? 'pending' : 'unpaid';
  }
  return isPaid ? 'paid' : 'closed';
}

/** Returns undefined if `order` was cached before the cap raise `capRaiseId` existed. */
export function findPayable(order: Order, capRaiseId?: string): Payable | undefined {
  const { payment } = order;
  const hasFailed = payment?.status === 'failed' && payment.capRaiseId === (capRaiseId ?? null);
  const failedPayment = hasFailed ? payment : undefined;

  if (capRaiseId === undefined) {
    const stage = getStage(order, order.allowedActions.includes('pay'), order.paidAt !== null);
    const { totalNgwee, dueNgwee } = order;
    return { order, capRaise: undefined, stage, totalNgwee, dueNgwee, failedPayment };
  }
  const capRaise = order.capRaises.find(({ id }) => id === capRaiseId);
  return (
    capRaise && {
      order,
      capRaise,
      stage: getStage(order, capRaise.status === 'open', capRaise.status === 'paid'),
      totalNgwee: capRaise.increaseNgwee,
      dueNgwee: capRaise.dueNgwee,
      failedPayment,
    }
  );
}

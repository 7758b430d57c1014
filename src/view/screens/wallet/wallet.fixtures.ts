import type { Order, Payment, Wallet, WalletTxn } from '@/shared/api';
import { buildOrder } from '@/shared/api/orders.fixtures';

const CREATED_AT = '2026-03-04T08:52:00Z';

export function buildWallet(
  availableNgwee: number,
  limits: Partial<Wallet['withdrawalLimits']> = {},
): Wallet {
  return {
    availableNgwee,
    pendingNgwee: 0,
    nextCredit: null,
    withdrawalLimits: {
      minNgwee: 2000,
      dailyMaxNgwee: 500_000,
      remainingTodayNgwee: 500_000,
      isBlocked: false,
      ...limits,
    },
  };
}

export function buildEntry(overrides: Partial<WalletTxn> = {}): WalletTxn {
  return {
    id: 'entry-1',
    kind: 'credit',
    reason: 'shopping_earning',
    status: 'pending',
    amountNgwee: 3600,
    deductedNgwee: 0,
    orderId: 'order-1',
    orderReference: '4F7K2',
    availableAt: '2026-03-05T08:52:00Z',
    isHeld: false,
    withdrawal: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildWithdrawalEntry(
  status: WalletTxn['status'],
  overrides: Partial<WalletTxn['withdrawal']> = {},
): WalletTxn {
  return buildEntry({
    id: 'entry-2',
    kind: 'withdrawal',
    reason: 'withdrawal',
    status,
    amountNgwee: 20_000,
    orderId: null,
    orderReference: null,
    availableAt: null,
    withdrawal: {
      id: 'withdrawal-1',
      provider: 'airtel',
      msisdn: '+260971000001',
      externalRef: status === 'paid' ? 'MP240108' : null,
      failureReason: status === 'failed' ? 'number_not_registered' : null,
      completedAt: status === 'pending' ? null : CREATED_AT,
      ...overrides,
    },
  });
}

export function buildDraft(overrides: Partial<Order> = {}): Order {
  return buildOrder({
    status: 'draft',
    allowedActions: ['pay'],
    dueNgwee: 44_500,
    paidAt: null,
    ...overrides,
  });
}

export function buildPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    id: 'payment-1',
    capRaiseId: null,
    provider: 'mtn',
    msisdn: '+260966123456',
    amountNgwee: 44_500,
    status: 'pending',
    failureReason: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

import type { DeletionState, Dispute } from '@/shared/api';

export function buildDispute(overrides: Partial<Dispute> = {}): Dispute {
  return {
    id: 'dispute-1',
    reason: 'missing_items',
    reporterRole: 'customer',
    isOwn: true,
    description: 'No kapenta',
    photoUrl: null,
    status: 'open',
    refundNgwee: 0,
    deductionNgwee: 0,
    resolutionNote: null,
    createdAt: '2026-03-04T08:00:00Z',
    resolvedAt: null,
    ...overrides,
  };
}

/** Builds a cancellable request that only `blockers` block. */
export function buildDeletionState(
  blockers: Partial<DeletionState['blockers']>,
  overrides: Partial<DeletionState> = {},
): DeletionState {
  return {
    requestedAt: '2026-03-04T08:00:00Z',
    isCancellable: true,
    isClosingPayoutDue: false,
    hasFailedClosingPayout: false,
    blockers: {
      isEmpty: Object.keys(blockers).length === 0,
      activeOrders: [],
      disputedOrders: [],
      hasIndirectOrder: false,
      availableNgwee: 0,
      isBalanceBelowMinimum: true,
      pendingNgwee: 0,
      hasUnresolvedTransfer: false,
      isWalletBlocked: false,
      ...blockers,
    },
    ...overrides,
  };
}

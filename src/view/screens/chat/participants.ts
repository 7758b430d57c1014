import type { Order, PublicUser } from '@/shared/api';
import { isInTransit } from '@/shared/api/orders';

const PARTY_ROLES = ['customer', 'vendor', 'shopper', 'courier'] as const;

export type PartyRole = (typeof PARTY_ROLES)[number];
export type LockReason = 'readOnly' | 'noRecipient' | 'neverTaken' | 'ownOrder';
type QuickReplySet =
  PartyRole | 'customerOpening' | 'customerInTransit' | 'deliveryAgent' | 'closed';

export interface Participant extends PublicUser {
  role: PartyRole;
}

export function getOwnRole(order: Order): PartyRole {
  return PARTY_ROLES.find(role => order.parties.includes(role)) ?? 'customer';
}

/** Returns the other parties of the order. A vendor is not one until the order is paid. */
export function listRecipients(order: Order): Participant[] {
  return PARTY_ROLES.flatMap(role => {
    const user = role === 'vendor' && order.paidAt === null ? null : order[role];
    return user && !order.parties.includes(role) ? [{ ...user, role }] : [];
  });
}

/** Returns why the user cannot write, or null if they can. */
export function getLockReason(order: Order | undefined, isReadOnly: boolean): LockReason | null {
  if (isReadOnly) {
    return 'readOnly';
  }
  if (order === undefined || listRecipients(order).length > 0) {
    return null;
  }
  if (order.parties.includes('vendor')) {
    return 'ownOrder';
  }
  return order.closedAt === null ? 'noRecipient' : 'neverTaken';
}

export function getQuickReplySet(order: Order, isThreadEmpty: boolean): QuickReplySet {
  const role = getOwnRole(order);
  if (order.parties.includes('delivery_agent')) {
    return 'deliveryAgent';
  }
  if (isInTransit(order)) {
    return role === 'customer' ? 'customerInTransit' : 'closed';
  }
  if (order.closedAt !== null) {
    return 'closed';
  }
  return role === 'customer' && isThreadEmpty ? 'customerOpening' : role;
}

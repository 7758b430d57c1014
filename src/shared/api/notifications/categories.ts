import type { Notification } from '@/shared/api';

export type NotificationType = Notification['type'];

/** A category is one switch in the settings, and one Android channel. */
export const CATEGORIES = [
  'messages',
  'newOrders',
  'approvals',
  'orderUpdates',
  'payments',
  'earnings',
  'reviews',
  'account',
] as const;

export type Category = (typeof CATEGORIES)[number];

/** The categories whose events an order's chat shows, as a message or a card. */
export const CHAT_CATEGORIES: Category[] = ['messages', 'approvals'];

const CATEGORY_BY_TYPE: Record<NotificationType, Category> = {
  message_received: 'messages',
  order_received: 'newOrders',

  substitute_proposed: 'approvals',
  substitute_approved: 'approvals',
  substitute_declined: 'approvals',
  cap_raise_requested: 'approvals',
  cap_raise_paid: 'approvals',
  cap_raise_declined: 'approvals',

  order_accepted: 'orderUpdates',
  order_rejected: 'orderUpdates',
  order_preparing: 'orderUpdates',
  order_ready: 'orderUpdates',
  order_on_the_way: 'orderUpdates',
  order_delivered: 'orderUpdates',
  order_cancelled: 'orderUpdates',
  order_expired: 'orderUpdates',
  order_failed: 'orderUpdates',
  order_reposted: 'orderUpdates',
  job_removed: 'orderUpdates',
  job_abandoned: 'orderUpdates',
  shopping_started: 'orderUpdates',
  receipt_added: 'orderUpdates',
  courier_assigned: 'orderUpdates',
  courier_released: 'orderUpdates',
  delivery_code_locked: 'orderUpdates',
  delivery_code_reissued: 'orderUpdates',

  payment_succeeded: 'payments',
  payment_failed: 'payments',
  late_payment_refunded: 'payments',

  earning_credited: 'earnings',
  commission_credited: 'earnings',
  credit_available: 'earnings',
  withdrawal_paid: 'earnings',
  withdrawal_failed: 'earnings',

  review_received: 'reviews',

  presence_expired: 'account',
  application_approved: 'account',
  application_rejected: 'account',
  product_blocked: 'account',
  dispute_opened: 'account',
  dispute_resolved: 'account',
};

/** Returns false for a type that a newer server sends and this version of the app lacks. */
export function isKnownType(type: string): boolean {
  return type in CATEGORY_BY_TYPE;
}

export function getCategory(type: NotificationType): Category {
  return isKnownType(type) ? CATEGORY_BY_TYPE[type] : 'account';
}

export function listCategoryTypes(category: Category): NotificationType[] {
  const types = Object.keys(CATEGORY_BY_TYPE) as NotificationType[];
  return types.filter(type => CATEGORY_BY_TYPE[type] === category);
}

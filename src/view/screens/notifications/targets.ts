import type { ScreenTarget } from '@/navigation';
import { ORDER_ROUTE_BY_ROLE } from '@/navigation/orderRoutes';
import type { Notification } from '@/shared/api';

/** Returns the screen of a type that does not simply open its order. */
function findTypeTarget(
  { type, role, payload: { orderId, productId, transactionId } }: Notification,
  userId: string,
): ScreenTarget | null {
  switch (type) {
    case 'message_received':
      return orderId ? { name: 'Chat', params: { orderId } } : null;
    case 'job_removed':
      return { name: 'JobList' };
    case 'late_payment_refunded':
    case 'earning_credited':
    case 'commission_credited':
    case 'credit_available':
    case 'withdrawal_paid':
    case 'withdrawal_failed':
      return transactionId
        ? { name: 'TransactionDetail', params: { transactionId } }
        : { name: 'Wallet' };
    case 'presence_expired':
    case 'application_approved':
      return role
        ? { name: role === 'courier' ? 'CourierHome' : 'ShopperHome' }
        : { name: 'Profile' };
    case 'application_rejected':
      return role
        ? { name: role === 'courier' ? 'CourierApplication' : 'ShopperApplication' }
        : { name: 'IdentityVerification' };
    case 'review_received':
      return { name: 'ReviewList', params: { userId, role: role ?? undefined } };
    case 'product_blocked':
      return { name: 'ProductEditor', params: { productId } };
    default:
      return null;
  }
}

function getOrderTarget({ role, payload: { orderId } }: Notification): ScreenTarget {
  return orderId
    ? { name: ORDER_ROUTE_BY_ROLE[role ?? 'customer'], params: { orderId } }
    : { name: 'NotificationList' };
}

/** Returns the screen that `notification` opens for its recipient `userId`, and in which role. */
export function getNotificationTarget(notification: Notification, userId: string): ScreenTarget {
  const target = findTypeTarget(notification, userId) ?? getOrderTarget(notification);
  return { ...target, role: notification.role ?? undefined };
}

import type { Order, PublicUser } from '@/shared/api';
import { isInTransit } from '@/shared/api/orders';
import { i18n } from '@/shared/i18n';
import type { en } from '@/shared/i18n/en';
import { formatDayAndTime, formatKwacha, formatTime } from '@/shared/utils';
import { getFirstName } from '@/view/elements';
import { calculateTotals } from '@/view/elements/job';

type Phase = keyof typeof en.orders.tracking.phases;

/** Returns whoever is shopping for the order or carrying it. */
export function getAgent(order: Order): PublicUser | null {
  return isInTransit(order) ? (order.courier ?? order.shopper ?? order.vendor) : order.shopper;
}

function getPhase(order: Order): Phase {
  const { status } = order;
  switch (status) {
    case 'draft':
      return order.payment && order.payment.status !== 'success'
        ? `payment_${order.payment.status}`
        : status;
    case 'posted':
      return order.events.at(-1)?.action === 'release_job' ? 'reposted' : status;
    case 'accepted':
      return order.type === 'request' ? 'request_accepted' : 'order_accepted';
    case 'shopping':
      return calculateTotals(order).spentNgwee > 0 ? 'shopping_priced' : status;
    case 'receipt_uploaded':
    case 'ready':
      if (order.courier) {
        return 'courier_assigned';
      }
      return order.offeredAt ? 'finding_courier' : status;
    case 'picked_up':
      return 'delivering';
    case 'rejected':
    case 'cancelled':
    case 'expired':
    case 'failed':
      return order.isSettledAsDelivered
        ? 'settled_by_admin'
        : (order.closeReason ?? 'closed_by_admin');
    default:
      return status;
  }
}

/** Describes the order's state to its customer. */
export function describeStatus(order: Order, now: Date): { title: string; message: string } {
  const phase = getPhase(order);
  const agent = getAgent(order);
  const { spentNgwee, capNgwee } = calculateTotals(order);
  const values = {
    name: agent && getFirstName(agent),
    courier: order.courier && getFirstName(order.courier),
    shopper: order.shopper && getFirstName(order.shopper),
    store: order.store?.name,
    deadline: order.deadlineAt && formatTime(order.deadlineAt),
    closedAt: order.closedAt && formatDayAndTime(order.closedAt, now),
    subtotal: formatKwacha(order.subtotalNgwee),
    spent: formatKwacha(spentNgwee),
    cap: formatKwacha(capNgwee),
  };
  return {
    title: i18n.t(`orders:tracking.phases.${phase}.title`, values),
    message: i18n.t(`orders:tracking.phases.${phase}.message`, values),
  };
}

import Bike from 'lucide-react-native/icons/bike';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import UserCheck from 'lucide-react-native/icons/user-check';

import type { TimelineStep } from '@/design-system';
import type { Order } from '@/shared/api';
import { isInTransit, type OrderStatus } from '@/shared/api/orders';
import { i18n } from '@/shared/i18n';
import { formatTime } from '@/shared/utils';

import { getOrderStatusLabel } from './orderWording';

const STAGE_ICONS = {
  posted: Search,
  placed: Clock,
  accepted: UserCheck,
  shopping: ShoppingBasket,
  preparing: Package,
  receipt_uploaded: ReceiptText,
  ready: PackageCheck,
  delivering: Bike,
  delivered: House,
};

const STAGES: Record<Order['type'], (keyof typeof STAGE_ICONS)[]> = {
  request: ['posted', 'accepted', 'shopping', 'receipt_uploaded', 'delivering', 'delivered'],
  catalogue: ['placed', 'accepted', 'preparing', 'ready', 'delivering', 'delivered'],
};

function getStage(status: OrderStatus): OrderStatus {
  return isInTransit({ status }) ? 'delivering' : status;
}

/** Returns every stage of `order`, or for an undelivered closed one, those that it reached. */
export function buildTimelineSteps({ type, status, events, closedAt }: Order): TimelineStep[] {
  const stages = STAGES[type];
  // An event that only records a note repeats the status of the event before it.
  const newestChanges = events
    .filter((event, index) => event.status !== events[index - 1]?.status)
    .map(event => ({
      stageIndex: stages.findIndex(stage => stage === getStage(event.status)),
      time: formatTime(event.createdAt),
    }))
    .filter(change => change.stageIndex !== -1)
    .reverse();
  const currentIndex = newestChanges[0]?.stageIndex ?? -1;

  const steps = stages.map((stage, index): TimelineStep => {
    const title = i18n.t(`orders:tracking.timeline.${stage}`);
    if (index > currentIndex) {
      return { title, state: 'upcoming' };
    }
    return {
      title,
      state: index === currentIndex && closedAt === null ? 'current' : 'complete',
      time: newestChanges.find(change => change.stageIndex === index)?.time,
      icon: STAGE_ICONS[stage],
    };
  });

  if (closedAt === null || status === 'delivered') {
    return steps;
  }
  return [
    ...steps.slice(0, currentIndex + 1),
    { title: getOrderStatusLabel(status), state: 'failed', time: formatTime(closedAt) },
  ];
}

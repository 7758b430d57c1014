import Bike from 'lucide-react-native/icons/bike';
import CircleX from 'lucide-react-native/icons/circle-x';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PackageCheck from 'lucide-react-native/icons/package-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import Wallet from 'lucide-react-native/icons/wallet';

import type { IconComponent, Tone } from '@/design-system';
import {
  getCategory,
  type Category,
  type NotificationType,
} from '@/shared/api/notifications/categories';

interface Artwork {
  icon: IconComponent;
  tone: Tone;
}

export const CATEGORY_ARTWORK: Record<Category, Artwork> = {
  messages: { icon: MessageCircle, tone: 'info' },
  newOrders: { icon: Store, tone: 'purple' },
  approvals: { icon: Repeat, tone: 'warning' },
  orderUpdates: { icon: ShoppingBasket, tone: 'accent' },
  payments: { icon: Smartphone, tone: 'teal' },
  earnings: { icon: Wallet, tone: 'success' },
  reviews: { icon: Star, tone: 'warning' },
  account: { icon: ShieldCheck, tone: 'accent' },
};

const FAILURE: Artwork = { icon: CircleX, tone: 'danger' };

const TYPE_ARTWORK: Partial<Record<NotificationType, Artwork>> = {
  receipt_added: { icon: ReceiptText, tone: 'purple' },
  order_on_the_way: { icon: Bike, tone: 'accent' },
  order_delivered: { icon: PackageCheck, tone: 'success' },
  courier_assigned: { icon: Bike, tone: 'accent' },
  courier_released: { icon: Bike, tone: 'warning' },
  delivery_code_locked: { icon: KeyRound, tone: 'danger' },
  delivery_code_reissued: { icon: KeyRound, tone: 'accent' },
  presence_expired: { icon: MapPinOff, tone: 'warning' },
  dispute_opened: { icon: LifeBuoy, tone: 'warning' },
  dispute_resolved: { icon: LifeBuoy, tone: 'success' },
  payment_failed: FAILURE,
  order_rejected: FAILURE,
  order_cancelled: FAILURE,
  order_expired: FAILURE,
  order_failed: FAILURE,
  job_removed: FAILURE,
  withdrawal_failed: FAILURE,
  application_rejected: FAILURE,
  product_blocked: FAILURE,
};

export function getNotificationArtwork(type: NotificationType): Artwork {
  return TYPE_ARTWORK[type] ?? CATEGORY_ARTWORK[getCategory(type)];
}

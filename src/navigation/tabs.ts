import Bike from 'lucide-react-native/icons/bike';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Package from 'lucide-react-native/icons/package';
import Radar from 'lucide-react-native/icons/radar';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';

import type { IconComponent } from '@/design-system';
import type { Role } from '@/shared/redux/sessionSlice';

import type { TabRouteName } from './types';

/** Each role's tabs, in order. The first is the role's home. */
export const TAB_NAMES_BY_ROLE: Record<Role, TabRouteName[]> = {
  customer: ['CustomerHome', 'OrderList', 'Cart', 'Wallet', 'Profile'],
  shopper: ['ShopperHome', 'JobList', 'Wallet', 'Profile'],
  courier: ['CourierHome', 'JobList', 'Wallet', 'Profile'],
  vendor: ['VendorDashboard', 'VendorOrders', 'VendorProducts', 'Wallet', 'Profile'],
  promoter: ['PromoterCatalogue', 'PromoterStats', 'Wallet', 'Profile'],
};

export const WORK_HOME_ROUTES = { shopper: 'ShopperHome', courier: 'CourierHome' } as const;

export const TAB_ICONS: Record<TabRouteName, IconComponent> = {
  CustomerHome: House,
  OrderList: ReceiptText,
  Cart: ShoppingCart,
  ShopperHome: Radar,
  CourierHome: Bike,
  JobList: ClipboardList,
  VendorDashboard: ChartColumn,
  VendorOrders: ReceiptText,
  VendorProducts: Package,
  PromoterCatalogue: Megaphone,
  PromoterStats: ChartColumn,
  Wallet,
  Profile: UserRound,
};

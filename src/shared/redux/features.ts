// Each module registers a feature's cache tags, socket handlers, listeners and outbox actions.
// They load with the store, so that they apply before any of the feature's screens is opened.
import '@/shared/api/accounts';
import '@/shared/api/addresses';
import '@/shared/api/catalogue';
import '@/shared/api/chat/listeners';
import '@/shared/api/disputes';
import '@/shared/api/job';
import '@/shared/api/notifications/listeners';
import '@/shared/api/offerAlerts';
import '@/shared/api/offers';
import '@/shared/api/orders';
import '@/shared/api/presence';
import '@/shared/api/profile';
import '@/shared/api/referrals';
import '@/shared/api/reviews';
import '@/shared/api/roles';
import '@/shared/api/vendorOrders';
import '@/shared/api/vendorProducts';
import '@/shared/api/vendorStore';
import '@/shared/api/verification';
import '@/shared/api/wallet';
import '@/shared/location/trackingListeners';

import type { TagDescription } from '@reduxjs/toolkit/query/react';

/** Every cache tag type, in alphabetical order. */
export const tagTypes = [
  'Address',
  'Chat',
  'Deletion',
  'Dispute',
  'Inventory',
  'Notification',
  'Offer',
  'Order',
  'OrderList',
  'Presence',
  'Product',
  'Referral',
  'Review',
  'Store',
  'Verification',
  'Wallet',
] as const;

export type CacheTag = TagDescription<(typeof tagTypes)[number]>;

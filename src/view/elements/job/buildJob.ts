import type { Order, OrderItem, Receipt } from '@/shared/api';
import {
  addReceiptAction,
  markItemAction,
  proposeSubstituteAction,
  removeReceiptAction,
  requestCapRaiseAction,
} from '@/shared/api/job';
import { answerSubstituteAction } from '@/shared/api/orders';
import type { OutboxAction, OutboxEntry } from '@/shared/outbox';

export interface JobItem extends OrderItem {
  /** The displayed status has not reached the server. */
  isQueued?: boolean;
}

export interface JobReceipt extends Receipt {
  /** Set until the receipt has reached the server. */
  entry?: OutboxEntry;
}

/** An order with its queued checklist marks and receipts applied. */
export interface Job extends Order {
  items: JobItem[];
  receipts: JobReceipt[];
  /** The order's outbox entries that are still on their way, oldest first. */
  queuedEntries: OutboxEntry[];
  refusedEntries: OutboxEntry[];
}

export interface JobProps {
  job: Job;
}

const NO_SUBSTITUTE = {
  substituteName: null,
  substitutePhotoUrl: null,
  substituteProposedAt: null,
  substituteDeadlineAt: null,
};

function applyEntryToItem(item: JobItem, entry: OutboxEntry): JobItem {
  if (markItemAction.isOwnEntry(entry) && entry.payload.itemId === item.id) {
    const { status, priceNgwee = null } = entry.payload.mark;
    return { ...item, ...NO_SUBSTITUTE, status, priceNgwee, isQueued: true };
  }
  if (proposeSubstituteAction.isOwnEntry(entry) && entry.payload.itemId === item.id) {
    const { name, priceNgwee, keepPhoto } = entry.payload.proposal;
    const newPhotoUrl = entry.photos[0]?.image.uri ?? null;
    return {
      ...item,
      ...NO_SUBSTITUTE,
      status: 'substitute_proposed',
      priceNgwee,
      substituteName: name,
      substitutePhotoUrl: keepPhoto ? item.substitutePhotoUrl : newPhotoUrl,
      isQueued: true,
    };
  }
  if (answerSubstituteAction.isOwnEntry(entry) && entry.payload.itemId === item.id) {
    const status = entry.payload.isApproved ? 'substituted' : 'substitute_declined';
    return { ...item, status, isQueued: true };
  }
  return item;
}

function applyEntryToReceipts(receipts: JobReceipt[], entry: OutboxEntry): JobReceipt[] {
  if (removeReceiptAction.isOwnEntry(entry)) {
    return receipts.filter(({ id }) => id !== entry.payload.receiptId);
  }
  if (!addReceiptAction.isOwnEntry(entry)) {
    return receipts;
  }
  const { id, createdAt, payload, photos } = entry;
  const { image, media } = photos[0]!;
  // After a lost response, the order holds the receipt while its entry is still queued.
  if (media && receipts.some(({ imageUrl }) => imageUrl?.endsWith(media.id))) {
    return receipts;
  }
  const { amountNgwee, isDeclared } = payload;
  return [...receipts, { id, createdAt, amountNgwee, isDeclared, imageUrl: image.uri, entry }];
}

/** `entries` are the outbox entries of `order`, oldest first. */
export function buildJob(order: Order, entries: OutboxEntry[]): Job {
  const queuedEntries = entries.filter(({ status }) => status !== 'refused');
  return {
    ...order,
    items: order.items.map(item => queuedEntries.reduce(applyEntryToItem, item)),
    receipts: queuedEntries.reduce(applyEntryToReceipts, order.receipts),
    queuedEntries,
    refusedEntries: entries.filter(({ status }) => status === 'refused'),
  };
}

export function findQueuedEntry<Payload>(
  job: Job,
  action: OutboxAction<Payload>,
): OutboxEntry<Payload> | undefined {
  return job.queuedEntries.find(action.isOwnEntry);
}

export function canRequestCapRaise(job: Job): boolean {
  return (
    job.allowedActions.includes('request_cap_raise') && !findQueuedEntry(job, requestCapRaiseAction)
  );
}

export function isAwaitingCourier(job: Job): boolean {
  return job.allowedActions.includes('withdraw_courier_offer');
}

export function hasRefusedReceipt(job: Job): boolean {
  return job.refusedEntries.some(addReceiptAction.isOwnEntry);
}

/** Only receipts that the server holds at dispatch are reimbursed, so dispatch waits for this. */
export function isSynchronized(job: Job): boolean {
  return job.queuedEntries.length === 0 && !hasRefusedReceipt(job);
}

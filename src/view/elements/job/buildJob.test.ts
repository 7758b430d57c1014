import { addReceiptAction, markItemAction, proposeSubstituteAction } from '@/shared/api/job';
import type { OutboxAction, OutboxEntry } from '@/shared/outbox';

import { buildJob, isSynchronized } from './buildJob';
import { MARKED_ORDER, PACKED_ORDER, SHOPPING_ORDER, TOMATOES } from './job.fixtures';
import { calculateTotals } from './totals';

const ITEM_TARGET = { orderId: 'order-1', itemId: TOMATOES.id, itemName: TOMATOES.name };
const PHOTO = { image: { uri: 'file:///photo.jpg' }, purpose: 'receipt' } as const;

function buildEntry<Payload>(
  action: OutboxAction<Payload>,
  payload: NoInfer<Payload>,
  overrides: Partial<OutboxEntry> = {},
): OutboxEntry {
  return {
    id: 'entry-1',
    type: action.type,
    queueKey: 'order-1',
    payload,
    photos: [],
    createdAt: '2026-03-04T08:30:00Z',
    status: 'waiting',
    failureCount: 0,
    error: null,
    uploadProgress: 0,
    ...overrides,
  };
}

const FOUND_ENTRY = buildEntry(markItemAction, {
  ...ITEM_TARGET,
  mark: { status: 'found', priceNgwee: 4000 },
});
const RECEIPT_ENTRY = buildEntry(
  addReceiptAction,
  { orderId: 'order-1', amountNgwee: 21_000, isDeclared: false },
  { photos: [PHOTO] },
);

test('the latest queued mark of an item wins', () => {
  const missingEntry = buildEntry(markItemAction, { ...ITEM_TARGET, mark: { status: 'missing' } });

  const { items } = buildJob(SHOPPING_ORDER, [FOUND_ENTRY, missingEntry]);

  expect(items).toMatchObject([{ status: 'missing', priceNgwee: null }, { status: 'pending' }]);
});

test('a refused mark is undone and does not block dispatch', () => {
  const job = buildJob(SHOPPING_ORDER, [{ ...FOUND_ENTRY, status: 'refused' }]);

  expect(job.items).toEqual(SHOPPING_ORDER.items);
  expect(isSynchronized(job)).toBe(true);
});

test('a queued correction keeps the photo of the queued proposal before it', () => {
  const proposal = { name: 'Tinned tomatoes', priceNgwee: 3000 };
  const entries = [
    buildEntry(proposeSubstituteAction, { ...ITEM_TARGET, proposal }, { photos: [PHOTO] }),
    buildEntry(proposeSubstituteAction, {
      ...ITEM_TARGET,
      proposal: { ...proposal, keepPhoto: true },
    }),
  ];

  expect(buildJob(SHOPPING_ORDER, entries).items[0]?.substitutePhotoUrl).toBe(PHOTO.image.uri);
});

test('a queued receipt counts towards the total', () => {
  expect(calculateTotals(buildJob(MARKED_ORDER, [RECEIPT_ENTRY])).receiptsNgwee).toBe(21_000);
});

test('a queued receipt that the server already holds counts once', () => {
  const photos = [{ ...PHOTO, media: { id: 'media-1', url: '/media/media-1' } }];

  const job = buildJob(PACKED_ORDER, [{ ...RECEIPT_ENTRY, photos }]);

  expect(calculateTotals(job).receiptsNgwee).toBe(21_000);
});

import { screen } from '@testing-library/react-native';

import type { DigitalReceipt } from '@/shared/api';
import { buildOrder, buildOrderItem } from '@/shared/api/orders.fixtures';
import { fakeApi, pressButton, renderScreen } from '@testing';

import { DigitalReceiptScreen } from './DigitalReceiptScreen';
import { buildEntry } from './wallet.fixtures';

const PAID_AT = '2026-03-04T08:00:00Z';
const RECEIPT: DigitalReceipt = {
  order: buildOrder({
    subtotalNgwee: 19_000,
    items: [
      buildOrderItem({ name: 'Tomatoes', status: 'found', priceNgwee: 4000 }),
      buildOrderItem({ status: 'substituted', substituteName: 'Chisense', priceNgwee: 15_000 }),
      buildOrderItem({ name: 'Salt & pepper', status: 'missing' }),
    ],
  }),
  state: 'completed',
  paidAt: PAID_AT,
  totalNgwee: 23_500,
  netPaidNgwee: 23_500,
  payments: [
    {
      id: 'payment-1',
      provider: 'airtel',
      msisdn: '+260971234567',
      externalRef: 'MP240108',
      amountNgwee: 44_500,
      paidAt: PAID_AT,
    },
  ],
  refunds: [buildEntry({ kind: 'refund', reason: 'unspent_cap', amountNgwee: 21_000 })],
};

function renderReceipt(receipt: DigitalReceipt) {
  fakeApi.stub('GET /orders/:id/digital-receipt', receipt);
  return renderScreen(DigitalReceiptScreen, { params: { orderId: 'order-1' } });
}

test('shares the items, fee, payments, refunds and references as text', async () => {
  const { services } = await renderReceipt(RECEIPT);

  await pressButton('Share receipt');

  expect(services.shareSheet.history[0]?.split('\n')).toEqual([
    'Tumako receipt 4F7K2',
    'Market · Completed',
    '4 Mar 2026, 10:00',
    '',
    'Items',
    'Tomatoes: K40',
    'Chisense: K150 (Instead of 500 g kapenta)',
    'Salt & pepper (Not bought)',
    '',
    'Charges',
    'Goods: K190',
    'Shopping fee: K45',
    'Order total: K235',
    '',
    'Payments',
    'Airtel Money: K445 (097 ••• 4567 · 4 Mar 2026, 10:00 · Ref MP240108)',
    '',
    'Refunds',
    'Unspent budget: −K210 (4 Mar 2026, 10:52 · To wallet)',
    '',
    'Total paid: K235',
  ]);
});

test('multiplies a product’s unit price by its quantity', async () => {
  const items = [buildOrderItem({ name: 'Bread', quantity: 3, priceNgwee: 2550 })];
  await renderReceipt({ ...RECEIPT, order: buildOrder({ type: 'catalogue', items }) });

  expect(await screen.findByText('K76.50')).toBeOnTheScreen();
  expect(screen.getByText('K25.50 each')).toBeOnTheScreen();
});

test('tells a shopper or a vendor that the total is the customer’s', async () => {
  await renderReceipt({ ...RECEIPT, payments: [], refunds: [] });

  expect(await screen.findAllByText('Customer paid')).toHaveLength(2);
});

test('shows a shopper or a vendor the refund that lowered the total', async () => {
  await renderReceipt({ ...RECEIPT, payments: [], refunds: [], netPaidNgwee: 21_500 });

  expect(await screen.findByText('−K20')).toBeOnTheScreen();
});

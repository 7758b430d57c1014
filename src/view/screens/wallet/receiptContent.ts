import type { DigitalReceipt, OrderItem, ReceiptPayment, WalletTxn } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { formatDateTime, formatKwacha, maskPhone } from '@/shared/utils';
import { formatItemName, getOrderTitle } from '@/view/elements';

import { getEntryTitle } from './entries';

interface ReceiptLine {
  label: string;
  value: string;
  details?: string[];
}

interface ReceiptSection {
  title: string;
  lines: ReceiptLine[];
}

const t = i18n.getFixedT(null, 'wallet');

function buildItemLine(item: OrderItem): ReceiptLine {
  const { name, quantity, priceNgwee, status, substituteName } = item;
  if (status === 'missing' || status === 'substitute_declined') {
    return { label: name, value: '', details: [t('receipt.notBought')] };
  }
  if (priceNgwee === null || status === 'substitute_proposed') {
    return { label: name, value: '' };
  }
  const value = formatKwacha(priceNgwee * quantity);
  if (status === 'substituted' && substituteName) {
    return { label: substituteName, value, details: [t('receipt.insteadOf', { name })] };
  }
  const unitPrice = t('receipt.unitPrice', { amount: formatKwacha(priceNgwee) });
  return { label: formatItemName(item), value, details: quantity > 1 ? [unitPrice] : undefined };
}

function buildChargeLines({ order, state, totalNgwee }: DigitalReceipt): ReceiptLine[] {
  // A request is charged at its cap until delivery fixes what the goods cost.
  const goods =
    order.budgetCapNgwee === null || state === 'completed'
      ? { label: t('receipt.goods'), value: formatKwacha(order.subtotalNgwee) }
      : { label: t('bill.budgetCap'), value: formatKwacha(order.budgetCapNgwee) };
  return [
    goods,
    { label: t(`bill.fee.${order.type}`), value: formatKwacha(order.feeNgwee) },
    { label: t('receipt.orderTotal'), value: formatKwacha(totalNgwee) },
  ];
}

function buildPaymentLine(payment: ReceiptPayment): ReceiptLine {
  const { provider, msisdn, externalRef } = payment;
  const reference = externalRef && t('receipt.providerReference', { reference: externalRef });
  return {
    label: provider ? t(`providers.${provider}`) : t('receipt.wallet'),
    value: formatKwacha(payment.amountNgwee),
    details: [msisdn && maskPhone(msisdn), formatDateTime(payment.paidAt), reference].filter(
      detail => detail !== null,
    ),
  };
}

function buildRefundLine(refund: WalletTxn): ReceiptLine {
  return {
    label: getEntryTitle(refund),
    value: formatKwacha(-refund.amountNgwee),
    details: [formatDateTime(refund.createdAt), t('receipt.toWallet')],
  };
}

/** Only the customer's copy itemises the payments and refunds. */
function isCustomerCopy({ payments }: DigitalReceipt): boolean {
  return payments.length > 0;
}

function buildRefundLines(receipt: DigitalReceipt): ReceiptLine[] {
  if (isCustomerCopy(receipt)) {
    return receipt.refunds.map(buildRefundLine);
  }
  const refundNgwee = receipt.totalNgwee - receipt.netPaidNgwee;
  return refundNgwee > 0
    ? [{ label: t('receipt.refunded'), value: formatKwacha(-refundNgwee) }]
    : [];
}

/** The receipt's content, for both the screen and the shared text. */
export function buildReceiptSections(receipt: DigitalReceipt): ReceiptSection[] {
  return [
    { title: t('receipt.items'), lines: receipt.order.items.map(buildItemLine) },
    { title: t('receipt.charges'), lines: buildChargeLines(receipt) },
    { title: t('receipt.payments'), lines: receipt.payments.map(buildPaymentLine) },
    { title: t('receipt.refunds'), lines: buildRefundLines(receipt) },
  ].filter(section => section.lines.length > 0);
}

export function getNetPaidLabel(receipt: DigitalReceipt): string {
  return t(isCustomerCopy(receipt) ? 'receipt.netPaid' : 'receipt.customerPaid');
}

function formatLine({ label, value, details }: ReceiptLine): string {
  return `${label}${value ? `: ${value}` : ''}${details ? ` (${details.join(' · ')})` : ''}`;
}

export function formatReceiptText(receipt: DigitalReceipt): string {
  const paragraphs = [
    [
      t('receipt.shareTitle', { reference: receipt.order.reference }),
      `${getOrderTitle(receipt.order)} · ${t(`receipt.states.${receipt.state}`)}`,
      formatDateTime(receipt.paidAt),
    ],
    ...buildReceiptSections(receipt).map(({ title, lines }) => [title, ...lines.map(formatLine)]),
    [formatLine({ label: getNetPaidLabel(receipt), value: formatKwacha(receipt.netPaidNgwee) })],
  ];
  return paragraphs.map(lines => lines.join('\n')).join('\n\n');
}

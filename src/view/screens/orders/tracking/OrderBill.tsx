import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BillRow, Button, Card, Divider, Note, SectionHeader } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import type { Order } from '@/shared/api';
import { isInTransit } from '@/shared/api/orders';
import { formatDateTime, formatKwacha } from '@/shared/utils';

export function OrderBill({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const { budgetCapNgwee, subtotalNgwee, refundNgwee } = order;
  const isPaid = order.paidAt !== null;
  const unspentNgwee = budgetCapNgwee === null ? 0 : budgetCapNgwee - subtotalNgwee;

  return (
    <>
      <SectionHeader title={t('bill.title')} />
      <Card gap="sm">
        <BillRow
          label={t(budgetCapNgwee === null ? 'bill.subtotal' : 'budgetCap')}
          value={formatKwacha(budgetCapNgwee ?? subtotalNgwee)}
          description={
            order.receipts.length > 0
              ? t('bill.spent', { amount: formatKwacha(subtotalNgwee) })
              : undefined
          }
        />
        <BillRow label={t(`bill.fee.${order.type}`)} value={formatKwacha(order.feeNgwee)} />
        <Divider dashed />
        <BillRow
          label={t(isPaid ? 'bill.paid' : 'bill.total')}
          value={formatKwacha(order.totalNgwee)}
          description={formatDateTime(order.paidAt ?? order.createdAt)}
          total
        />
        {refundNgwee > 0 && (
          <BillRow
            label={t('bill.refund')}
            value={formatKwacha(refundNgwee)}
            valueColor="success"
          />
        )}
        {refundNgwee > 0 && refundNgwee < order.totalNgwee && (
          <BillRow
            label={t('bill.finalCost')}
            value={formatKwacha(order.totalNgwee - refundNgwee)}
          />
        )}
        {order.closedAt === null && unspentNgwee > 0 && (
          <Note
            icon={ShieldCheck}
            color="success"
            text={
              isInTransit(order)
                ? t('bill.expectedRefund', { amount: formatKwacha(unspentNgwee) })
                : t('unspentCapNote')
            }
          />
        )}
        {isPaid && (
          <Button
            label={t('bill.openReceipt')}
            icon={ReceiptText}
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('DigitalReceipt', { orderId: order.id })}
          />
        )}
      </Card>
    </>
  );
}

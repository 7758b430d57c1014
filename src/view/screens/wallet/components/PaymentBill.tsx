import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BillRow, Card, Divider, Note, Row, Stack, Text } from '@/design-system';
import { formatKwacha } from '@/shared/utils';
import { getOrderTitle, OrderArtwork } from '@/view/elements';

import type { Payable } from '../payable';

interface PaymentBillProps {
  payable: Payable;
  /** The part that the wallet is about to pay. */
  walletNgwee: number;
}

export function PaymentBill({ payable, walletNgwee }: PaymentBillProps): ReactNode {
  const { order, capRaise, totalNgwee, dueNgwee } = payable;
  const { t } = useTranslation(['wallet', 'common']);
  const itemCount = t('common:itemCount', { count: order.itemCount });
  const chargeNgwee = dueNgwee - walletNgwee;
  const isSplit = chargeNgwee > 0 && chargeNgwee < totalNgwee;

  return (
    <Card gap="sm">
      <Row>
        <OrderArtwork order={order} />
        <Stack gap="none" flex>
          <Text variant="title">{getOrderTitle(order)}</Text>
          <Note text={[itemCount, order.neighbourhood].filter(Boolean).join(' · ')} />
        </Stack>
      </Row>
      {capRaise ? (
        <>
          <BillRow label={t('bill.newCap')} value={formatKwacha(capRaise.newCapNgwee)} />
          <BillRow
            label={t('bill.currentCap')}
            value={formatKwacha(-(order.budgetCapNgwee ?? 0))}
          />
        </>
      ) : (
        <>
          <BillRow
            label={t(order.type === 'request' ? 'bill.budgetCap' : 'bill.subtotal')}
            value={formatKwacha(order.budgetCapNgwee ?? order.subtotalNgwee)}
          />
          <BillRow label={t(`bill.fee.${order.type}`)} value={formatKwacha(order.feeNgwee)} />
        </>
      )}
      {isSplit && (
        <BillRow
          label={t(walletNgwee > 0 ? 'bill.fromWallet' : 'bill.paidFromWallet')}
          value={formatKwacha(chargeNgwee - totalNgwee)}
          valueColor="success"
        />
      )}
      <Divider dashed />
      <BillRow
        total
        label={t(isSplit ? 'bill.toPay' : 'bill.total')}
        value={formatKwacha(isSplit ? chargeNgwee : totalNgwee)}
      />
      {order.type === 'request' && (
        <Note icon={ShieldCheck} color="success" text={t('bill.unspentNote')} />
      )}
    </Card>
  );
}

import Share2 from 'lucide-react-native/icons/share-2';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  BillRow,
  Button,
  Card,
  Divider,
  Hero,
  Row,
  Screen,
  Stack,
  Text,
} from '@/design-system';
import type { RootScreenProps } from '@/navigation';
import { useDeviceServices } from '@/services';
import { useGetDigitalReceiptQuery, type DigitalReceipt } from '@/shared/api';
import { formatDateTime, formatKwacha } from '@/shared/utils';
import { getOrderTitle, QueryView, StackHeader } from '@/view/elements';

import { buildReceiptSections, formatReceiptText, getNetPaidLabel } from './receiptContent';

export function DigitalReceiptScreen({ route }: RootScreenProps<'DigitalReceipt'>): ReactNode {
  const { t } = useTranslation('wallet');
  const { shareSheet } = useDeviceServices();
  const query = useGetDigitalReceiptQuery(route.params);
  const receipt = query.currentData;
  const reference = receipt?.order.reference;

  return (
    <Screen
      header={
        <StackHeader
          title={t('receipt.title')}
          subtitle={reference && t('orderReference', { reference })}
        />
      }
      footer={
        receipt && (
          <Button
            label={t('receipt.share')}
            icon={Share2}
            onPress={() =>
              shareSheet.shareText({
                title: t('receipt.shareTitle', { reference }),
                message: formatReceiptText(receipt),
              })
            }
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{data => <ReceiptContent receipt={data} />}</QueryView>
    </Screen>
  );
}

function ReceiptContent({ receipt }: { receipt: DigitalReceipt }): ReactNode {
  const { t } = useTranslation('wallet');
  const netPaid = formatKwacha(receipt.netPaidNgwee);

  return (
    <>
      <Hero>
        <Stack accessible gap="none">
          <Row justify="space-between">
            <Text color="onBrandSecondary">{getNetPaidLabel(receipt)}</Text>
            <Badge tone="gold" label={t(`receipt.states.${receipt.state}`)} />
          </Row>
          <Text variant="metric" color="onBrand">
            {netPaid}
          </Text>
        </Stack>
        <Divider color="onBrandBorder" />
        <Row wrap gap="xs" justify="space-between">
          <Text variant="label" color="onBrand">
            {getOrderTitle(receipt.order)}
          </Text>
          <Text variant="caption" color="onBrandSecondary">
            {formatDateTime(receipt.paidAt)}
          </Text>
        </Row>
      </Hero>
      <Card padding="lg">
        {buildReceiptSections(receipt).map(({ title, lines }) => (
          <Fragment key={title}>
            <Stack gap="sm">
              <Text role="heading" variant="label">
                {title}
              </Text>
              {lines.map(({ details, ...line }, index) => (
                <BillRow key={index} {...line} description={details?.join('\n')} />
              ))}
            </Stack>
            <Divider dashed />
          </Fragment>
        ))}
        <BillRow total label={getNetPaidLabel(receipt)} value={netPaid} />
      </Card>
    </>
  );
}

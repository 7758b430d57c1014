import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BillRow, Card, Divider, IconButton, Row, showToast, Stack, Text } from '@/design-system';
import { useDeviceServices } from '@/services';
import type { WalletTxn } from '@/shared/api';
import { formatDateTime, formatNationalNumber } from '@/shared/utils';

import { describeAccount } from '../mobileMoney';

/** The date, counterpart and references that support needs in order to trace an entry. */
export function EntryFacts({ entry }: { entry: WalletTxn }): ReactNode {
  const { t } = useTranslation('wallet');
  const { clipboard } = useDeviceServices();
  const { withdrawal, orderReference } = entry;
  const reference = withdrawal?.id ?? entry.id;

  function copyReference(): void {
    clipboard.copyText(reference);
    showToast(t('transaction.referenceCopied'));
  }

  return (
    <Card gap="sm">
      <BillRow label={t('transaction.date')} value={formatDateTime(entry.createdAt)} />
      {orderReference ? <BillRow label={t('transaction.order')} value={orderReference} /> : null}
      {withdrawal && (
        <BillRow
          label={describeAccount(withdrawal).provider}
          value={`0${formatNationalNumber(withdrawal.msisdn)}`}
        />
      )}
      {withdrawal?.externalRef ? (
        <BillRow label={t('transaction.providerReference')} value={withdrawal.externalRef} />
      ) : null}
      <Divider dashed />
      <Row>
        <Stack gap="xxs" flex>
          <Text color="textSecondary">{t('transaction.reference')}</Text>
          <Text variant="caption">{reference}</Text>
        </Stack>
        <IconButton icon={Copy} label={t('transaction.copyReference')} onPress={copyReference} />
      </Row>
    </Card>
  );
}

import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BillRow,
  Card,
  Divider,
  IconTile,
  Note,
  Row,
  Stack,
  Text,
  TextButton,
} from '@/design-system';
import type { Address, RequestQuote } from '@/shared/api';
import { formatKwacha } from '@/shared/utils';
import { DeliveryAddressCard, STORE_TYPE_ARTWORK } from '@/view/elements';

import { ShopperAvailability } from './ShopperAvailability';
import type { RequestFormState } from './useRequestForm';

interface ReviewStepProps {
  form: RequestFormState;
  address: Address | null;
  quote: RequestQuote | undefined;
  onEditList: () => void;
}

export function ReviewStep({ form, address, quote, onEditList }: ReviewStepProps): ReactNode {
  const { t } = useTranslation(['orders', 'common']);
  const { storeType, preferredStore } = form.values;

  return (
    <>
      {address && <ShopperAvailability pin={address} />}
      <Card>
        <Row>
          <IconTile {...STORE_TYPE_ARTWORK[storeType]} size={44} />
          <Stack gap="xxs" flex>
            <Text variant="title">{t(`common:storeTypes.${storeType}`)}</Text>
            <Text variant="caption" color="textSecondary">
              {preferredStore.trim() || t('request.anyStore')}
            </Text>
          </Stack>
          <TextButton label={t('request.editList')} variant="labelSmall" onPress={onEditList} />
        </Row>
        <Divider dashed />
        <Stack gap="xs">
          {form.items.map((item, index) => (
            <Row key={index} gap="xs" align="flex-start">
              <Text color="textTertiary" style={styles.itemNumber}>
                {index + 1}.
              </Text>
              <Text flex>{item}</Text>
            </Row>
          ))}
        </Stack>
      </Card>
      <DeliveryAddressCard />
      <Card gap="sm">
        <BillRow label={t('budgetCap')} value={formatKwacha(form.budgetCapNgwee)} />
        {quote && (
          <>
            <BillRow
              label={t('bill.fee.request')}
              description={t('bill.includesDelivery')}
              value={formatKwacha(quote.feeNgwee)}
            />
            <Divider dashed />
            <BillRow total label={t('bill.total')} value={formatKwacha(quote.totalNgwee)} />
          </>
        )}
        <Note icon={ShieldCheck} color="success" text={t('unspentCapNote')} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  itemNumber: { minWidth: 22 },
});

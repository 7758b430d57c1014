import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Note, SectionHeader, TextField } from '@/design-system';
import type { Address } from '@/shared/api';
import { AddressMap, DeliveryAddressCard } from '@/view/elements';

import type { RequestFormState } from './useRequestForm';

const MAX_PREFERRED_STORE_LENGTH = 80;

interface DeliveryStepProps {
  form: RequestFormState;
  address: Address | null;
  failedAttemptCount: number;
}

export function DeliveryStep({ form, address, failedAttemptCount }: DeliveryStepProps): ReactNode {
  const { t } = useTranslation('orders');
  const { storeType, preferredStore } = form.values;
  const hasError = failedAttemptCount > 0 && address === null;

  return (
    <>
      <SectionHeader title={t('request.destination')} />
      <DeliveryAddressCard error={hasError ? t('request.addressRequired') : undefined} />
      {address && <AddressMap address={address} />}
      <Note icon={Lock} text={t('request.addressPrivacy')} />
      <SectionHeader title={t('request.source')} />
      <Card>
        <TextField
          label={t(`request.preferredStore.${storeType}`)}
          hint={t('request.preferredStoreHint')}
          value={preferredStore}
          onChangeText={text => form.updateValues({ preferredStore: text })}
          autoCapitalize="words"
          maxLength={MAX_PREFERRED_STORE_LENGTH}
        />
      </Card>
    </>
  );
}

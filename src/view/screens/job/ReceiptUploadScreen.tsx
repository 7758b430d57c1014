import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Screen, SegmentedControl } from '@/design-system';
import { useAppNavigation, type RootScreenProps } from '@/navigation';
import { formatKwacha } from '@/shared/utils';
import { FormAmountField, getFirstName, PhotoField, StackHeader } from '@/view/elements';
import {
  calculateTotals,
  canRequestCapRaise,
  sumAmounts,
  type JobProps,
} from '@/view/elements/job';

import { CapRaiseStatus } from './components/CapRaiseStatus';
import { DeclaredPrices } from './components/DeclaredPrices';
import { JobLoader } from './components/JobLoader';
import { useReceiptForm } from './hooks/useReceiptForm';

const RECEIPT_KINDS = ['till', 'declared'] as const;

export function ReceiptUploadScreen({ route }: RootScreenProps<'ReceiptUpload'>): ReactNode {
  const { t } = useTranslation('job');

  return (
    <JobLoader orderId={route.params.orderId} title={t('receiptUpload.title')}>
      {job => <ReceiptUploadForm job={job} />}
    </JobLoader>
  );
}

function ReceiptUploadForm({ job }: JobProps): ReactNode {
  const { t } = useTranslation('job');
  const navigation = useAppNavigation();
  // Fixed at mount, so that the new receipt is not counted twice while the screen closes.
  const [earlierReceipts] = useState(job.receipts);
  const form = useReceiptForm({ ...job, receipts: earlierReceipts });
  const { capNgwee } = calculateTotals(job);
  const kind = form.isDeclared ? 'declared' : 'till';
  const subtitle = t(
    earlierReceipts.length > 0 ? 'receiptUpload.capRemaining' : 'receiptUpload.cap',
    {
      cap: formatKwacha(capNgwee),
      amount: formatKwacha(capNgwee - sumAmounts(earlierReceipts)),
    },
  );
  const openCapRaise = (): void =>
    navigation.navigate('CapRaise', { orderId: job.id, requiredCapNgwee: form.totalNgwee });

  return (
    <Screen
      header={<StackHeader title={t('receiptUpload.title')} subtitle={subtitle} />}
      footer={
        <Button label={t('receiptUpload.submit')} icon={Upload} onPress={form.submitReceipt} />
      }
    >
      {job.storeType === 'market' && (
        <SegmentedControl
          label={t('receiptUpload.kind')}
          options={RECEIPT_KINDS.map(value => ({
            value,
            label: t(`receiptUpload.${value}.option`),
          }))}
          value={kind}
          onChange={value => form.setIsDeclared(value === 'declared')}
        />
      )}
      <FormAmountField
        control={form.control}
        name="amount"
        label={t(`receiptUpload.${kind}.amount`)}
        hint={t(`receiptUpload.${kind}.amountHint`)}
        minNgwee={1}
        validate={form.validateTotal}
        selectTextOnFocus
        large
      />
      {form.isRefusedByCap && canRequestCapRaise(job) && (
        <Banner
          tone="warning"
          message={t('receiptUpload.overCapMessage', { name: getFirstName(job.customer) })}
          action={{
            label: t('receiptUpload.askToRaise', { amount: formatKwacha(form.totalNgwee) }),
            onPress: openCapRaise,
          }}
        />
      )}
      <CapRaiseStatus job={job} />
      <PhotoField
        label={t(`receiptUpload.${kind}.photo`)}
        url={form.photo?.uri}
        frame={form.isDeclared ? undefined : 'receipt'}
        captureHint={t(`receiptUpload.${kind}.captureHint`)}
        hint={t(`receiptUpload.${kind}.captureHint`)}
        error={form.photoError}
        height={200}
        onChange={form.setPhoto}
      />
      {form.isDeclared && <DeclaredPrices job={job} />}
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Sheet, type SheetProps } from '@/design-system';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useCurrentUser } from '@/hooks/useSession';
import { api } from '@/shared/api';
import { formatKwacha, parsePhone, unwrapParseResult } from '@/shared/utils';
import { MobileMoneyFields } from '@/view/screens/wallet/components/MobileMoneyFields';
import { SubmitFooter } from '@/view/screens/wallet/components/SubmitFooter';
import { suggestProvider, type MobileMoneyValues } from '@/view/screens/wallet/mobileMoney';

interface ClosingPayoutSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  amountNgwee: number;
}

export function ClosingPayoutSheet({
  amountNgwee,
  visible,
  onClose,
}: ClosingPayoutSheetProps): ReactNode {
  const { t } = useTranslation('account');
  const ownPhone = useCurrentUser()?.phone ?? '';
  const payout = useOnlineAction(api.endpoints.confirmClosingPayout);
  const form = useForm<MobileMoneyValues>({
    defaultValues: { phone: ownPhone, provider: suggestProvider(ownPhone) },
  });
  const amount = formatKwacha(amountNgwee);

  async function submitPayout({ provider, phone }: MobileMoneyValues): Promise<void> {
    const body = provider && { provider, phone: unwrapParseResult(parsePhone(phone)) };
    if (body && (await payout.run({ body })).ok) {
      onClose();
    }
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('deletion.payout.title', { amount })}
      description={t('deletion.payout.description')}
      footer={
        <SubmitFooter
          label={t('deletion.payout.submit', { amount })}
          variant="danger"
          errorMessage={payout.errorMessage}
          offlineNote={t('deletion.payout.offlineNote')}
          onPress={form.handleSubmit(submitPayout)}
        />
      }
    >
      <FormProvider {...form}>
        <MobileMoneyFields />
      </FormProvider>
    </Sheet>
  );
}

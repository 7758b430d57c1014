import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BillRow,
  Button,
  Card,
  ProgressBar,
  requestConfirmation,
  Screen,
  SectionHeader,
  Stack,
  useIsCompactLayout,
} from '@/design-system';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { api, applyFieldErrors, type Wallet, type WalletTxn } from '@/shared/api';
import { isTransientError } from '@/shared/api/core/apiError';
import { translateError } from '@/shared/i18n';
import {
  formatAmount,
  formatKwacha,
  parseKwacha,
  parsePhone,
  unwrapParseResult,
} from '@/shared/utils';
import { FormAmountField } from '@/view/elements';

import { describeAccount, type MobileMoneyValues } from '../mobileMoney';
import { MobileMoneyFields } from './MobileMoneyFields';
import { SubmitFooter } from './SubmitFooter';
import { WithdrawalLimitBanner } from './WithdrawalLimitBanner';

export interface WithdrawalValues extends MobileMoneyValues {
  amount: string;
}

interface WithdrawalFormProps {
  header: ReactNode;
  wallet: Wallet;
  onRequested: (entry: WalletTxn) => void;
}

/** Returns the message that the server's refusal of `amountNgwee` would have, if any. */
function findLimitMessage(amountNgwee: number, wallet: Wallet): string | undefined {
  const details = { ...wallet.withdrawalLimits, availableNgwee: wallet.availableNgwee };
  if (amountNgwee < details.minNgwee) {
    return translateError({ code: 'withdrawal_below_minimum', details });
  }
  if (amountNgwee > details.availableNgwee) {
    return translateError({ code: 'withdrawal_exceeds_balance', details });
  }
  if (amountNgwee > details.remainingTodayNgwee) {
    return translateError({ code: 'withdrawal_exceeds_daily_limit', details });
  }
  return undefined;
}

export function WithdrawalForm({ header, wallet, onRequested }: WithdrawalFormProps): ReactNode {
  const { availableNgwee } = wallet;
  const { dailyMaxNgwee, remainingTodayNgwee, isBlocked } = wallet.withdrawalLimits;
  const { t } = useTranslation('wallet');
  const request = useOnlineAction(api.endpoints.requestWithdrawal);
  const isCompact = useIsCompactLayout();
  const form = useFormContext<WithdrawalValues>();
  const typedNgwee = parseKwacha(useWatch({ control: form.control, name: 'amount' })).value;
  const maxNgwee = Math.min(availableNgwee, remainingTodayNgwee);
  // After a lost response the balance may already exclude this withdrawal, so the server decides.
  const isOutcomeUnknown = request.error !== null && isTransientError(request.error);

  const submitWithdrawal = form.handleSubmit(async ({ provider, ...values }) => {
    const amountNgwee = unwrapParseResult(parseKwacha(values.amount));
    const phone = unwrapParseResult(parsePhone(values.phone));
    const isConfirmed =
      provider !== null &&
      (await requestConfirmation({
        icon: Send,
        title: t('withdrawal.confirmTitle', { amount: formatKwacha(amountNgwee) }),
        message: t('withdrawal.confirmMessage', describeAccount({ provider, msisdn: phone })),
        confirmLabel: t('withdrawal.confirm'),
      }));
    if (!isConfirmed) {
      return;
    }
    const result = await request.run({ body: { provider, phone, amountNgwee } });
    if (result.ok) {
      onRequested(result.data);
    } else if (applyFieldErrors(form, result.error, { amountNgwee: 'amount' })) {
      request.reset();
    }
  });

  return (
    <Screen
      header={header}
      footer={
        <SubmitFooter
          label={
            typedNgwee
              ? t('withdrawal.submitAmount', { amount: formatKwacha(typedNgwee) })
              : t('withdrawal.submit')
          }
          disabled={isBlocked}
          errorMessage={isOutcomeUnknown ? t('withdrawal.outcomeUnknown') : request.errorMessage}
          offlineNote={t('withdrawal.offlineNote')}
          onPress={submitWithdrawal}
        />
      }
    >
      {!request.isPending && <WithdrawalLimitBanner wallet={wallet} />}
      <Card>
        <FormAmountField
          large={!isCompact}
          control={form.control}
          name="amount"
          label={t('withdrawal.amountLabel')}
          validate={text =>
            isOutcomeUnknown
              ? undefined
              : findLimitMessage(unwrapParseResult(parseKwacha(text)), wallet)
          }
          trailing={
            <Button
              label={t('withdrawal.all')}
              aria-label={t('withdrawal.allLabel', { amount: formatKwacha(maxNgwee) })}
              variant="secondary"
              size="small"
              onPress={() =>
                form.setValue('amount', formatAmount(maxNgwee), { shouldValidate: true })
              }
            />
          }
        />
        <Stack gap="sm">
          <BillRow label={t('withdrawal.available')} value={formatKwacha(availableNgwee)} />
          <BillRow
            label={t('withdrawal.remainingToday')}
            description={t('withdrawal.dailyLimit', { limit: formatKwacha(dailyMaxNgwee) })}
            value={formatKwacha(remainingTodayNgwee)}
          />
          <ProgressBar
            label={t('withdrawal.limitUsed')}
            progress={1 - remainingTodayNgwee / dailyMaxNgwee}
          />
        </Stack>
      </Card>
      <SectionHeader title={t('withdrawal.sendTo')} />
      <MobileMoneyFields />
    </Screen>
  );
}

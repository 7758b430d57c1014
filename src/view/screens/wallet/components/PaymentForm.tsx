import Clock from 'lucide-react-native/icons/clock';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, ListGroup, ListRow, Note, Screen, SectionHeader, Switch } from '@/design-system';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useServerNow } from '@/hooks/useServerNow';
import { useCurrentUser } from '@/hooks/useSession';
import { api } from '@/shared/api';
import {
  formatCountdown,
  formatKwacha,
  getSecondsUntil,
  parsePhone,
  unwrapParseResult,
} from '@/shared/utils';

import { describeAccount, suggestProvider, type MobileMoneyValues } from '../mobileMoney';
import type { Payable } from '../payable';
import { MobileMoneyFields } from './MobileMoneyFields';
import { PaymentBill } from './PaymentBill';
import { SubmitFooter } from './SubmitFooter';

interface PaymentFormProps {
  header: ReactNode;
  payable: Payable;
  balanceNgwee: number;
}

export function PaymentForm({ header, payable, balanceNgwee }: PaymentFormProps): ReactNode {
  const { order, capRaise, totalNgwee, dueNgwee, failedPayment } = payable;
  const { t } = useTranslation('wallet');
  const ownPhone = useCurrentUser()?.phone ?? '';
  const payOrder = useOnlineAction(api.endpoints.payOrder);
  const [isWalletSelected, setIsWalletSelected] = useState(!failedPayment);
  const form = useForm<MobileMoneyValues>({
    defaultValues: {
      phone: order.payment?.msisdn ?? ownPhone,
      provider: order.payment?.provider ?? suggestProvider(ownPhone),
    },
  });

  // The wallet is debited once, and that part stays paid across retries.
  const canUseWallet = balanceNgwee > 0 && dueNgwee === totalNgwee;
  const walletNgwee = canUseWallet && isWalletSelected ? Math.min(balanceNgwee, dueNgwee) : 0;
  const chargeNgwee = dueNgwee - walletNgwee;

  async function sendPayment(values?: MobileMoneyValues): Promise<void> {
    const account = values?.provider && {
      provider: values.provider,
      phone: unwrapParseResult(parsePhone(values.phone)),
    };
    await payOrder.run({
      orderId: order.id,
      body: { capRaiseId: capRaise?.id, useWallet: walletNgwee > 0, ...account },
    });
  }

  const submitLabel =
    chargeNgwee === 0
      ? t('payment.submitFromWallet', { amount: formatKwacha(walletNgwee) })
      : t(failedPayment ? 'payment.retry' : 'payment.submit', {
          amount: formatKwacha(chargeNgwee),
        });

  return (
    <Screen
      header={header}
      footer={
        <SubmitFooter
          label={submitLabel}
          errorMessage={payOrder.errorMessage}
          offlineNote={t('payment.offlineNote')}
          onPress={chargeNgwee > 0 ? form.handleSubmit(sendPayment) : () => sendPayment()}
        />
      }
    >
      {failedPayment && (
        <Banner
          tone="danger"
          title={t('payment.failedTitle')}
          message={t(
            `payment.failureReasons.${failedPayment.failureReason ?? 'provider_error'}`,
            describeAccount(failedPayment),
          )}
        />
      )}
      {failedPayment && !capRaise && order.deadlineAt ? (
        <TimeLeftNote deadlineAt={order.deadlineAt} />
      ) : null}
      <PaymentBill payable={payable} walletNgwee={walletNgwee} />
      <SectionHeader title={t('payment.payWith')} />
      {canUseWallet && (
        <ListGroup>
          <ListRow
            icon={Wallet}
            title={t('payment.useWallet')}
            subtitle={t('payment.walletAvailable', { amount: formatKwacha(balanceNgwee) })}
            trailing={
              <Switch
                label={t('payment.useWallet')}
                value={isWalletSelected}
                onChange={setIsWalletSelected}
              />
            }
          />
        </ListGroup>
      )}
      {chargeNgwee > 0 && (
        <FormProvider {...form}>
          <MobileMoneyFields />
          <Note icon={LockKeyhole} text={t('payment.pinNote')} />
        </FormProvider>
      )}
    </Screen>
  );
}

function TimeLeftNote({ deadlineAt }: { deadlineAt: string }): ReactNode {
  const { t } = useTranslation('wallet');
  const time = formatCountdown(getSecondsUntil(deadlineAt, useServerNow(1000)));

  return <Note bold centered icon={Clock} color="warning" text={t('payment.timeLeft', { time })} />;
}

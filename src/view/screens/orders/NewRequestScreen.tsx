import { usePreventRemove } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Screen } from '@/design-system';
import { useDeliveryAddress } from '@/hooks/useDeliveryAddress';
import { useAppNavigation, type RootScreenProps } from '@/navigation';
import { useQuoteRequestQuery, type Address } from '@/shared/api';
import { translateError } from '@/shared/i18n';
import { StackHeader } from '@/view/elements';

import { DeliveryStep } from './request/DeliveryStep';
import { ListStep } from './request/ListStep';
import { RequestFooter } from './request/RequestFooter';
import { ReviewStep } from './request/ReviewStep';
import { useRepeatedOrder } from './request/useRepeatedOrder';
import { useRequestForm } from './request/useRequestForm';
import { useRequestSubmission } from './request/useRequestSubmission';

const STEPS = ['list', 'delivery', 'review'] as const;
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

type Step = (typeof STEPS)[number];

export function NewRequestScreen({ route }: RootScreenProps<'NewRequest'>): ReactNode {
  const { t } = useTranslation(['orders', 'common']);
  const navigation = useAppNavigation();
  const [step, setStep] = useState<Step>('list');
  const [failedAttemptCount, setFailedAttemptCount] = useState(0);
  const form = useRequestForm();
  const { items, budgetCapNgwee } = form;
  const { address } = useDeliveryAddress();
  const repeatError = useRepeatedOrder(route.params?.repeatOrderId, form);
  const { submitRequest, errorMessage } = useRequestSubmission();
  const { currentData: quote, isError: hasQuoteFailed } = useQuoteRequestQuery(
    form.isValid ? { itemCount: items.length, budgetCapNgwee } : skipToken,
  );

  function openStep(nextStep: Step): void {
    setStep(nextStep);
    setFailedAttemptCount(0);
  }

  const openPreviousStep = (): void => openStep(step === 'review' ? 'delivery' : 'list');

  usePreventRemove(step !== 'list', ({ data: { action } }) =>
    BACK_ACTION_TYPES.includes(action.type) ? openPreviousStep() : navigation.dispatch(action),
  );

  async function openPayment(destination: Address): Promise<void> {
    const orderId = await submitRequest({
      storeType: form.values.storeType,
      preferredStore: form.values.preferredStore.trim(),
      items,
      budgetCapNgwee,
      address: destination.address,
      lat: destination.lat,
      lng: destination.lng,
    });
    if (orderId !== undefined) {
      navigation.replace('Payment', { orderId });
    }
  }

  function completeStep(): Promise<void> | void {
    if (step === 'list' && form.isValid) {
      return openStep('delivery');
    }
    if (!form.isValid || address === null) {
      setStep(form.isValid ? 'delivery' : 'list');
      return setFailedAttemptCount(count => count + 1);
    }
    return step === 'delivery' ? openStep('review') : openPayment(address);
  }

  const progress = t('common:stepProgress', {
    step: STEPS.indexOf(step) + 1,
    stepCount: STEPS.length,
  });

  return (
    <Screen
      // Each step starts scrolled to the top.
      key={step}
      header={
        <StackHeader
          title={t('request.title')}
          subtitle={`${progress} · ${t(`request.steps.${step}`)}`}
          onBack={step === 'list' ? undefined : openPreviousStep}
        />
      }
      footer={
        <>
          {step === 'review' && errorMessage ? (
            <Banner tone="danger" message={errorMessage} />
          ) : null}
          <RequestFooter
            quote={quote}
            hasQuoteFailed={hasQuoteFailed}
            isLastStep={step === 'review'}
            onContinue={completeStep}
          />
        </>
      }
    >
      {repeatError !== undefined && (
        <Banner
          tone="warning"
          title={t('request.repeatFailed')}
          message={translateError(repeatError)}
        />
      )}
      {step === 'list' && <ListStep form={form} failedAttemptCount={failedAttemptCount} />}
      {step === 'delivery' && (
        <DeliveryStep form={form} address={address} failedAttemptCount={failedAttemptCount} />
      )}
      {step === 'review' && (
        <ReviewStep
          form={form}
          address={address}
          quote={quote}
          onEditList={() => openStep('list')}
        />
      )}
    </Screen>
  );
}

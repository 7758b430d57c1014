import { useEffect, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/design-system';
import { useAppNavigation, useUnsavedChangesGuard } from '@/navigation';
import type { LocalImage } from '@/services';
import { addReceiptAction } from '@/shared/api/job';
import { useAppDispatch } from '@/shared/redux';
import { formatAmount, formatKwacha, parseKwacha, unwrapParseResult } from '@/shared/utils';
import { calculateTotals, sumAmounts, type Job } from '@/view/elements/job';

interface ReceiptForm {
  control: Control<{ amount: string }>;
  validateTotal: (text: string) => string | undefined;
  /** The job's receipts, including the amount being typed. */
  totalNgwee: number;
  /** True from a submission above the cap until the amount or the cap changes to fit. */
  isRefusedByCap: boolean;
  isDeclared: boolean;
  setIsDeclared: (isDeclared: boolean) => void;
  photo: LocalImage | null;
  setPhoto: (photo: LocalImage) => void;
  photoError: string | undefined;
  submitReceipt: () => Promise<void>;
}

/** Checks the cap before queueing, so that a shopper without a connection learns it at the till. */
export function useReceiptForm(job: Job): ReceiptForm {
  const { t } = useTranslation('job');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { capNgwee, itemsNgwee, receiptsNgwee } = calculateTotals(job);
  const [isDeclared, setIsDeclared] = useState(false);
  const [photo, setPhoto] = useState<LocalImage | null>(null);
  const suggestedAmount =
    itemsNgwee > receiptsNgwee ? formatAmount(itemsNgwee - receiptsNgwee) : '';
  const { control, handleSubmit, resetField, trigger, formState } = useForm({
    // The keyboard would cover the options shown for a total above the cap.
    shouldFocusError: false,
    defaultValues: { amount: suggestedAmount },
  });
  const { isDirty, isSubmitted, isSubmitSuccessful } = formState;
  const hasFailedSubmit = isSubmitted && !isSubmitSuccessful;
  const disableGuard = useUnsavedChangesGuard(isDirty || photo !== null);
  const totalNgwee =
    receiptsNgwee + (parseKwacha(useWatch({ control, name: 'amount' })).value ?? 0);

  // Item prices can be edited on this screen. The amount follows them until the shopper types one.
  useEffect(() => {
    if (!isDirty) {
      resetField('amount', { defaultValue: suggestedAmount });
    }
  }, [isDirty, resetField, suggestedAmount]);

  useEffect(() => {
    if (hasFailedSubmit) {
      trigger('amount');
    }
  }, [capNgwee, hasFailedSubmit, isDeclared, itemsNgwee, trigger]);

  function validateTotal(text: string): string | undefined {
    const amountNgwee = unwrapParseResult(parseKwacha(text));
    const excessNgwee = receiptsNgwee + amountNgwee - capNgwee;
    if (excessNgwee > 0) {
      return t('errors.receipt_exceeds_cap', {
        excessNgwee: formatKwacha(excessNgwee),
        capNgwee: formatKwacha(capNgwee),
      });
    }
    const declaredNgwee = sumAmounts(job.receipts.filter(receipt => receipt.isDeclared));
    if (isDeclared && declaredNgwee + amountNgwee > itemsNgwee) {
      return t('receiptUpload.exceedsItemPrices', { amount: formatKwacha(itemsNgwee) });
    }
    return undefined;
  }

  const submitReceipt = handleSubmit(async ({ amount }) => {
    if (photo === null) {
      return;
    }
    const receipt = {
      orderId: job.id,
      amountNgwee: unwrapParseResult(parseKwacha(amount)),
      isDeclared,
    };
    try {
      await dispatch(addReceiptAction.enqueue(receipt, [{ image: photo, purpose: 'receipt' }]));
    } catch {
      showToast(t('photoNotStored'), 'danger');
      return;
    }
    disableGuard();
    navigation.goBack();
  });

  return {
    control,
    validateTotal,
    totalNgwee,
    isRefusedByCap: hasFailedSubmit && totalNgwee > capNgwee,
    isDeclared,
    setIsDeclared,
    photo,
    setPhoto,
    photoError: isSubmitted && photo === null ? t('photoRequired') : undefined,
    submitReceipt,
  };
}

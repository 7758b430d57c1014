import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/design-system';
import { useGetOrderQuery } from '@/shared/api';

import { buildRequestForm } from './requestForm';
import type { RequestFormState } from './useRequestForm';

/** Fills `form` from the request `orderId` once. Returns the error if that cannot be loaded. */
export function useRepeatedOrder(orderId: string | undefined, form: RequestFormState): unknown {
  const { t } = useTranslation('orders');
  const { currentData: order, error } = useGetOrderQuery(orderId ? { orderId } : skipToken);

  const fillForm = useEffectEvent(async () => {
    if (order === undefined) {
      return;
    }
    const values = buildRequestForm(order);
    const mayReplace =
      [values.itemList, ''].includes(form.values.itemList.trim()) ||
      (await requestConfirmation({
        title: t('request.replace.title'),
        message: t('request.replace.message'),
        confirmLabel: t('request.replace.confirm'),
        cancelLabel: t('request.replace.cancel'),
      }));
    if (mayReplace) {
      form.updateValues(values);
    }
  });
  useEffect(() => {
    fillForm();
  }, [order?.id]);

  return order ? undefined : error;
}

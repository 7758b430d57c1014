import { useTranslation } from 'react-i18next';

import { showToast } from '@/design-system';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { api } from '@/shared/api';
import { translateError } from '@/shared/i18n';

/** Returns a function that replaces the order's delivery code and reports the result. */
export function useCodeReissue(orderId: string): () => Promise<void> {
  const { t } = useTranslation('orders');
  const { run } = useOnlineAction(api.endpoints.reissueDeliveryCode);

  return async () => {
    const result = await run({ orderId });
    if (result.ok) {
      showToast(t('tracking.code.reissued'), 'success');
    } else if (result.error) {
      showToast(translateError(result.error), 'danger');
    }
  };
}

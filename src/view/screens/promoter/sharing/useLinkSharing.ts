import { useTranslation } from 'react-i18next';

import { showToast } from '@/design-system';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useDeviceServices } from '@/services';
import { api, type PromotableProduct } from '@/shared/api';
import { translateError } from '@/shared/i18n';
import { formatKwacha } from '@/shared/utils';

export type ShareableProduct = Pick<
  PromotableProduct,
  'id' | 'name' | 'priceNgwee' | 'storeName' | 'linkUrl'
>;

interface LinkSharing {
  shareLink: () => Promise<void>;
  copyLink: () => Promise<void>;
}

/** Shares or copies the user's link to `product`. With a `linkUrl`, it works offline. */
export function useLinkSharing(product: ShareableProduct): LinkSharing {
  const { t } = useTranslation('promoter');
  const { clipboard, shareSheet } = useDeviceServices();
  const createLink = useOnlineAction(api.endpoints.createReferralLink);
  const { id, name, priceNgwee, storeName, linkUrl } = product;

  async function createUrl(): Promise<string | undefined> {
    const { data, error } = await createLink.run({ body: { productId: id } });
    if (error) {
      showToast(translateError(error), 'danger');
    }
    return data?.url;
  }

  return {
    async shareLink() {
      const url = linkUrl ?? (await createUrl());
      if (url) {
        const message = t('sharing.message', {
          name,
          price: formatKwacha(priceNgwee),
          storeName,
          url,
        });
        await shareSheet.shareText({ title: name, message });
      }
    },
    async copyLink() {
      const url = linkUrl ?? (await createUrl());
      if (url) {
        clipboard.copyText(url);
        showToast(t('sharing.copied'), 'success');
      }
    },
  };
}

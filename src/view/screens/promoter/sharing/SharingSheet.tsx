import Link from 'lucide-react-native/icons/link';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, Sheet, type SheetProps } from '@/design-system';

import { useLinkSharing, type ShareableProduct } from './useLinkSharing';

interface SharingSheetProps extends Omit<SheetProps, 'title' | 'footer'> {
  product: ShareableProduct;
  isShareable?: boolean;
}

/** Details of `product`, above Copy link and Share. */
export function SharingSheet({
  product,
  isShareable = true,
  ...sheetProps
}: SharingSheetProps): ReactNode {
  const { t } = useTranslation('promoter');
  const { copyLink, shareLink } = useLinkSharing(product);

  return (
    <Sheet
      {...sheetProps}
      title={product.name}
      footer={
        isShareable && (
          <Row wrap>
            <Button
              label={t('sharing.copy')}
              icon={Link}
              variant="secondary"
              grow
              onPress={copyLink}
            />
            <Button label={t('sharing.share')} icon={Share2} grow onPress={shareLink} />
          </Row>
        )
      }
    />
  );
}

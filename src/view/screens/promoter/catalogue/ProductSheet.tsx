import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BillRow, Divider, Note, Row, Stack, Text } from '@/design-system';
import { useGetProductQuery, type PromotableProduct } from '@/shared/api';
import { formatKwacha } from '@/shared/utils';
import { Thumbnail } from '@/view/elements';

import { SharingSheet } from '../sharing/SharingSheet';
import type { SheetVisibility } from '../sharing/useSheetItem';

interface ProductSheetProps extends SheetVisibility {
  product: PromotableProduct;
}

export function ProductSheet({ product, ...visibility }: ProductSheetProps): ReactNode {
  const { t } = useTranslation('promoter');
  const { currentData: details } = useGetProductQuery({ productId: product.id });
  const description = [product.storeName, product.neighbourhood].filter(Boolean).join(' · ');

  return (
    <SharingSheet {...visibility} product={product} description={description}>
      <Row gap="lg" wrap>
        <Thumbnail url={product.photoUrl} size={88} />
        <Stack accessible gap="none">
          <Text color="textSecondary">{t('product.unitEarning')}</Text>
          <Text variant="metric" color="success">
            {formatKwacha(product.unitCommissionNgwee)}
          </Text>
        </Stack>
      </Row>
      {details?.description ? <Text>{details.description}</Text> : null}
      <BillRow label={t('product.price')} value={formatKwacha(product.priceNgwee)} />
      <BillRow label={t('product.rate')} value={`${product.commissionPct}%`} />
      <Divider />
      <Note icon={Info} text={t('product.explanation')} />
    </SharingSheet>
  );
}

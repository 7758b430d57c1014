import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SectionHeader, Text, useIsCompactLayout } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import type { TopProduct } from '@/shared/api';
import { formatKwacha } from '@/shared/utils';
import { Thumbnail } from '@/view/elements';

export function TopProducts({ products }: { products: TopProduct[] }): ReactNode {
  const { t } = useTranslation('vendor');
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();

  return (
    <>
      <SectionHeader title={t('dashboard.topProducts')} />
      <ListGroup>
        {products.map(product => (
          <ListRow
            key={product.id}
            leading={!isCompact && <Thumbnail url={product.photoUrl} size={44} />}
            title={product.name}
            subtitle={<SalesCaption product={product} />}
            trailing={<Text variant="label">{formatKwacha(product.revenueNgwee)}</Text>}
            onPress={
              product.isDeleted
                ? undefined
                : () => navigation.navigate('ProductEditor', { productId: product.id })
            }
          />
        ))}
      </ListGroup>
    </>
  );
}

function SalesCaption({
  product: { soldCount, lowStockCount },
}: {
  product: TopProduct;
}): ReactNode {
  const { t } = useTranslation('vendor');

  return (
    <>
      {t('dashboard.sold', { count: soldCount })}
      {lowStockCount !== null && (
        <Text variant="caption" color={lowStockCount === 0 ? 'danger' : 'warning'}>
          {' · '}
          {lowStockCount === 0
            ? t('products.filters.soldOut')
            : t('dashboard.left', { count: lowStockCount })}
        </Text>
      )}
    </>
  );
}

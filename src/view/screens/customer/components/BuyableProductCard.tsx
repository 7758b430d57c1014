import Plus from 'lucide-react-native/icons/plus';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, IconButton, Row, Stepper, Text, useIsCompactLayout } from '@/design-system';
import { useCartControls } from '@/hooks/useCart';
import { useServerNow } from '@/hooks/useServerNow';
import { useAppNavigation } from '@/navigation';
import type { ProductSummary } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { formatKwacha, formatOpeningStatus } from '@/shared/utils';
import { ProductCard } from '@/view/elements';

const BUTTON_SIZE = 36;
/** The time only decides whether an opening hour names its weekday. */
const CLOCK_INTERVAL_MS = 600_000;

interface BuyableProductCardProps {
  product: ProductSummary;
  /** Leaves out the store's name and hours, where the screen already shows them. */
  isStoreHidden?: boolean;
}

function getAvailabilityBadge(
  product: ProductSummary,
  isStoreHidden: boolean,
  now: Date,
): ComponentProps<typeof Badge> | null {
  if (product.stock === 0) {
    return { label: i18n.t('customer:product.soldOut'), tone: 'danger' };
  }
  if (product.storeOpensAt && !isStoreHidden) {
    const status = { isOpen: false, opensAt: product.storeOpensAt, closesAt: null };
    return { label: formatOpeningStatus(status, now), tone: 'neutral' };
  }
  return product.isLowStock
    ? { label: i18n.t('customer:product.stockLeft', { count: product.stock }), tone: 'gold' }
    : null;
}

/** A product with an Add button, which becomes a stepper once the product is in the cart. */
export const BuyableProductCard = memo(function BuyableProductCardContent({
  product,
  isStoreHidden = false,
}: BuyableProductCardProps): ReactNode {
  const { t } = useTranslation('customer');
  const navigation = useAppNavigation();
  const cart = useCartControls(product, { id: product.storeId, name: product.storeName });
  const price = formatKwacha(product.priceNgwee);
  const priceVariant = useIsCompactLayout() ? 'label' : 'heading';
  const storeName = isStoreHidden ? undefined : product.storeName;
  const badge = getAvailabilityBadge(product, isStoreHidden, useServerNow(CLOCK_INTERVAL_MS));
  const stockLabel = product.stock > 0 && t('product.inStock');
  const isInCart = cart.quantity > 0;

  return (
    <ProductCard
      product={product}
      caption={isInCart ? t('cart.each', { price }) : (storeName ?? stockLabel)}
      badge={badge && <Badge {...badge} />}
      label={[product.name, price, storeName, badge?.label].filter(Boolean).join(', ')}
      onPress={() => navigation.push('ProductDetail', { productId: product.id })}
    >
      {isInCart ? (
        <Stepper
          label={product.name}
          value={cart.quantity}
          max={cart.maxQuantity}
          size={BUTTON_SIZE}
          onChange={cart.changeQuantity}
        />
      ) : (
        <Row gap="xs" justify="flex-end" wrap style={styles.priceRow}>
          <Text
            variant={priceVariant}
            style={styles.price}
            color={product.stock > 0 ? 'text' : 'textTertiary'}
          >
            {price}
          </Text>
          {product.stock > 0 && (
            <IconButton
              icon={Plus}
              label={t('product.add', { name: product.name })}
              variant="primary"
              size={BUTTON_SIZE}
              onPress={cart.addToCart}
            />
          )}
        </Row>
      )}
    </ProductCard>
  );
});

const styles = StyleSheet.create({
  priceRow: { minHeight: BUTTON_SIZE, alignContent: 'center' },
  price: { flexGrow: 1 },
});

import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Search from 'lucide-react-native/icons/search';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, Stepper, useIsCompactLayout } from '@/design-system';
import { useCartControls } from '@/hooks/useCart';
import { useAppNavigation } from '@/navigation';
import type { ProductDetail } from '@/shared/api';

import { openCart } from '../components/CartFooter';
import { TotalFooter } from '../components/TotalFooter';

export function ProductFooter({ product }: { product: ProductDetail }): ReactNode {
  const { t } = useTranslation('customer');
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  const photoUrl = product.photoUrls[0] ?? null;
  const cart = useCartControls({ ...product, photoUrl }, product.store);

  if (product.stock === 0) {
    return (
      <Button
        label={t('product.findSimilar')}
        icon={Search}
        variant="secondary"
        onPress={() => navigation.push('Search', { category: product.store.category })}
      />
    );
  }
  return cart.quantity === 0 ? (
    <TotalFooter
      caption={t('product.price')}
      amountNgwee={product.priceNgwee}
      action={{
        label: t('product.addToCart'),
        trailingIcon: ShoppingCart,
        onPress: cart.addToCart,
      }}
    />
  ) : (
    <Row>
      <Stepper
        label={product.name}
        value={cart.quantity}
        max={cart.maxQuantity}
        size={48}
        onChange={cart.changeQuantity}
      />
      <Button
        label={t('cart.view')}
        size={isCompact ? 'medium' : 'large'}
        trailingIcon={isCompact ? undefined : ArrowRight}
        flex
        onPress={openCart}
      />
    </Row>
  );
}

import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, spacing, Stack, Stepper, Text } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import type { QuotedLine } from '@/shared/api';
import { useAppDispatch } from '@/shared/redux';
import { cartQuantityChanged, MAX_LINE_QUANTITY, type CartItem } from '@/shared/redux/cartSlice';
import { formatKwacha } from '@/shared/utils';
import { ProductListRow } from '@/view/elements';

import { CartItemNotes } from './CartItemNotes';

export interface CartItemRowProps {
  item: CartItem;
  /** Undefined until the cart has a quote. */
  line: QuotedLine | undefined;
}

export function CartItemRow({ item, line }: CartItemRowProps): ReactNode {
  const { productId, name, quantity } = item;
  const { t } = useTranslation('customer');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const priceNgwee = line?.priceNgwee ?? item.priceNgwee;
  const isUnavailable = line?.stock === 0;
  const changeQuantity = (value: number): unknown =>
    dispatch(cartQuantityChanged({ productId, quantity: value }));
  const control = isUnavailable ? (
    <IconButton
      icon={Trash}
      label={t('cart.removeItem', { name })}
      variant="danger"
      size={36}
      style={styles.removeButton}
      onPress={() => changeQuantity(0)}
    />
  ) : (
    <Stepper
      label={name}
      value={quantity}
      max={Math.min(line?.stock ?? Infinity, MAX_LINE_QUANTITY)}
      onChange={changeQuantity}
    />
  );

  return (
    <Stack gap="sm" style={styles.row}>
      <ProductListRow
        name={name}
        photoUrl={item.photoUrl}
        control={control}
        onPress={() => navigation.navigate('ProductDetail', { productId })}
      >
        <Text
          variant="title"
          color={isUnavailable ? 'textTertiary' : 'text'}
          strikethrough={isUnavailable}
        >
          {formatKwacha(priceNgwee * quantity)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('cart.each', { price: formatKwacha(priceNgwee) })}
        </Text>
      </ProductListRow>
      {line && <CartItemNotes item={item} line={line} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  removeButton: { alignSelf: 'flex-end' },
});

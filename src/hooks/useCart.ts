import ShoppingCart from 'lucide-react-native/icons/shopping-cart';

import { requestConfirmation, showToast } from '@/design-system';
import { i18n } from '@/shared/i18n';
import { useAppDispatch, useAppSelector, type AppThunk } from '@/shared/redux';
import {
  cartItemAdded,
  cartQuantityChanged,
  cartReplaced,
  MAX_LINE_COUNT,
  MAX_LINE_QUANTITY,
  selectCartItemCount,
  selectCartQuantity,
  type CartItem,
  type CartStore,
} from '@/shared/redux/cartSlice';

function isCoveredBy({ productId, quantity }: CartItem, items: CartItem[]): boolean {
  return items.some(item => item.productId === productId && item.quantity >= quantity);
}

/** Asks first if the cart would lose anything. Resolves to false if the customer keeps it. */
export function replaceCart(store: CartStore, items: CartItem[]): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { store: currentStore, items: currentItems } = getState().cart;
    const isConfirmed =
      currentStore === null ||
      currentItems.every(item => isCoveredBy(item, items)) ||
      (await requestConfirmation({
        icon: ShoppingCart,
        title: i18n.t('customer:cart.replace.title'),
        message: i18n.t('customer:cart.replace.message', {
          count: selectCartItemCount(getState()),
          storeName: currentStore.name,
        }),
        confirmLabel: i18n.t('customer:cart.replace.confirm'),
        cancelLabel: i18n.t('customer:cart.replace.cancel'),
      }));
    if (isConfirmed) {
      dispatch(cartReplaced({ store, items }));
    }
    return isConfirmed;
  };
}

function addCartItem(store: CartStore, item: CartItem): AppThunk {
  return (dispatch, getState) => {
    const { cart } = getState();
    if (cart.store?.id !== store.id) {
      dispatch(replaceCart(store, [item]));
    } else if (cart.items.length < MAX_LINE_COUNT) {
      dispatch(cartItemAdded(item));
    } else {
      showToast(i18n.t('customer:cart.full', { count: MAX_LINE_COUNT }), 'warning');
    }
  };
}

interface CartProduct extends Pick<CartItem, 'name' | 'photoUrl' | 'priceNgwee'> {
  id: string;
  stock: number;
}

interface CartControls {
  quantity: number;
  maxQuantity: number;
  addToCart: () => void;
  /** A `quantity` of 0 removes the product. */
  changeQuantity: (quantity: number) => void;
}

/** Reads and changes the quantity of `product` in the cart. */
export function useCartControls(product: CartProduct, store: CartStore): CartControls {
  const { id: productId, name, photoUrl, priceNgwee, stock } = product;
  const dispatch = useAppDispatch();
  const item = { productId, name, photoUrl, priceNgwee, quantity: 1 };

  return {
    quantity: useAppSelector(state => selectCartQuantity(state, productId)),
    maxQuantity: Math.min(stock, MAX_LINE_QUANTITY),
    addToCart: () => dispatch(addCartItem({ id: store.id, name: store.name }, item)),
    changeQuantity: quantity => dispatch(cartQuantityChanged({ productId, quantity })),
  };
}

export function useCartItemCount(): number {
  return useAppSelector(selectCartItemCount);
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCartItemCount } from '@/hooks/useCart';
import { openScreen } from '@/navigation';
import { useAppSelector } from '@/shared/redux';
import { selectCartSubtotal } from '@/shared/redux/cartSlice';

import { TotalFooter } from './TotalFooter';

export function openCart(): void {
  openScreen({ name: 'Cart', role: 'customer' });
}

/** Leads to the cart from a screen that hides the tab bar. */
export function CartFooter(): ReactNode {
  const { t } = useTranslation(['customer', 'common']);
  const itemCount = useCartItemCount();
  const subtotalNgwee = useAppSelector(selectCartSubtotal);

  return (
    <TotalFooter
      caption={t('common:itemCount', { count: itemCount })}
      amountNgwee={subtotalNgwee}
      action={{ label: t('cart.view'), onPress: openCart }}
    />
  );
}

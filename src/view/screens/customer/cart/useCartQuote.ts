import { skipToken } from '@reduxjs/toolkit/query/react';

import { useRefreshOnReturn } from '@/hooks/useRefreshOnReturn';
import { useQuoteCartQuery, type Cart, type CartQuote } from '@/shared/api';
import { useAppSelector } from '@/shared/redux';

import { useBrowsingPin } from '../hooks/useBrowsingPin';

interface CartQuoteResult {
  /** The cart as the API takes it. Null while it is empty. */
  request: Cart | null;
  /** The latest quote for the cart's store. It stays on screen while the next one loads. */
  quote: CartQuote | undefined;
  /** False while `quote` is for other quantities or another pin. */
  isCurrent: boolean;
  error: unknown;
  refresh: () => unknown;
}

export function useCartQuote(): CartQuoteResult {
  const { store, items } = useAppSelector(state => state.cart);
  const pin = useBrowsingPin();
  const lines = items.map(({ productId, quantity, priceNgwee }) => ({
    productId,
    quantity,
    seenPriceNgwee: priceNgwee,
  }));
  const request = store && pin && { storeId: store.id, lines, ...pin };
  const query = useQuoteCartQuery(request ? { body: request } : skipToken);
  const previousQuote =
    query.data?.store.id === store?.id && !query.isError ? query.data : undefined;
  const refresh = (): unknown => !query.isUninitialized && query.refetch();
  useRefreshOnReturn(refresh);

  return {
    request,
    quote: query.currentData ?? previousQuote,
    isCurrent: query.currentData !== undefined,
    error: query.isError ? query.error : undefined,
    refresh,
  };
}

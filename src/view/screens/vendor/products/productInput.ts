import { stripInvisibleCharacters } from '@/shared/utils';

export const PRODUCT_LIMITS = {
  minNameLength: 2,
  maxNameLength: 80,
  maxDescriptionLength: 1000,
  maxPhotoCount: 6,
  maxPriceNgwee: 10_000_000,
  maxStock: 99_999,
  maxCommissionPct: 30,
};

/** Parses a typed count ("12", "1,200", "1 200") within the stock limit. */
export function parseStock(input: string): number | undefined {
  const text = stripInvisibleCharacters(input).trim();
  const stock = Number(text.replace(/\D/g, ''));
  return /^(\d+|[1-9]\d{0,2}([,\s]\d{3})+)$/.test(text) && stock <= PRODUCT_LIMITS.maxStock
    ? stock
    : undefined;
}

/** Parses a typed rate ("10", "12,5", "12.5 %") within the commission limit. Empty text is 0. */
export function parseCommissionPct(input: string): number | undefined {
  const text = stripInvisibleCharacters(input).replace(/%\s*$/, '').replace(',', '.').trim();
  const rate = Number(text);
  return /^\d*(\.\d{0,2})?$/.test(text) && rate <= PRODUCT_LIMITS.maxCommissionPct
    ? rate
    : undefined;
}

/** Previews the commission on one unit. It is rounded down, as the server rounds it. */
export function calculateCommission(priceNgwee: number, commissionPct: number): number {
  const basisPoints = Math.round(commissionPct * 100);
  return Math.floor((priceNgwee * basisPoints) / 10_000);
}

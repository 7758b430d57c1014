import type { Order, ServerConfig } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import type { RequestForm } from '@/shared/redux/requestDraftSlice';
import {
  formatAmount,
  parseItemList,
  parseKwacha,
  translateParseError,
  validateAmount,
} from '@/shared/utils';

const MAX_ITEM_LENGTH = 120;

export interface ParsedRequestForm {
  items: string[];
  budgetCapNgwee: number;
  errors: { itemList?: string; budgetCap?: string };
  isValid: boolean;
}

function validateItems(items: string[], maxItemCount = Infinity): string | undefined {
  if (items.length > maxItemCount) {
    return i18n.t('orders:errors.too_many_items', { maxItemCount });
  }
  const index = items.findIndex(item => item.length > MAX_ITEM_LENGTH);
  return index === -1
    ? undefined
    : i18n.t('orders:request.itemTooLong', { number: index + 1, length: MAX_ITEM_LENGTH });
}

/** Until `config` has loaded, only the server checks the item count and the cap's range. */
export function parseRequestForm(form: RequestForm, config?: ServerConfig): ParsedRequestForm {
  const itemList = parseItemList(form.itemList);
  const items = itemList.value ?? [];
  const errors = {
    itemList: translateParseError(itemList) ?? validateItems(items, config?.requestMaxItemCount),
    budgetCap: validateAmount(form.budgetCap, {
      minNgwee: config?.budgetCapMinNgwee,
      maxNgwee: config?.budgetCapMaxNgwee,
    }),
  };
  const budgetCapNgwee = parseKwacha(form.budgetCap).value ?? 0;
  return { items, budgetCapNgwee, errors, isValid: !errors.itemList && !errors.budgetCap };
}

export function buildRequestForm({ items, ...order }: Order): RequestForm {
  return {
    storeType: order.storeType ?? 'supermarket',
    itemList: items.map(item => item.name).join('\n'),
    budgetCap: formatAmount(order.budgetCapNgwee ?? 0),
    preferredStore: order.preferredStore ?? '',
  };
}

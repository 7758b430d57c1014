import type { ReactNode } from 'react';

import { Row, Stack, Text } from '@/design-system';
import { formatKwacha } from '@/shared/utils';
import { AmountRow, formatItemName, Thumbnail } from '@/view/elements';

import { CartItemNotes } from './CartItemNotes';
import type { CartItemRowProps } from './CartItemRow';

export function CheckoutItemRow({ item, line }: CartItemRowProps): ReactNode {
  return (
    <Stack gap="xs">
      <Row>
        <Thumbnail url={item.photoUrl} size={36} />
        <AmountRow
          flex
          amount={line && <Text variant="label">{formatKwacha(line.totalNgwee)}</Text>}
        >
          <Text>{formatItemName(item)}</Text>
        </AmountRow>
      </Row>
      {(line?.problem || line?.hasPriceChanged) && <CartItemNotes item={item} line={line} />}
    </Stack>
  );
}

import type { ReactNode } from 'react';

import { Row, Stack, Text } from '@/design-system';
import { formatKwacha } from '@/shared/utils';

interface LabelledAmount {
  label: string;
  amountNgwee: number;
}

interface HeroAmountsProps {
  primary: LabelledAmount;
  secondary: LabelledAmount;
}

/** The first row of a job's hero. */
export function HeroAmounts({ primary, secondary }: HeroAmountsProps): ReactNode {
  return (
    <Row justify="space-between" wrap>
      <Stack accessible gap="none">
        <Text variant="caption" color="onBrandSecondary">
          {primary.label}
        </Text>
        <Text variant="metric" color="onBrand">
          {formatKwacha(primary.amountNgwee)}
        </Text>
      </Stack>
      <Stack accessible gap="none" align="flex-end">
        <Text variant="caption" color="onBrandSecondary">
          {secondary.label}
        </Text>
        <Text variant="heading" color="onBrand">
          {formatKwacha(secondary.amountNgwee)}
        </Text>
      </Stack>
    </Row>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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
    <Row gap="sm" wrap>
      <Stack accessible gap="none">
        <Text variant="caption" color="onBrandSecondary">
          {primary.label}
        </Text>
        <Text variant="metric" color="onBrand">
          {formatKwacha(primary.amountNgwee)}
        </Text>
      </Stack>
      <Stack accessible gap="none" align="flex-end" style={styles.secondary}>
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

const styles = StyleSheet.create({
  secondary: { flexGrow: 1 },
});

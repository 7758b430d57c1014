import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Stack } from '@/design-system';

interface AmountRowProps {
  amount: ReactNode;
  /** Fills the remaining width of the parent row. */
  flex?: boolean;
  children: ReactNode;
}

/** Lines of text beside an amount. An amount too wide to leave them room moves below them. */
export function AmountRow({ amount, flex, children }: AmountRowProps): ReactNode {
  return (
    <Row gap="sm" wrap flex={flex} style={styles.row}>
      <Stack gap="none" style={styles.text}>
        {children}
      </Stack>
      {amount}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  text: { flexGrow: 1, flexBasis: '56%' },
});

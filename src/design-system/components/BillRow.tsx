import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../tokens';
import { Note } from './Note';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface BillRowProps {
  label: string;
  /** Already formatted for display. */
  value: string;
  description?: string;
  valueColor?: ColorName;
  /** Emphasises the row as the bill's total. */
  total?: boolean;
}

/** A label and its value, for bills, receipts and detail lists. */
export function BillRow({
  label,
  value,
  description,
  valueColor = 'text',
  total = false,
}: BillRowProps): ReactNode {
  return (
    <Row accessible align={total ? 'center' : 'flex-start'}>
      <Stack gap="none" flex>
        <Text variant={total ? 'title' : 'body'} color={total ? 'text' : 'textSecondary'}>
          {label}
        </Text>
        {description ? <Note text={description} color="textTertiary" /> : null}
      </Stack>
      <Text
        variant={total ? 'heading' : 'label'}
        color={valueColor}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '62%' },
});

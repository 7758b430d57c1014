import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, Text, TextField, type TextFieldProps } from '@/design-system';
import { KWACHA_SYMBOL } from '@/shared/utils';

export interface AmountFieldProps extends TextFieldProps {
  /** The text as typed. Read it with `parseKwacha`, and prefill it with `formatAmount`. */
  value: string;
  onChangeText: (text: string) => void;
  /** For the one amount that a screen is about. */
  large?: boolean;
}

/** An amount in kwacha. */
export function AmountField({ large = false, ...fieldProps }: AmountFieldProps): ReactNode {
  const textVariant = large ? 'metric' : 'title';

  return (
    <TextField
      inputMode="decimal"
      placeholder="0"
      textVariant={textVariant}
      leading={
        <Text variant={textVariant} style={styles.symbol}>
          {KWACHA_SYMBOL}
        </Text>
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  // Cancels the field's gap, so that the symbol and the digits read as one amount.
  symbol: { marginRight: -spacing.sm, paddingVertical: spacing.md },
});

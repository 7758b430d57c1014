import { useState, type ReactNode } from 'react';

import { createThemedStyles } from '../theme';
import { radii, sizes, spacing } from '../tokens';
import { FieldMessage } from './FieldMessage';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` as the accessible name only, for a field under its own heading. */
  labelHidden?: boolean;
  error?: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A labelled input with its hint or error below. */
export function TextField({
  label,
  labelHidden = false,
  error,
  hint,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Stack gap="sm">
      {!labelHidden && <Text variant="label">{label}</Text>}
      <Row
        gap="sm"
        style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
      </Row>
      <FieldMessage error={error} hint={hint} />
    </Stack>
  );
}

/** The padding gives up what the border gains, so the text does not move. */
const EMPHASIZED_FRAME = {
  borderWidth: 2,
  paddingHorizontal: spacing.card - 1,
  paddingVertical: 0,
};

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    minHeight: sizes.field,
    paddingHorizontal: spacing.card,
    paddingVertical: 1,
    backgroundColor: colors.inset,
    borderColor: colors.border,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  focused: { ...EMPHASIZED_FRAME, borderColor: colors.accent },
  invalid: { ...EMPHASIZED_FRAME, borderColor: colors.danger },
  input: { flex: 1, minHeight: sizes.touchTarget },
  multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));

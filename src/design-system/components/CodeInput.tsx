import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { radii, spacing } from '../tokens';
import { FieldMessage } from './FieldMessage';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

const MAX_BOX_WIDTH = 68;

interface CodeInputProps extends Pick<
  TextInputProps,
  'autoFocus' | 'autoComplete' | 'textContentType' | 'ref'
> {
  /** The accessible name of the input. */
  label: string;
  length: number;
  value: string;
  onChangeText: (code: string) => void;
  /** Called when an edit produces a code of `length` digits. */
  onComplete?: (code: string) => void;
  error?: string;
}

/** Returns the code within `text`, which may be a whole pasted message containing other numbers. */
function extractCode(text: string, length: number): string {
  const digitRuns: string[] = text.match(/\d+/g) ?? [];
  return digitRuns.find(run => run.length === length) ?? digitRuns.join('').slice(0, length);
}

/** One box per digit, drawn beneath a single invisible input so that pasting and autofill work. */
export function CodeInput({
  label,
  length,
  value,
  onChangeText,
  onComplete,
  error,
  ...inputProps
}: CodeInputProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, length - 1) : -1;
  const maxWidth = length * MAX_BOX_WIDTH + (length - 1) * spacing.sm;

  function handleChangeText(text: string): void {
    const code = extractCode(text, length);
    if (code === value) {
      return;
    }
    onChangeText(code);
    if (code.length === length) {
      onComplete?.(code);
    }
  }

  return (
    <Stack gap="sm" style={[styles.container, { maxWidth }]}>
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === activeIndex && styles.active,
                Boolean(error) && styles.invalid,
              ]}
            >
              <Text variant="headline">{value.charAt(index)}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          {...inputProps}
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          caretHidden
          style={styles.input}
        />
      </View>
      <FieldMessage error={error} />
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  container: { alignSelf: 'center', width: '100%' },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 56,
    backgroundColor: colors.inset,
    borderColor: colors.border,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  active: { backgroundColor: colors.accentTint, borderColor: colors.accent, borderWidth: 2 },
  invalid: { backgroundColor: tones.danger.background, borderColor: colors.danger },
  // At opacity 0, iOS stops delivering touches and TalkBack skips the input.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.transparent },
}));

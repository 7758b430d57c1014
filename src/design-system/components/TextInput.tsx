import type { ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  Platform,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useTheme } from '../theme';
import { MAX_FONT_SCALE, typography, type TextVariant } from '../tokens';

export interface TextInputProps extends NativeTextInputProps {
  textVariant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a frame or a visible label. Forms use `TextField`. */
export function TextInput({
  textVariant = 'bodyLarge',
  style,
  ...inputProps
}: TextInputProps): ReactNode {
  const { name, colors } = useTheme();
  const { fontFamily, fontSize, lineHeight } = typography[textVariant];

  return (
    <NativeTextInput
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accent}
      keyboardAppearance={name}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[
        styles.input,
        { fontFamily, fontSize, color: colors.text },
        // A line height misaligns the text of a single-line input on iOS.
        (inputProps.multiline || Platform.OS !== 'ios') && { lineHeight },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0 },
});

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../icons';
import { createThemedStyles } from '../theme';
import { radii, sizes, spacing } from '../tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { Touchable } from './Touchable';

interface SearchFieldProps extends TextInputProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.pill}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        textVariant="body"
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label={t('actions.clearSearch')}
          size={32}
          round
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

interface SearchButtonProps {
  label: string;
  onPress: () => void;
}

/** A button styled as a `SearchField`, for opening a search screen. */
export function SearchButton({ label, onPress }: SearchButtonProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable onPress={onPress} style={styles.pill}>
      <Icon icon={Search} color="textSecondary" />
      <Text color="textSecondary" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 50,
    paddingLeft: spacing.card,
    paddingRight: spacing.sm,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.pill,
    borderWidth: 1,
    boxShadow: shadows.card,
  },
  input: { flex: 1, minHeight: sizes.touchTarget },
}));

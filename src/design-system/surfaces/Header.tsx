import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../components/IconButton';
import { Row } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useIsCompactLayout } from '../hooks';
import { Icon } from '../icons';
import { createThemedStyles } from '../theme';
import { radii, sizes, spacing } from '../tokens';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the back button. */
  onBack?: () => void;
  /** A 44 dp `IconTile`, `Avatar` or `IconButton` before the title. */
  leading?: ReactNode;
  /** `IconButton`s after the title. */
  trailing?: ReactNode;
  /** Makes the title and subtitle a button that opens a selector. */
  onTitlePress?: () => void;
}

/** The floating header card. */
export function Header({
  title,
  subtitle,
  onBack,
  leading,
  trailing,
  onTitlePress,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxLineCount = useIsCompactLayout() ? 2 : 1;
  const titles = (
    <>
      <Row gap="xs">
        <Text role="heading" variant="title" numberOfLines={maxLineCount}>
          {title}
        </Text>
        {onTitlePress && <Icon icon={ChevronDown} size={16} color="textSecondary" />}
      </Row>
      {subtitle ? (
        <Text variant="caption" color="textSecondary" numberOfLines={maxLineCount}>
          {subtitle}
        </Text>
      ) : null}
    </>
  );

  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={ChevronLeft} label={t('actions.back')} onPress={onBack} />}
      {leading}
      {onTitlePress ? (
        <Touchable onPress={onTitlePress} hitSlop={spacing.sm} style={styles.titles}>
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.header,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.floating,
    borderWidth: 1,
    boxShadow: shadows.header,
  },
  titles: { flex: 1, paddingLeft: spacing.xs },
}));

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconTile, type IconComponent } from '../icons';
import { spacing, type ColorName, type Tone } from '../tokens';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** A string, or nested `Text` elements. */
  subtitle?: ReactNode;
  /** Shown on a tile of `tone`. Use `leading` for anything else. */
  icon?: IconComponent;
  tone?: Tone;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. It may be a control only without `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A row of a `ListGroup`. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  leading,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} color="textSecondary" />,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} size={38} />}
      {leading}
      <Stack gap="none" flex>
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 11,
  },
});

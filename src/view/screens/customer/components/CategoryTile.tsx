import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { IconTile, spacing, Text, Touchable } from '@/design-system';
import { STORE_CATEGORY_ARTWORK, type StoreCategory } from '@/view/elements';

interface CategoryTileProps {
  category: StoreCategory;
  size: number;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function CategoryTile({ category, size, onPress, style }: CategoryTileProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Touchable onPress={onPress} style={[styles.tile, style]}>
      <IconTile {...STORE_CATEGORY_ARTWORK[category]} size={size} />
      <Text variant="tabLabel" align="center">
        {t(`storeCategories.${category}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: spacing.xs, minWidth: 64, paddingHorizontal: spacing.xxs },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  Illustration,
  radii,
  Row,
  sizes,
  spacing,
  Text,
  useIsCompactLayout,
} from '@/design-system';
import { STORE_CATEGORIES, STORE_CATEGORY_ARTWORK, type StoreCategory } from '@/view/elements';

interface CategoryPickerProps {
  value: StoreCategory | null;
  onChange: (category: StoreCategory) => void;
}

export function CategoryPicker({ value, onChange }: CategoryPickerProps): ReactNode {
  const { t } = useTranslation(['vendor', 'common']);
  const isCompact = useIsCompactLayout();

  return (
    <Row role="radiogroup" aria-label={t('setup.category')} align="stretch" gap="sm" wrap>
      {STORE_CATEGORIES.map(category => (
        <Card
          key={category}
          role="radio"
          aria-checked={category === value}
          highlighted={category === value}
          padding="sm"
          gap={isCompact ? 'xxs' : 'sm'}
          onPress={() => onChange(category)}
          style={[styles.option, !isCompact && styles.horizontal]}
        >
          <Illustration name={STORE_CATEGORY_ARTWORK[category].illustration} size={28} />
          <Text variant="labelSmall" flex={!isCompact}>
            {t(`common:storeCategories.${category}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexBasis: '45%',
    flexGrow: 1,
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.button,
  },
  horizontal: { flexDirection: 'row', paddingLeft: spacing.md },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/design-system';

import { STORE_CATEGORIES, STORE_CATEGORY_ARTWORK, type StoreCategory } from './artwork';

interface CategoryChipsProps {
  value: StoreCategory | undefined;
  onChange: (category: StoreCategory | undefined) => void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactNode {
  const { t } = useTranslation(['customer', 'common']);
  // The category that is selected on mount comes first, where it is visible without scrolling.
  const [categories] = useState(() =>
    value ? [value, ...STORE_CATEGORIES.filter(category => category !== value)] : STORE_CATEGORIES,
  );

  return (
    <ChipRow<StoreCategory | undefined>
      label={t('home.categories')}
      value={value}
      onChange={onChange}
      options={[
        { value: undefined, label: t('search.allCategories') },
        ...categories.map(category => ({
          value: category,
          label: t(`common:storeCategories.${category}`),
          illustration: STORE_CATEGORY_ARTWORK[category].illustration,
        })),
      ]}
    />
  );
}

import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, SelectableCard, Sheet } from '@/design-system';
import type { ListPromotableProductsApiArg } from '@/shared/api';

export type ProductSort = NonNullable<ListPromotableProductsApiArg['sort']>;

const SORTS: ProductSort[] = ['earnings', 'rate'];

interface SortButtonProps {
  value: ProductSort;
  onChange: (sort: ProductSort) => void;
}

export function SortButton({ value, onChange }: SortButtonProps): ReactNode {
  const { t } = useTranslation('promoter');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectSort(sort: ProductSort): void {
    setIsSheetVisible(false);
    onChange(sort);
  }

  return (
    <>
      <IconButton
        icon={ArrowDownWideNarrow}
        label={t('catalogue.sort')}
        variant="floating"
        size={48}
        round
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('catalogue.sort')}
      >
        {SORTS.map(sort => (
          <SelectableCard
            key={sort}
            title={t(`catalogue.sorts.${sort}.title`)}
            description={t(`catalogue.sorts.${sort}.description`)}
            selected={sort === value}
            onPress={() => selectSort(sort)}
          />
        ))}
      </Sheet>
    </>
  );
}

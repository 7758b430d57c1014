import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, Row, SelectableTile, useIsCompactLayout } from '@/design-system';
import { STORE_TYPE_ARTWORK } from '@/view/elements';

const STORE_TYPES = ['supermarket', 'pharmacy', 'market'] as const;

type StoreType = (typeof STORE_TYPES)[number];

interface StoreTypePickerProps {
  value: StoreType;
  onChange: (storeType: StoreType) => void;
}

/** Three tiles, or chips in a compact layout, where a tile would truncate its title. */
export function StoreTypePicker({ value, onChange }: StoreTypePickerProps): ReactNode {
  const { t } = useTranslation(['orders', 'common']);
  const isCompact = useIsCompactLayout();
  const options = STORE_TYPES.map(storeType => ({
    value: storeType,
    label: t(`common:storeTypes.${storeType}`),
    illustration: STORE_TYPE_ARTWORK[storeType].illustration,
  }));

  return isCompact ? (
    <ChipRow
      label={t('request.storeType')}
      options={options}
      value={value}
      onChange={onChange}
      wrap
    />
  ) : (
    <Row role="radiogroup" aria-label={t('request.storeType')} gap="sm" align="stretch">
      {options.map(option => (
        <SelectableTile
          key={option.value}
          title={option.label}
          illustration={option.illustration}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

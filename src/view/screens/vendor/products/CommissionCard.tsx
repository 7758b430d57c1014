import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BillRow, Card, ChipRow, Divider, Text, TextField } from '@/design-system';
import { formatKwacha, parseKwacha } from '@/shared/utils';

import type { ProductFormValues } from './formValues';
import { calculateCommission, parseCommissionPct, PRODUCT_LIMITS } from './productInput';

const PRESET_OPTIONS = [0, 5, 10, 15, 20].map(rate => ({ value: rate, label: `${rate}%` }));

export function CommissionCard({ control }: { control: Control<ProductFormValues> }): ReactNode {
  const { t } = useTranslation('vendor');
  const { field, fieldState } = useController({
    control,
    name: 'commission',
    rules: {
      validate: text =>
        parseCommissionPct(text) !== undefined || t('commission.invalid', PRODUCT_LIMITS),
    },
  });
  const priceNgwee = parseKwacha(useWatch({ control, name: 'price' })).value ?? 0;
  const rate = parseCommissionPct(field.value);
  const commissionNgwee = calculateCommission(priceNgwee, rate ?? 0);

  return (
    <Card>
      <TextField
        ref={field.ref}
        label={t('commission.label')}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        hint={t('commission.hint', PRODUCT_LIMITS)}
        inputMode="decimal"
        textVariant="title"
        selectTextOnFocus
        trailing={<Text variant="title">%</Text>}
      />
      <ChipRow
        label={t('commission.presets')}
        options={PRESET_OPTIONS}
        value={rate}
        onChange={preset => field.onChange(String(preset))}
        wrap
      />
      {priceNgwee > 0 && rate !== undefined && (
        <>
          <Divider dashed />
          <BillRow label={t('commission.promoterEarns')} value={formatKwacha(commissionNgwee)} />
          <BillRow
            total
            label={t('commission.vendorKeeps')}
            description={
              commissionNgwee > 0
                ? t('commission.withoutPromoter', { amount: formatKwacha(priceNgwee) })
                : undefined
            }
            value={formatKwacha(priceNgwee - commissionNgwee)}
            valueColor="success"
          />
        </>
      )}
    </Card>
  );
}

import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Note, Row, Stack, TextField, useIsCompactLayout } from '@/design-system';
import { FormAmountField } from '@/view/elements';

import { calculateStockDelta, type ProductFormValues } from './formValues';
import { parseStock, PRODUCT_LIMITS } from './productInput';

interface PriceAndStockFieldsProps {
  control: Control<ProductFormValues>;
  /** The stock now, which a sale can change while the editor is open. */
  currentStock: number;
}

export function PriceAndStockFields({
  control,
  currentStock,
}: PriceAndStockFieldsProps): ReactNode {
  const { t } = useTranslation('vendor');
  const { field, fieldState, formState } = useController({
    control,
    name: 'stockEdit',
    rules: {
      validate: edit =>
        edit === null || parseStock(edit.text) !== undefined || t('editor.stockInvalid'),
    },
  });
  const isCompact = useIsCompactLayout();
  const baseline = field.value?.baseline ?? currentStock;
  const savedStock = Math.max(0, currentStock + calculateStockDelta(field.value));

  return (
    <>
      <Row align="flex-start" wrap={isCompact}>
        <Stack flex style={isCompact && styles.fullWidth}>
          <FormAmountField
            control={control}
            name="price"
            label={t('editor.price')}
            minNgwee={1}
            maxNgwee={PRODUCT_LIMITS.maxPriceNgwee}
          />
        </Stack>
        <Stack flex style={isCompact && styles.fullWidth}>
          <TextField
            ref={field.ref}
            label={t('editor.stock')}
            placeholder="0"
            value={field.value?.text ?? String(currentStock)}
            onChangeText={text => field.onChange({ text, baseline })}
            error={fieldState.error?.message}
            inputMode="numeric"
            textVariant="title"
            selectTextOnFocus
          />
        </Stack>
      </Row>
      {baseline !== currentStock && !formState.isSubmitSuccessful && !formState.isSubmitting && (
        <Note
          role="alert"
          icon={RefreshCw}
          color="warning"
          bold
          text={t('editor.stockChanged', { baseline, currentStock, savedStock })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { minWidth: '100%' },
});

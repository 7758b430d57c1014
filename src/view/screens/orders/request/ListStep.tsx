import Pill from 'lucide-react-native/icons/pill';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput as NativeTextInput } from 'react-native';

import {
  Badge,
  Banner,
  Card,
  ChipRow,
  createThemedStyles,
  FieldMessage,
  Note,
  Row,
  SectionHeader,
  Text,
  TextInput,
  useIsCompactLayout,
} from '@/design-system';
import { formatAmount, formatKwacha, KWACHA_SYMBOL } from '@/shared/utils';

import { StoreTypePicker } from './StoreTypePicker';
import type { RequestFormState } from './useRequestForm';

const CAP_OPTIONS = [10_000, 20_000, 40_000, 80_000].map(value => ({
  value,
  label: formatKwacha(value),
}));

interface ListStepProps {
  form: RequestFormState;
  /** Errors show once it is positive, and each increment focuses the first invalid field. */
  failedAttemptCount: number;
}

export function ListStep({ form, failedAttemptCount }: ListStepProps): ReactNode {
  const { t } = useTranslation(['orders', 'common']);
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const itemListRef = useRef<NativeTextInput>(null);
  const budgetCapRef = useRef<NativeTextInput>(null);
  const { values, items, updateValues } = form;
  const errors = failedAttemptCount > 0 ? form.errors : {};

  const focusInvalidField = useEffectEvent(() =>
    (errors.itemList ? itemListRef : budgetCapRef).current?.focus(),
  );
  useEffect(() => {
    if (failedAttemptCount > 0) {
      focusInvalidField();
    }
  }, [failedAttemptCount]);

  return (
    <>
      <StoreTypePicker
        value={values.storeType}
        onChange={storeType => updateValues({ storeType })}
      />
      {values.storeType === 'pharmacy' && (
        <Banner tone="warning" icon={Pill} message={t('request.pharmacyNote')} />
      )}
      <SectionHeader
        title={t('request.itemList')}
        trailing={
          items.length > 0 &&
          !isCompact && <Badge label={t('common:itemCount', { count: items.length })} />
        }
      />
      <Card gap="xs" style={Boolean(errors.itemList) && styles.invalid}>
        <TextInput
          ref={itemListRef}
          aria-label={t('request.itemList')}
          accessibilityHint={errors.itemList ?? t('request.itemListHint')}
          placeholder={t(`request.itemListPlaceholder.${values.storeType}`)}
          value={values.itemList}
          onChangeText={itemList => updateValues({ itemList })}
          multiline
          style={styles.itemList}
        />
        <FieldMessage error={errors.itemList} hint={t('request.itemListHint')} />
      </Card>
      <SectionHeader title={t('budgetCap')} />
      <Card gap="sm" style={Boolean(errors.budgetCap) && styles.invalid}>
        <Row gap="none">
          <Text variant="metric">{KWACHA_SYMBOL}</Text>
          <TextInput
            ref={budgetCapRef}
            aria-label={t('budgetCap')}
            accessibilityHint={errors.budgetCap}
            inputMode="decimal"
            placeholder="0"
            textVariant="metric"
            value={values.budgetCap}
            onChangeText={budgetCap => updateValues({ budgetCap })}
            style={styles.budgetCap}
          />
        </Row>
        <FieldMessage error={errors.budgetCap} />
        <ChipRow
          label={t('request.capOptions')}
          options={CAP_OPTIONS}
          value={form.budgetCapNgwee}
          onChange={capNgwee => updateValues({ budgetCap: formatAmount(capNgwee) })}
          wrap
        />
        <Note icon={ShieldCheck} color="success" text={t('unspentCapNote')} />
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  itemList: { minHeight: 130, lineHeight: 26, textAlignVertical: 'top' },
  budgetCap: { flex: 1, minHeight: 48 },
  invalid: { borderColor: colors.danger },
}));

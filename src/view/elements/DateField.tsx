import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createThemedStyles,
  FieldMessage,
  Icon,
  radii,
  sizes,
  spacing,
  Stack,
  Text,
  Touchable,
} from '@/design-system';
import { useDeviceServices, type DatePickerProps } from '@/services';
import { formatInLusaka } from '@/shared/utils';

interface DateFieldProps extends Pick<
  DatePickerProps,
  'initialDate' | 'minimumDate' | 'maximumDate'
> {
  label: string;
  placeholder: string;
  /** Formatted as `yyyy-MM-dd`. While it is undefined, the picker opens at `initialDate`. */
  value: string | undefined;
  onChange: (date: string) => void;
  error?: string;
}

/** A labelled field that opens the system date picker. */
export function DateField({
  label,
  placeholder,
  value,
  onChange,
  error,
  initialDate,
  ...range
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { DatePicker } = useDeviceServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = value ? formatInLusaka(value, 'd MMMM yyyy') : placeholder;

  return (
    <Stack gap="sm">
      <Text variant="label">{label}</Text>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.frame, Boolean(error) && styles.invalid]}
      >
        <Icon icon={Calendar} color="textSecondary" />
        <Text variant="bodyLarge" color={value ? 'text' : 'textTertiary'} flex>
          {text}
        </Text>
      </Touchable>
      <FieldMessage error={error} />
      {isPickerOpen && (
        <DatePicker
          {...range}
          initialDate={value ?? initialDate}
          confirmLabel={t('actions.done')}
          cancelLabel={t('actions.cancel')}
          onConfirm={date => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.card,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  invalid: { borderWidth: 2, borderColor: colors.danger, paddingHorizontal: spacing.card - 1 },
}));

import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Checkbox, Note, Row, Sheet, Stack } from '@/design-system';
import type { DayHours } from '@/shared/api';
import { FormTextField } from '@/view/elements';

import { parseTime } from './hours';

const FIELD_NAMES = ['openingTime', 'closingTime'] as const;

interface DayHoursSheetProps {
  title: string;
  initialHours: DayHours;
  onSave: (dayHours: DayHours, appliesToOpenDays: boolean) => void;
  onClose: () => void;
}

export function DayHoursSheet({
  title,
  initialHours,
  onSave,
  onClose,
}: DayHoursSheetProps): ReactNode {
  const { t } = useTranslation(['vendor', 'common']);
  const { control, handleSubmit } = useForm({ defaultValues: initialHours });
  const [appliesToOpenDays, setAppliesToOpenDays] = useState(false);
  const [openingTime, closingTime] = useWatch({ control, name: FIELD_NAMES }).map(parseTime);
  const dayHours = openingTime && closingTime ? { openingTime, closingTime } : undefined;
  const submitHours = handleSubmit(() => dayHours && onSave(dayHours, appliesToOpenDays));

  return (
    <Sheet
      visible
      title={title}
      description={t('hours.clockHint')}
      onClose={onClose}
      footer={<Button label={t('common:actions.done')} onPress={submitHours} />}
    >
      <Row align="flex-start">
        {FIELD_NAMES.map(name => (
          <Stack key={name} flex>
            <FormTextField
              control={control}
              name={name}
              label={t(`hours.${name}`)}
              validate={text => (parseTime(text) ? undefined : t('hours.invalidTime'))}
              inputMode="decimal"
              textVariant="title"
              selectTextOnFocus
            />
          </Stack>
        ))}
      </Row>
      {dayHours && dayHours.closingTime <= dayHours.openingTime && (
        <Note
          icon={Moon}
          color="warning"
          bold
          text={t('hours.closesNextDay', { time: closingTime })}
        />
      )}
      <Checkbox
        label={t('hours.applyToOpenDays')}
        value={appliesToOpenDays}
        onChange={setAppliesToOpenDays}
      />
    </Sheet>
  );
}

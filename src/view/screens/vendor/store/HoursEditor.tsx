import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  ChipRow,
  FieldMessage,
  Row,
  sizes,
  spacing,
  Stack,
  Switch,
  Text,
  TextButton,
  useIsCompactLayout,
} from '@/design-system';
import type { DayHours, WeeklyHours } from '@/shared/api';
import { formatDayHours, WEEKDAYS, type Weekday } from '@/shared/utils';

import { DayHoursSheet } from './DayHoursSheet';
import {
  buildWeeklyHours,
  DEFAULT_DAY_HOURS,
  findHoursPreset,
  HOURS_PRESET_NAMES,
  HOURS_PRESETS,
} from './hours';

interface HoursEditorProps {
  /** Null is open all day, every day. */
  value: WeeklyHours | null;
  onChange: (hours: WeeklyHours | null) => void;
  error?: string;
}

export function HoursEditor({ value, onChange, error }: HoursEditorProps): ReactNode {
  const { t } = useTranslation('vendor');

  return (
    <Card>
      <ChipRow
        label={t('hours.title')}
        options={HOURS_PRESET_NAMES.map(name => ({
          value: name,
          label: t(`hours.presets.${name}`),
        }))}
        value={findHoursPreset(value)}
        onChange={name => onChange(HOURS_PRESETS[name])}
        wrap
      />
      {value && <WeekEditor hours={value} onChange={onChange} />}
      <FieldMessage error={error} hint={t(value ? 'hours.editHint' : 'hours.allDayHint')} />
    </Card>
  );
}

function WeekEditor({
  hours,
  onChange,
}: {
  hours: WeeklyHours;
  onChange: (hours: WeeklyHours) => void;
}): ReactNode {
  const { t } = useTranslation(['vendor', 'common']);
  const DayLayout = useIsCompactLayout() ? Stack : Row;
  const [editedWeekday, setEditedWeekday] = useState<Weekday>();
  const usualHours = WEEKDAYS.map(weekday => hours[weekday]).find(Boolean) ?? DEFAULT_DAY_HOURS;

  function saveDayHours(dayHours: DayHours, appliesToOpenDays: boolean): void {
    const isAffected = (weekday: Weekday): boolean =>
      appliesToOpenDays ? hours[weekday] !== null : weekday === editedWeekday;
    onChange(buildWeeklyHours(weekday => (isAffected(weekday) ? dayHours : hours[weekday])));
    setEditedWeekday(undefined);
  }

  return (
    <Stack gap="none">
      {WEEKDAYS.map(weekday => {
        const day = t(`common:weekdays.${weekday}`);
        const hoursText = formatDayHours(hours[weekday]);
        return (
          <Row key={weekday} style={styles.day}>
            <DayLayout gap="xxs" justify="space-between" flex>
              <Text variant="label">{day}</Text>
              {hours[weekday] ? (
                <TextButton
                  label={hoursText}
                  aria-label={`${day}, ${hoursText}`}
                  onPress={() => setEditedWeekday(weekday)}
                />
              ) : (
                <Text color="textSecondary">{hoursText}</Text>
              )}
            </DayLayout>
            <Switch
              label={t('hours.openOn', { day })}
              value={hours[weekday] !== null}
              onChange={isOpen => onChange({ ...hours, [weekday]: isOpen ? usualHours : null })}
            />
          </Row>
        );
      })}
      {editedWeekday && (
        <DayHoursSheet
          title={t(`common:weekdays.${editedWeekday}`)}
          initialHours={hours[editedWeekday] ?? usualHours}
          onSave={saveDayHours}
          onClose={() => setEditedWeekday(undefined)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  day: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
});

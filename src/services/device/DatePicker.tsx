import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Button, Modal, Platform, PlatformColor, StyleSheet, View } from 'react-native';

import type { DatePickerProps } from '../types/system';

function formatDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

function parseRange({ minimumDate, maximumDate }: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
  };
}

/** Uses the imperative API, because the component resets the dialog whenever a callback changes. */
function AndroidDatePicker(props: DatePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(formatDate(date)));
  const cancelDialog = useEffectEvent(() => props.onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...parseRange(props),
      mode: 'date',
      display: 'spinner',
      value: parseISO(props.initialDate),
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const [date, setDate] = useState(() => parseISO(props.initialDate));
  return (
    <Modal transparent animationType="fade" onRequestClose={props.onCancel}>
      <View style={styles.backdrop}>
        <View
          style={[styles.dialog, { backgroundColor: PlatformColor('secondarySystemBackground') }]}
        >
          <DateTimePicker
            {...parseRange(props)}
            mode="date"
            display="spinner"
            value={date}
            onValueChange={(_event, value) => setDate(value)}
          />
          <View style={styles.actions}>
            <Button title={props.cancelLabel} onPress={props.onCancel} />
            <Button title={props.confirmLabel} onPress={() => props.onConfirm(formatDate(date))} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#00000066',
  },
  dialog: { borderRadius: 24, paddingVertical: 12 },
  actions: { flexDirection: 'row', justifyContent: 'space-evenly' },
});

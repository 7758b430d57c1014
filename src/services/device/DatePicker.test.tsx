import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = DateTimePickerAndroid.open as jest.Mock;
const PROPS = {
  initialDate: '2000-02-29',
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

test('converts between calendar dates and local midnight', () => {
  const onConfirm = jest.fn();
  render(<DatePicker {...PROPS} onConfirm={onConfirm} />);
  const { value, onValueChange } = openDialog.mock.lastCall[0];

  onValueChange({}, new Date(1998, 3, 12));

  expect(value).toEqual(new Date(2000, 1, 29));
  expect(onConfirm).toHaveBeenCalledWith('1998-04-12');
});

test('a new callback does not reset the open dialog', () => {
  const { rerender } = render(<DatePicker {...PROPS} onConfirm={jest.fn()} />);

  rerender(<DatePicker {...PROPS} onConfirm={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { renderInApp } from '../../dev/testing/app/renderInApp';
import { addDays } from '../../domain/calendar/days';
import IosDatePicker from './DatePicker.ios';
import AndroidDatePicker from './DatePicker.tsx';
import { pickedDay, pickerDates } from './pickerDates';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'Calendar',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  value: '2027-03-01',
  label: 'Date',
  confirmLabel: 'Done',
  onPick: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(jest.clearAllMocks);

test('a day comes back as itself, and lies within limits that name it', () => {
  fc.assert(
    fc.property(fc.nat(3000), offset => {
      const day = addDays('2024-01-01', offset);
      const { value, minimumDate, maximumDate } = pickerDates({
        value: day,
        min: day,
        max: day,
      });
      expect([minimumDate, value, maximumDate].map(pickedDay)).toEqual([
        day,
        day,
        day,
      ]);
      expect(minimumDate <= value && value <= maximumDate).toBe(true);
    }),
  );
});

test("Android's dialog opens once, reports either answer and closes with the screen", () => {
  render(<AndroidDatePicker {...props} />);
  screen.rerender(<AndroidDatePicker {...props} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);

  const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
  dialog.onValueChange({}, new Date(2027, 2, 28, 0, 30));
  expect(props.onPick).toHaveBeenCalledWith('2027-03-28');
  dialog.onDismiss();
  expect(props.onCancel).toHaveBeenCalled();

  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalled();
});

test('on iOS the day counts only once it is confirmed', () => {
  renderInApp(<IosDatePicker {...props} />);
  fireEvent(
    screen.UNSAFE_getByType('Calendar'),
    'valueChange',
    {},
    new Date(2027, 2, 5),
  );
  expect(props.onPick).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(props.onPick).toHaveBeenCalledWith('2027-03-05');
});

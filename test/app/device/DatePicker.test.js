/** @jest-environment <rootDir>/test/app/device/berlinEnvironment.cjs */
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import moment from 'moment';
import 'moment/locale/ar';
import { Platform } from 'react-native';
import DatePicker from '../../../src/device/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const JANUARY_15_AT_0030_IN_BERLIN = new Date('2027-01-14T23:30:00Z');

const nativePicker = Platform.select({
  android: DateTimePickerAndroid.open,
  ios: DateTimePicker,
});

function renderDatePicker(props) {
  const onChange = jest.fn();
  const onDismiss = jest.fn();
  render(
    <DatePicker
      value={null}
      onChange={onChange}
      onDismiss={onDismiss}
      {...props}
    />,
  );
  const [pickerOptions] = nativePicker.mock.lastCall;
  return { pickerOptions, onChange, onDismiss };
}

beforeEach(() => {
  jest.clearAllMocks();
  moment.locale('en');
});

test('15 January picked at 00:30 in Berlin stays 15 January', () => {
  const { pickerOptions, onChange } = renderDatePicker();

  pickerOptions.onValueChange({}, JANUARY_15_AT_0030_IN_BERLIN);

  expect(onChange).toHaveBeenCalledWith('2027-01-15');
});

test('the date has ASCII digits when the app language is Arabic', () => {
  moment.locale('ar');
  const { pickerOptions, onChange } = renderDatePicker({ language: 'ar' });

  pickerOptions.onValueChange({}, new Date(2027, 2, 5));

  expect(onChange).toHaveBeenCalledWith('2027-03-05');
});

test('value and minimumDate are parsed as local midnight', () => {
  const { pickerOptions } = renderDatePicker({
    value: '2027-01-15',
    minimumDate: '2027-01-07',
  });

  expect(pickerOptions).toMatchObject({
    value: new Date('2027-01-15T00:00:00+01:00'),
    minimumDate: new Date('2027-01-07T00:00:00+01:00'),
  });
});

test('the picker starts at minimumDate when value is null', () => {
  const { pickerOptions } = renderDatePicker({ minimumDate: '2027-01-07' });

  expect(pickerOptions.value).toEqual(new Date(2027, 0, 7));
});

if (Platform.OS === 'ios') {
  test('the calendar is inline and in the app language', () => {
    const { pickerOptions } = renderDatePicker({ language: 'de' });

    expect(pickerOptions).toMatchObject({ display: 'inline', locale: 'de' });
  });
}

if (Platform.OS === 'android') {
  test('cancelling the dialog calls onDismiss', () => {
    const { pickerOptions, onDismiss } = renderDatePicker();

    pickerOptions.onDismiss();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('a dialog that fails to open calls onDismiss', () => {
    const { pickerOptions, onDismiss } = renderDatePicker();

    pickerOptions.onError(new Error('E_NO_ACTIVITY'));

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('a render with new callbacks does not reopen the dialog', () => {
    renderDatePicker();

    screen.rerender(<DatePicker value={null} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog', () => {
    renderDatePicker();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
}

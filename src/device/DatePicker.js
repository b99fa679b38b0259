import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

const DATE_FORMAT = 'YYYY-MM-DD';
// Moment's Arabic locale formats with Arabic-Indic digits.
const DATE_LOCALE = 'en';

// Both conversions use local time. In UTC, 00:30 in Berlin is the previous day.
function parseDate(dateString) {
  return dateString
    ? moment(dateString, DATE_FORMAT, DATE_LOCALE).toDate()
    : undefined;
}

function formatDate(date) {
  return moment(date).locale(DATE_LOCALE).format(DATE_FORMAT);
}

function buildPickerOptions({ value, minimumDate, onChange }) {
  return {
    mode: 'date',
    value: parseDate(value ?? minimumDate) ?? new Date(),
    minimumDate: parseDate(minimumDate),
    onValueChange: (_event, date) => onChange(formatDate(date)),
  };
}

// The dialog opens once, with the props of the first render, and uses the
// system language.
const AndroidDatePicker = ({ value, minimumDate, onChange, onDismiss }) => {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...buildPickerOptions({ value, minimumDate, onChange }),
      onDismiss,
      onError: onDismiss,
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
};

const IosDatePicker = ({ value, minimumDate, language, onChange }) => (
  <DateTimePicker
    {...buildPickerOptions({ value, minimumDate, onChange })}
    display="inline"
    locale={language}
  />
);

const DatePicker = Platform.select({
  android: AndroidDatePicker,
  ios: IosDatePicker,
});

export default DatePicker;

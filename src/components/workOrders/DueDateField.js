import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { useDevice } from '../../hooks/useDevice';
import { formatCalendarDate, getCurrentCalendarDate } from '../../utils/dates';
import IconButton from '../common/IconButton';
import PickerField from '../common/PickerField';
import CalendarSheet from './CalendarSheet';

// `value` is YYYY-MM-DD or null.
const DueDateField = ({ value, error, onChange }) => {
  const { t, i18n } = useTranslation('workOrders');
  const { DatePicker } = useDevice().components;
  const [isPicking, setIsPicking] = useState(false);

  const renderPicker = () => {
    const currentDate = getCurrentCalendarDate();
    const pickerProps = {
      value: value ?? currentDate,
      minimumDate: currentDate,
      language: i18n.language,
      onChange: date => {
        setIsPicking(false);
        onChange(date);
      },
      onDismiss: () => setIsPicking(false),
    };
    // On Android, DatePicker is a system dialog.
    return Platform.OS === 'android' ? (
      <DatePicker {...pickerProps} />
    ) : (
      <CalendarSheet title={t('dueDate.title')} {...pickerProps} />
    );
  };

  return (
    <View style={styles.row}>
      <PickerField
        label={t('dueDate.label')}
        icon="calendar-outline"
        valueText={value && formatCalendarDate(value)}
        placeholder={t('dueDate.none')}
        error={error}
        style={styles.field}
        onPress={() => setIsPicking(true)}
      />
      {Boolean(value) && (
        <IconButton
          icon="close-circle-outline"
          label={t('dueDate.clear')}
          style={styles.clearButton}
          onPress={() => onChange(null)}
        />
      )}
      {isPicking && renderPicker()}
    </View>
  );
};

export default DueDateField;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  field: { flex: 1 },
  clearButton: { height: SIZES.control, marginStart: SPACING.xs },
});

import { fieldStyle } from './fieldStyle';

const DatePicker = ({ value, minimumDate, language, onChange }) => {
  // The input also reports the incomplete dates that occur while a year is typed.
  const handleChange = ({ target }) => {
    if (target.validity.valid) {
      onChange(target.value);
    }
  };

  return (
    <input
      type="date"
      aria-label="Date"
      required
      lang={language}
      defaultValue={value}
      min={minimumDate}
      onChange={handleChange}
      style={fieldStyle}
    />
  );
};

export default DatePicker;

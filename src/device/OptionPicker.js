import { Picker } from '@react-native-picker/picker';

// iOS draws a wheel that calls onChange whenever it stops, so the caller
// confirms the value with a button. Android draws a field that opens a dialog.
const OptionPicker = ({ options, value, onChange, accessibilityLabel }) => {
  // Items are addressed by index, because the native views do not preserve
  // values such as null.
  const selectedIndex = options.findIndex(option => option.value === value);

  return (
    <Picker
      accessibilityLabel={accessibilityLabel}
      prompt={accessibilityLabel}
      selectedValue={String(selectedIndex)}
      onValueChange={(_itemValue, index) => onChange(options[index].value)}
    >
      {options.map((option, index) => (
        <Picker.Item
          key={option.value}
          label={option.label}
          value={String(index)}
        />
      ))}
    </Picker>
  );
};

export default OptionPicker;

import { fieldStyle } from './fieldStyle';

const OptionPicker = ({ options, value, onChange, accessibilityLabel }) => (
  <select
    aria-label={accessibilityLabel}
    value={String(value)}
    onChange={({ target }) => onChange(options[target.selectedIndex].value)}
    style={fieldStyle}
  >
    {options.map(option => (
      <option key={option.value} value={String(option.value)}>
        {option.label}
      </option>
    ))}
  </select>
);

export default OptionPicker;

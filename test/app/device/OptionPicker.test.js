import { render, screen } from '@testing-library/react-native';
import OptionPicker from '../../../src/device/OptionPicker';

jest.mock('@react-native-picker/picker', () => {
  const { View } = require('react-native');
  const Picker = props => <View {...props} />;
  Picker.Item = ({ label, value }) => <View testID={label} value={value} />;
  return { Picker };
});

const OPTIONS = [
  { value: 'user-1', label: 'Anna Weber' },
  { value: null, label: 'Unassigned' },
];

test.each(OPTIONS)(
  'selects the item of the value $value',
  ({ value, label }) => {
    render(<OptionPicker options={OPTIONS} value={value} />);

    expect(screen.root).toHaveProp(
      'selectedValue',
      screen.getByTestId(label).props.value,
    );
  },
);

test('onChange receives a null value unchanged', () => {
  const onChange = jest.fn();
  render(<OptionPicker options={OPTIONS} value="user-1" onChange={onChange} />);

  screen.root.props.onValueChange(
    screen.getByTestId('Unassigned').props.value,
    1,
  );

  expect(onChange).toHaveBeenCalledWith(null);
});

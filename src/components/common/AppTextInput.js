import { TextInput } from 'react-native';
import { getInputDirection } from '../../utils/textDirection';

// On iOS an input ignores the layout direction and needs `writingDirection`.
const AppTextInput = ({ value, style, ...inputProps }) => (
  <TextInput
    value={value}
    style={[{ writingDirection: getInputDirection(value) }, style]}
    {...inputProps}
  />
);

export default AppTextInput;

import { useContext } from 'react';
import { TextInput } from 'react-native';
import { getInputDirection } from '../../utils/textDirection';
import { FontScaleLimitContext } from './FontScaleLimit';

const AppTextInput = ({ value, style, ...inputProps }) => {
  const maxFontScale = useContext(FontScaleLimitContext);

  return (
    <TextInput
      maxFontSizeMultiplier={maxFontScale}
      value={value}
      // On iOS an input ignores the layout direction.
      style={[{ writingDirection: getInputDirection(value) }, style]}
      {...inputProps}
    />
  );
};

export default AppTextInput;

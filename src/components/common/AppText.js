import { useContext } from 'react';
import { Text } from 'react-native';
import { COLORS, FONTS, TYPOGRAPHY } from '../../constants/theme';
import { getTextDirection } from '../../utils/textDirection';
import { FontScaleLimitContext } from './FontScaleLimit';

// `language` is that of a user's text, which keeps its own direction.
const AppText = ({
  variant = 'body',
  weight,
  color = COLORS.text,
  language,
  style,
  ...textProps
}) => {
  const direction = getTextDirection(language);
  const maxFontScale = useContext(FontScaleLimitContext);

  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[
        TYPOGRAPHY[variant],
        // Android aligns a paragraph by `direction`, iOS by `writingDirection`.
        { color, direction, writingDirection: direction },
        weight && { fontFamily: FONTS[weight] },
        style,
      ]}
      {...textProps}
    />
  );
};

export default AppText;

import { isRightToLeftLanguage } from '@domelda/domain';
import { Text } from 'react-native';
import { COLORS, FONTS, TYPOGRAPHY } from '../../constants/theme';
import i18n from '../../locales/i18n';

// `language` is that of a user's text, which keeps its own direction.
const AppText = ({
  variant = 'body',
  weight,
  color = COLORS.text,
  language,
  style,
  ...textProps
}) => {
  const direction = isRightToLeftLanguage(language ?? i18n.language)
    ? 'rtl'
    : 'ltr';

  return (
    <Text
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

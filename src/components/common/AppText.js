import { useContext } from 'react';
import { Text } from 'react-native';
import { COLORS, FONTS, TYPOGRAPHY } from '../../constants/theme';
import { isolateDirection } from '../../utils/formatters';
import {
  getTextDirection,
  hasRightToLeftScript,
} from '../../utils/textDirection';
import { FontScaleLimitContext } from './FontScaleLimit';

// Arabic letters reach lower than Inter's line heights allow.
const RIGHT_TO_LEFT_LINE_HEIGHT_RATIO = 1.6;

// Keeps a name such as "1. OG" in its order on a right-to-left screen.
function isolateLeftToRightText(children) {
  return typeof children === 'string' && !hasRightToLeftScript(children)
    ? isolateDirection(children)
    : children;
}

// `language` is that of a user's text, which keeps its own direction.
const AppText = ({
  variant = 'body',
  weight,
  color = COLORS.text,
  language,
  style,
  children,
  ...textProps
}) => {
  const direction = getTextDirection(language);
  const typography = TYPOGRAPHY[variant];
  const maxFontScale = useContext(FontScaleLimitContext);

  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[
        typography,
        direction === 'rtl' && {
          lineHeight: typography.fontSize * RIGHT_TO_LEFT_LINE_HEIGHT_RATIO,
        },
        // Android aligns a paragraph by `direction`, iOS by `writingDirection`.
        { color, direction, writingDirection: direction },
        weight && { fontFamily: FONTS[weight] },
        style,
      ]}
      {...textProps}
    >
      {language ? children : isolateLeftToRightText(children)}
    </Text>
  );
};

export default AppText;

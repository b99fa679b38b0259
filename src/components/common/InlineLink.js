import { StyleSheet, Text } from 'react-native';
import { COLORS, FONTS } from '../../constants/theme';

// A link inside a sentence: it inherits the size of the enclosing AppText.
const InlineLink = ({ color = COLORS.link, style, ...textProps }) => (
  <Text role="link" style={[styles.link, { color }, style]} {...textProps} />
);

export default InlineLink;

const styles = StyleSheet.create({
  link: { fontFamily: FONTS.bold },
});

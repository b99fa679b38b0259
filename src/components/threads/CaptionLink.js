import { StyleSheet } from 'react-native';
import { SIZES, TYPOGRAPHY } from '../../constants/theme';
import TextLink from '../common/TextLink';

const TARGET_PADDING = (SIZES.touchTarget - TYPOGRAPHY.caption.lineHeight) / 2;

// Takes the height of its text; its touch target extends beyond that.
const CaptionLink = linkProps => (
  <TextLink variant="caption" style={styles.link} {...linkProps} />
);

export default CaptionLink;

const styles = StyleSheet.create({
  link: { marginVertical: -TARGET_PADDING, paddingVertical: TARGET_PADDING },
});

import { StyleSheet } from 'react-native';
import { SIZES, TYPOGRAPHY } from '../../constants/theme';
import TextLink from '../common/TextLink';

// Takes the height of one caption line; its touch target extends beyond that.
const CaptionLink = linkProps => (
  <TextLink variant="caption" style={styles.link} {...linkProps} />
);

export default CaptionLink;

const styles = StyleSheet.create({
  link: {
    marginVertical: (TYPOGRAPHY.caption.lineHeight - SIZES.touchTarget) / 2,
  },
});

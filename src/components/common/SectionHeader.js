import { StyleSheet } from 'react-native';
import { SIZES, TYPOGRAPHY } from '../../constants/theme';
import AppText from './AppText';
import Row from './Row';
import TextLink from './TextLink';

const SectionHeader = ({ title, action }) => (
  <Row isSpread>
    <AppText role="heading" variant="title">
      {title}
    </AppText>
    {action && <TextLink style={styles.action} {...action} />}
  </Row>
);

export default SectionHeader;

const styles = StyleSheet.create({
  // The touch target extends beyond the row instead of making it taller.
  action: {
    alignItems: 'flex-end',
    marginVertical: (TYPOGRAPHY.title.lineHeight - SIZES.touchTarget) / 2,
  },
});

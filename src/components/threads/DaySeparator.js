import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { formatDayLabel } from '../../utils/dates';
import AppText from '../common/AppText';

const DaySeparator = ({ timestamp }) => (
  <AppText
    variant="caption"
    weight="semiBold"
    color={COLORS.textSecondary}
    style={styles.label}
  >
    {formatDayLabel(timestamp)}
  </AppText>
);

export default DaySeparator;

const styles = StyleSheet.create({
  label: { paddingTop: SPACING.md, textAlign: 'center' },
});

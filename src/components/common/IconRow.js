import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

const IconRow = ({
  icon,
  color = COLORS.textSecondary,
  trailing,
  style,
  ...textProps
}) => (
  <View style={[styles.row, style]}>
    <Icon name={icon} size={14} color={color} />
    <AppText variant="small" color={color} style={styles.text} {...textProps} />
    {trailing}
  </View>
);

export default IconRow;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexGrow: 1, flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';

// A horizontal group that wraps when its children do not fit.
const Row = ({ isSpread = false, style, ...viewProps }) => (
  <View style={[styles.row, isSpread && styles.spread, style]} {...viewProps} />
);

export default Row;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
  },
  spread: { justifyContent: 'space-between' },
});

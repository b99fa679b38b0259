import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import Pill from './Pill';

// Spans the screen's width and brings its own margin, so pills scroll to the edge.
const PillRow = ({ pills, style }) => (
  <ScrollView
    horizontal
    role={pills.some(pill => pill.hasMenu) ? 'toolbar' : 'tablist'}
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={[styles.row, style]}
    contentContainerStyle={styles.content}
  >
    {pills.map(({ key, ...pillProps }) => (
      <Pill key={key} {...pillProps} />
    ))}
  </ScrollView>
);

export default PillRow;

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginTop: SPACING.sm },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});

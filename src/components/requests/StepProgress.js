import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';

// Decorative: the header states the step.
const StepProgress = ({ stepIndex, stepCount }) => (
  <View aria-hidden style={styles.track}>
    {Array.from({ length: stepCount }, (item, index) => (
      <View
        key={index}
        style={[styles.segment, index <= stepIndex && styles.reached]}
      />
    ))}
  </View>
);

export default StepProgress;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: SPACING.sm },
  segment: {
    flex: 1,
    height: 5,
    borderRadius: 3,
    backgroundColor: COLORS.inactive,
  },
  reached: { backgroundColor: COLORS.primary },
});

import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import PullToRefresh from './PullToRefresh';

const ScrollContent = ({
  onRefresh,
  contentContainerStyle,
  ...scrollViewProps
}) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.content, contentContainerStyle]}
    refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
    {...scrollViewProps}
  />
);

export default ScrollContent;

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: SPACING.md,
  },
});

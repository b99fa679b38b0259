import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SPACING } from '../../constants/theme';

// The surface under a thread. It extends behind the home indicator.
const ComposerBar = ({ isNote = false, children }) => {
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.bar,
        isNote && styles.note,
        { paddingBottom: insets.bottom + SPACING.sm },
      ]}
    >
      {children}
    </View>
  );
};

export default ComposerBar;

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  note: { borderTopColor: COLORS.noteEdge, backgroundColor: COLORS.note },
});

import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useIsWideWindow } from '../../hooks/useIsWideWindow';

// The surface under a thread. It extends behind the home indicator.
const ComposerBar = ({ isNote = false, children }) => {
  const insets = useSafeAreaInsets();
  const isWideWindow = useIsWideWindow();

  return (
    <View
      style={[
        styles.bar,
        isWideWindow && styles.rounded,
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
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  rounded: {
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderTopStartRadius: RADII.card,
    borderTopEndRadius: RADII.card,
  },
  note: { borderColor: COLORS.noteEdge, backgroundColor: COLORS.note },
});

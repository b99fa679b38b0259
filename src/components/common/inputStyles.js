import { StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';

export const inputStyles = StyleSheet.create({
  frame: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.control,
    backgroundColor: COLORS.surface,
  },
  focused: { borderColor: COLORS.primary },
  invalid: { borderColor: COLORS.error },
});

import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES } from '../../constants/theme';
import IconRow from './IconRow';

// Renders nothing without a text.
const ErrorMessage = ({ text }) => {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);

  if (!text) {
    return null;
  }
  return (
    <View role="alert" style={styles.box}>
      <IconRow
        icon="alert-circle-outline"
        color={TONES.danger.color}
        weight="semiBold"
        style={styles.row}
      >
        {text}
      </IconRow>
    </View>
  );
};

export default ErrorMessage;

const styles = StyleSheet.create({
  box: {
    padding: SPACING.md,
    borderRadius: RADII.chip,
    backgroundColor: TONES.danger.backgroundColor,
  },
  row: { gap: SPACING.sm },
});

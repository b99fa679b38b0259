import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import AppText from './AppText';

// The label above a form control, and its error or hint under it.
const Field = ({ label, hint, error, style, children }) => (
  <View style={[styles.field, style]}>
    {Boolean(label) && <AppText variant="label">{label}</AppText>}
    {children}
    {Boolean(error) && (
      <AppText
        role="alert"
        aria-live="polite"
        variant="small"
        color={COLORS.error}
      >
        {error}
      </AppText>
    )}
    {Boolean(hint) && !error && (
      <AppText variant="caption" color={COLORS.textSecondary}>
        {hint}
      </AppText>
    )}
  </View>
);

export default Field;

const styles = StyleSheet.create({
  field: { gap: 6 },
});

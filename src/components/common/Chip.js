import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

const Chip = ({ label, tone = 'neutral', icon, style }) => {
  const { color, backgroundColor } = TONES[tone];

  return (
    <View style={[styles.chip, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText variant="chip" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

export default Chip;

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.chip,
  },
  label: { flexShrink: 1 },
});

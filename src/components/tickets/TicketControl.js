import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING, TONES } from '../../constants/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

// Shows one field of a ticket. Unless isReadOnly, a tap opens its picker.
const TicketControl = ({
  label,
  valueText,
  icon,
  tone,
  isReadOnly,
  ...touchableProps
}) => {
  const { color, backgroundColor } = TONES[tone];
  const Container = isReadOnly ? View : Touchable;

  return (
    <Container
      accessible
      aria-label={`${label}, ${valueText}`}
      style={[styles.control, { backgroundColor }]}
      {...(!isReadOnly && touchableProps)}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="label" color={color} style={styles.value}>
        {valueText}
      </AppText>
      {!isReadOnly && <Icon name="chevron-down" size={16} color={color} />}
    </Container>
  );
};

export default TicketControl;

const styles = StyleSheet.create({
  control: {
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.chip,
  },
  value: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import AppText from './AppText';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Touchable from './Touchable';

// With hasMenu it is a button that opens a picker; otherwise it is a tab.
const Pill = ({
  label,
  icon,
  badgeCount,
  isActive = false,
  hasMenu = false,
  ...touchableProps
}) => {
  const color = isActive ? COLORS.onPrimary : COLORS.text;
  const roleProps = hasMenu ? {} : { role: 'tab', 'aria-selected': isActive };

  return (
    <Touchable style={styles.target} {...roleProps} {...touchableProps}>
      <View style={[styles.pill, isActive && styles.active]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <AppText
          variant="small"
          weight="semiBold"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        <CountBadge count={badgeCount} isInverted={isActive} />
        {hasMenu && <Icon name="chevron-down" size={14} color={color} />}
      </View>
    </Touchable>
  );
};

export default Pill;

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
  active: { borderColor: COLORS.primary, backgroundColor: COLORS.primary },
  label: { maxWidth: 260 },
});

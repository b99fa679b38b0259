import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import AppText from './AppText';
import Icon from './Icon';
import OfflineHint from './OfflineHint';
import Touchable from './Touchable';

const VARIANTS = {
  primary: {
    color: COLORS.onPrimary,
    backgroundColor: COLORS.primary,
    borderColor: COLORS.primary,
  },
  secondary: {
    color: COLORS.primaryDark,
    backgroundColor: COLORS.surface,
    borderColor: COLORS.primary,
  },
  danger: {
    color: COLORS.onPrimary,
    backgroundColor: COLORS.error,
    borderColor: COLORS.error,
  },
  dangerSecondary: {
    color: COLORS.error,
    backgroundColor: COLORS.surface,
    borderColor: COLORS.error,
  },
};

// When onPress returns a promise, the button shows progress until it settles.
const Button = ({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  requiresNetwork = false,
  disabled = false,
  onPress,
  style,
  ...touchableProps
}) => {
  const isBlockedOffline = !useIsOnline() && requiresNetwork;
  const [runAction, isRunning] = useAsyncAction(onPress);
  const isBusy = isLoading || isRunning;
  const { color, ...surfaceStyle } = VARIANTS[variant];

  const handlePress = () => {
    if (!isLoading) {
      runAction();
    }
  };

  return (
    <View style={style}>
      <Touchable
        aria-label={label}
        aria-busy={isBusy}
        disabled={disabled || isBlockedOffline}
        onPress={handlePress}
        style={[styles.button, isCompact && styles.compact, surfaceStyle]}
        {...touchableProps}
      >
        {isBusy && <ActivityIndicator aria-hidden color={color} />}
        {icon && !isBusy && (
          <Icon name={icon} size={isCompact ? 16 : 18} color={color} />
        )}
        <AppText
          variant={isCompact ? 'label' : 'button'}
          color={color}
          style={styles.label}
        >
          {label}
        </AppText>
      </Touchable>
      {isBlockedOffline && <OfflineHint />}
    </View>
  );
};

export default Button;

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  compact: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});

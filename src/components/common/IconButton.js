import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS, OPACITY, SIZES } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import Icon from './Icon';
import { showWarningToast } from './toast';
import Touchable from './Touchable';

const VARIANTS = {
  plain: { color: COLORS.textSecondary, backgroundColor: COLORS.transparent },
  header: { color: COLORS.onPrimary, backgroundColor: COLORS.headerButton },
  primary: { color: COLORS.onPrimary, backgroundColor: COLORS.primary },
};

// With requiresNetwork it stays pressable offline, to say why it does nothing.
const IconButton = ({
  icon,
  label,
  variant = 'plain',
  color = VARIANTS[variant].color,
  requiresNetwork = false,
  onPress,
  style,
  ...touchableProps
}) => {
  const { t } = useTranslation();
  const isBlockedOffline = !useIsOnline() && requiresNetwork;
  const [runAction, isRunning] = useAsyncAction(onPress);
  const { backgroundColor } = VARIANTS[variant];

  const handlePress = () => {
    if (isBlockedOffline) {
      showWarningToast(t('offline.actionDisabled'));
    } else {
      runAction();
    }
  };

  return (
    <Touchable
      aria-label={label}
      aria-busy={isRunning}
      onPress={handlePress}
      style={[
        styles.button,
        { backgroundColor },
        isBlockedOffline && styles.blocked,
        style,
      ]}
      {...touchableProps}
    >
      {isRunning ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={icon} size={24} color={color} />
      )}
    </Touchable>
  );
};

export default IconButton;

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.touchTarget / 2,
  },
  blocked: { opacity: OPACITY.disabled },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../constants/theme';
import { formatBadgeCount } from '../../utils/formatters';
import AppText from './AppText';

// The number of unread items; renders nothing for 0.
const CountBadge = ({ count, isInverted = false }) => {
  const { t } = useTranslation();

  if (!count) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('unreadCount', { count })}
      style={[styles.badge, isInverted && styles.inverted]}
    >
      <AppText
        variant="chip"
        color={isInverted ? COLORS.primary : COLORS.onPrimary}
      >
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
};

export default CountBadge;

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.primary,
  },
  inverted: { backgroundColor: COLORS.surface },
});

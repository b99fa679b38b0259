import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING, TONES } from '../../constants/theme';
import { useIsWideWindow } from '../../hooks/useIsWideWindow';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import TextLink from '../common/TextLink';
import Touchable from '../common/Touchable';

// Offers the unread messages above those on screen.
const SkippedMessagesBar = ({ unreadCount, onShowFirst, onMarkRead }) => {
  const { t } = useTranslation('threads');
  const isWideWindow = useIsWideWindow();

  return (
    <View style={[styles.bar, isWideWindow && styles.rounded]}>
      <Touchable style={styles.showButton} onPress={onShowFirst}>
        <Icon name="arrow-up" size={16} color={COLORS.link} />
        <AppText
          variant="caption"
          weight="bold"
          color={COLORS.link}
          style={styles.label}
        >
          {t('list.unreadMessages', { count: unreadCount })}
        </AppText>
      </Touchable>
      <TextLink
        variant="caption"
        label={t('list.markRead')}
        onPress={onMarkRead}
      />
    </View>
  );
};

export default SkippedMessagesBar;

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    backgroundColor: TONES.info.backgroundColor,
  },
  rounded: { marginHorizontal: SPACING.lg, borderRadius: RADII.card },
  showButton: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
});

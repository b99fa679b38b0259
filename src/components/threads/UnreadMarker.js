import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';

const UnreadMarker = () => {
  const { t } = useTranslation('threads');

  return (
    <View style={styles.marker}>
      <View style={styles.line} />
      <AppText
        variant="caption"
        weight="bold"
        color={COLORS.link}
        style={styles.label}
      >
        {t('list.firstUnread')}
      </AppText>
      <View style={styles.line} />
    </View>
  );
};

export default UnreadMarker;

const styles = StyleSheet.create({
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
  },
  line: { flex: 1, height: 1, backgroundColor: COLORS.inactive },
  label: { flexShrink: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import FontScaleLimit from './FontScaleLimit';
import IconRow from './IconRow';

const OfflineBanner = () => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  return (
    <View aria-live="polite" style={styles.banner}>
      <FontScaleLimit>
        <IconRow
          icon="cloud-off-outline"
          color={COLORS.onPrimary}
          weight="semiBold"
        >
          {t('offline.banner')}
        </IconRow>
      </FontScaleLimit>
    </View>
  );
};

export default OfflineBanner;

const styles = StyleSheet.create({
  banner: {
    marginTop: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.chip,
    backgroundColor: COLORS.banner,
  },
});

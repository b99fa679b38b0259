import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from './AppText';

// Says why the buttons above it are disabled.
const OfflineHint = () => {
  const { t } = useTranslation();

  return (
    <AppText variant="caption" color={COLORS.textSecondary} style={styles.hint}>
      {t('offline.actionDisabled')}
    </AppText>
  );
};

export default OfflineHint;

const styles = StyleSheet.create({
  hint: { marginTop: SPACING.xs, textAlign: 'center' },
});

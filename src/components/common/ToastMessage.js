import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import TextLink from './TextLink';

const ICONS = {
  success: 'check-circle-outline',
  error: 'alert-circle-outline',
};

const ToastMessage = ({ type, text, onRetry, onHide }) => {
  const { t } = useTranslation();

  const handleRetry = () => {
    onHide();
    onRetry();
  };

  return (
    <View role="alert" style={styles.toast}>
      <Icon name={ICONS[type]} color={COLORS.onPrimary} />
      <AppText
        variant="small"
        weight="semiBold"
        color={COLORS.onPrimary}
        style={styles.text}
      >
        {text}
      </AppText>
      {onRetry && (
        <TextLink
          label={t('actions.retry')}
          color={COLORS.onPrimarySecondary}
          onPress={handleRetry}
        />
      )}
    </View>
  );
};

export default ToastMessage;

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: SIZES.maxContentWidth,
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: COLORS.banner,
  },
  text: { flex: 1, minWidth: '45%', paddingVertical: SPACING.md },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import AppText from './AppText';
import FontScaleLimit from './FontScaleLimit';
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
    <FontScaleLimit variant="regular">
      <View role="alert" style={styles.toast}>
        <View style={styles.message}>
          <Icon name={ICONS[type]} color={COLORS.onPrimary} />
          <AppText
            variant="small"
            weight="semiBold"
            color={COLORS.onPrimary}
            style={styles.text}
          >
            {text}
          </AppText>
        </View>
        {onRetry && (
          <TextLink
            label={t('actions.retry')}
            color={COLORS.onPrimarySecondary}
            style={styles.retryLink}
            onPress={handleRetry}
          />
        )}
      </View>
    </FontScaleLimit>
  );
};

export default ToastMessage;

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: SIZES.maxContentWidth,
    minHeight: SIZES.control,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: COLORS.banner,
  },
  message: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, paddingVertical: SPACING.md },
  retryLink: { alignSelf: 'flex-end', marginTop: -SPACING.lg },
});

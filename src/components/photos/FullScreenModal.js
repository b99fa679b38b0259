import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, CONTENT_COLUMN, SPACING } from '../../constants/theme';
import { useIsModalPresented } from '../../hooks/useIsModalPresented';
import AppModal from '../common/AppModal';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';

// The dark frame of the camera and the viewer. Open for as long as it is mounted.
const FullScreenModal = ({ title, footer, onClose, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isPresented = useIsModalPresented();
  const verticalPadding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };
  const horizontalPadding = {
    paddingHorizontal: Math.max(insets.left, insets.right, SPACING.lg),
  };

  return (
    <AppModal label={title} isVisible={isPresented} onRequestClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        style={[styles.screen, verticalPadding]}
      >
        <View style={[styles.bar, horizontalPadding]}>
          <IconButton
            icon="close"
            variant="header"
            label={t('actions.close')}
            onPress={onClose}
          />
          <AppText
            role="heading"
            aria-live="polite"
            variant="button"
            color={COLORS.onPrimary}
            style={styles.fill}
          >
            {title}
          </AppText>
        </View>
        <View style={styles.fill}>{children}</View>
        {footer && (
          <View style={[styles.bar, styles.footer, horizontalPadding]}>
            {footer}
          </View>
        )}
      </View>
    </AppModal>
  );
};

export default FullScreenModal;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.viewer },
  fill: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  footer: { ...CONTENT_COLUMN, minHeight: 96, justifyContent: 'center' },
});

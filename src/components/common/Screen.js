import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, CONTENT_COLUMN, SIZES, SPACING } from '../../constants/theme';
import FontScaleLimit from './FontScaleLimit';
import OfflineBanner from './OfflineBanner';
import ScreenHeader from './ScreenHeader';

const BACK_ICONS = { back: 'arrow-left', close: 'close' };

// Outside the tabs, a screen gets a back button and clears the home indicator.
// With hasBottomInset false, its last child adds that inset itself.
const Screen = ({
  backType = 'back',
  hasOverlap = false,
  hasBottomInset = true,
  footer,
  children,
  ...headerProps
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const safeAreaPadding = {
    paddingBottom: hasBottomInset ? bottomInset : 0,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  const backAction = {
    icon: BACK_ICONS[backType],
    label: t(`actions.${backType}`),
    onPress: navigation.goBack,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <ScreenHeader
        backAction={isTab ? undefined : backAction}
        hasOverlap={hasOverlap}
        {...headerProps}
      />
      <View
        style={[styles.body, safeAreaPadding, hasOverlap && styles.overlap]}
      >
        <OfflineBanner />
        <View style={styles.content}>{children}</View>
        {footer && (
          <FontScaleLimit variant="regular">
            <View style={styles.footer}>{footer}</View>
          </FontScaleLimit>
        )}
      </View>
    </KeyboardAvoidingView>
  );
};

export default Screen;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
  body: { ...CONTENT_COLUMN, flex: 1 },
  overlap: { marginTop: -SIZES.headerOverlap - SPACING.md },
  content: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});

import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  COLORS,
  CONTENT_COLUMN,
  MAX_FONT_SCALES,
  RADII,
  SIZES,
  SPACING,
} from '../../constants/theme';
import AppText from './AppText';
import Gradient from './Gradient';
import IconButton from './IconButton';

const ScreenHeader = ({
  title,
  titleLanguage,
  titleLineCount = 2,
  subtitle,
  backAction,
  actions = [],
  hasOverlap,
}) => {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: Math.max(insets.top + SPACING.xs, SPACING.lg),
    paddingBottom: SPACING.lg + (hasOverlap ? SIZES.headerOverlap : 0),
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  const textProps = {
    color: COLORS.onPrimary,
    maxFontSizeMultiplier: MAX_FONT_SCALES.regular,
  };

  return (
    <View style={[styles.header, padding]}>
      <Gradient />
      <View style={styles.row}>
        {backAction && <IconButton variant="header" {...backAction} />}
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="screenTitle"
            language={titleLanguage}
            numberOfLines={titleLineCount}
            {...textProps}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" numberOfLines={2} {...textProps}>
              {subtitle}
            </AppText>
          )}
        </View>
        {actions.filter(Boolean).map(action => (
          <IconButton key={action.icon} variant="header" {...action} />
        ))}
      </View>
    </View>
  );
};

export default ScreenHeader;

const styles = StyleSheet.create({
  header: {
    overflow: 'hidden',
    borderBottomStartRadius: RADII.sheet,
    borderBottomEndRadius: RADII.sheet,
    backgroundColor: COLORS.primaryDark,
  },
  row: {
    ...CONTENT_COLUMN,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  titles: { flex: 1, alignItems: 'flex-start' },
});

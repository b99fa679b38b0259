import { StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText';
import CountBadge from '../components/common/CountBadge';
import FontScaleLimit from '../components/common/FontScaleLimit';
import { COLORS, RADII } from '../constants/theme';

// Separates the badge from the active icon, which has the same colour.
const BADGE_OUTLINE_WIDTH = 2;

// The badge follows the title, as in the tab's accessible name, and is drawn over the icon.
const TabLabel = ({ title, color, unreadCount }) => (
  <>
    <AppText
      variant="chip"
      weight="semiBold"
      color={color}
      numberOfLines={1}
      // Four labels do not fit at a large text size; the system's tab bars do not scale either.
      allowFontScaling={false}
    >
      {title}
    </AppText>
    {unreadCount > 0 && (
      <View style={styles.badge}>
        <FontScaleLimit>
          <CountBadge count={unreadCount} />
        </FontScaleLimit>
      </View>
    )}
  </>
);

export default TabLabel;

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -BADGE_OUTLINE_WIDTH,
    start: '52%',
    padding: BADGE_OUTLINE_WIDTH,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
});

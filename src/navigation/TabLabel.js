import { StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText';
import CountBadge from '../components/common/CountBadge';
import FontScaleLimit from '../components/common/FontScaleLimit';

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
    <View style={styles.badge}>
      <FontScaleLimit>
        <CountBadge count={unreadCount} />
      </FontScaleLimit>
    </View>
  </>
);

export default TabLabel;

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 0, start: '52%' },
});

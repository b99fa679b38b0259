import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { COLORS, SPACING } from '../../constants/theme';
import { formatLocation } from '../../utils/formatters';
import AppText from '../common/AppText';
import FontScaleLimit from '../common/FontScaleLimit';
import Touchable from '../common/Touchable';

const BAR_HEIGHT = 16;
const BAR_RADIUS = 4;
// The rest of the track is for the number.
const MAX_BAR_PERCENT = 84;

// Flexbox positions the bar, so the row is mirrored in a right-to-left layout.
const PropertyBar = ({ propertyName, count, maxCount, onPress }) => {
  const { t } = useTranslation('dashboard');
  const width = `${(count / maxCount) * MAX_BAR_PERCENT}%`;

  return (
    <Touchable
      testID="property-bar"
      aria-label={t('countLabel', { label: propertyName, total: count })}
      style={styles.row}
      onPress={onPress}
    >
      <FontScaleLimit variant="regular">
        <AppText
          variant="small"
          color={COLORS.textSecondary}
          style={styles.name}
        >
          {formatLocation({ propertyName })}
        </AppText>
      </FontScaleLimit>
      <View style={[styles.row, styles.track]}>
        <View style={[styles.bar, { width }]}>
          <Svg width="100%" height={BAR_HEIGHT}>
            <Rect
              width="100%"
              height={BAR_HEIGHT}
              rx={BAR_RADIUS}
              fill={COLORS.primary}
            />
          </Svg>
        </View>
        <AppText variant="label">{count}</AppText>
      </View>
    </Touchable>
  );
};

export default PropertyBar;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { width: '38%' },
  track: { flex: 1 },
  bar: { flexShrink: 1, minWidth: BAR_RADIUS },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import FontScaleLimit from '../common/FontScaleLimit';
import Row from '../common/Row';

const CountTile = ({ label, count, icon, tone, style, onPress }) => {
  const { t, i18n } = useTranslation('dashboard');
  // textTransform ignores the app's language: Turkish "i" must become "İ".
  const upperCaseLabel = label.toLocaleUpperCase(i18n.language);

  return (
    <Card
      aria-label={t('countLabel', { label, total: count })}
      style={[styles.tile, style]}
      onPress={onPress}
    >
      <FontScaleLimit>
        <AppText
          variant="caption"
          weight="semiBold"
          color={COLORS.textSecondary}
          style={styles.label}
        >
          {upperCaseLabel}
        </AppText>
      </FontScaleLimit>
      <Row isSpread>
        <AppText variant="display">{count}</AppText>
        <Avatar icon={icon} tone={tone} size={36} />
      </Row>
    </Card>
  );
};

export default CountTile;

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'space-between',
    gap: 2,
    paddingVertical: 14,
    borderRadius: RADII.control,
  },
  label: { marginEnd: -SPACING.sm },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACING, TONES } from '../../constants/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const PLAIN_COLORS = { color: COLORS.text, backgroundColor: COLORS.surface };

const CountPill = ({ label, count, icon, tone, style, onPress }) => {
  const { t } = useTranslation('dashboard');
  const { color, backgroundColor } = TONES[tone] ?? PLAIN_COLORS;

  return (
    <Touchable
      aria-label={t('countLabel', { label, total: count })}
      style={[styles.pill, { backgroundColor }, style]}
      onPress={onPress}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant="small"
        weight="semiBold"
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText weight="extraBold" color={color}>
        {count}
      </AppText>
    </Touchable>
  );
};

export default CountPill;

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.pill,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});

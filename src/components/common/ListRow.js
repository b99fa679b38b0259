import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import AppText from './AppText';
import Avatar from './Avatar';
import Card from './Card';
import Icon from './Icon';
import Touchable from './Touchable';

// A row inside a card or sheet, or with isCard a card of its own.
const ListRow = ({
  title,
  subtitle,
  icon,
  avatarName,
  tone,
  isCard = false,
  isDestructive = false,
  requiresNetwork = false,
  disabled = false,
  onPress,
  trailing = onPress && <Icon name="chevron-right" size={24} />,
  children,
  ...containerProps
}) => {
  const { t } = useTranslation();
  const isBlockedOffline = !useIsOnline() && requiresNetwork;
  const detail = isBlockedOffline ? t('offline.actionDisabled') : subtitle;
  const PlainContainer = onPress ? Touchable : View;
  const Container = isCard ? Card : PlainContainer;
  const pressProps = onPress && {
    onPress,
    disabled: disabled || isBlockedOffline,
  };

  return (
    <Container
      style={[styles.row, !isCard && styles.plain]}
      {...pressProps}
      {...containerProps}
    >
      {Boolean(icon || avatarName) && (
        <Avatar
          name={avatarName}
          icon={icon}
          tone={isDestructive ? 'danger' : tone}
          size={isCard ? 48 : 36}
        />
      )}
      <View style={styles.texts}>
        <AppText
          weight={isCard ? 'bold' : 'semiBold'}
          color={isDestructive ? COLORS.error : COLORS.text}
        >
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="small" color={COLORS.textSecondary}>
            {detail}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </Container>
  );
};

export default ListRow;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  plain: { minHeight: 52, paddingVertical: SPACING.sm },
  texts: { flex: 1, gap: 2 },
});

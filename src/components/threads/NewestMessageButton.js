import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, SHADOWS, SPACING } from '../../constants/theme';
import Button from '../common/Button';
import IconButton from '../common/IconButton';

const NewestMessageButton = ({ newMessageCount, onPress }) => {
  const { t } = useTranslation('threads');

  return newMessageCount > 0 ? (
    <Button
      isCompact
      icon="arrow-down"
      label={t('list.newMessages', { count: newMessageCount })}
      style={styles.floating}
      onPress={onPress}
    />
  ) : (
    <IconButton
      icon="chevron-double-down"
      label={t('list.scrollToNewest')}
      style={[styles.floating, styles.iconButton]}
      onPress={onPress}
    />
  );
};

export default NewestMessageButton;

const styles = StyleSheet.create({
  floating: { position: 'absolute', end: SPACING.md, bottom: SPACING.md },
  iconButton: {
    ...SHADOWS.card,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
});

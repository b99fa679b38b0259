import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';

// Smaller than EmptyState, because it shares the screen with a summary card.
const EmptyThread = ({ thread }) => {
  const { t } = useTranslation('threads');
  const isInternal = thread.kind === 'internal';

  return (
    <View style={styles.container}>
      <AppText variant="label" style={styles.text}>
        {isInternal ? t('list.noNotes') : t('list.noMessages')}
      </AppText>
      {!thread.readOnly && (
        <AppText
          variant="small"
          color={COLORS.textSecondary}
          style={styles.text}
        >
          {isInternal ? t('list.noNotesHint') : t('list.noMessagesHint')}
        </AppText>
      )}
    </View>
  );
};

export default EmptyThread;

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, padding: SPACING.lg },
  text: { textAlign: 'center' },
});

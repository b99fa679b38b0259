import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import FontScaleLimit from '../common/FontScaleLimit';

// Smaller than EmptyState, because it shares the screen with a summary card.
const EmptyThread = ({ thread }) => {
  const { t } = useTranslation('threads');
  const isInternal = thread.kind === 'internal';
  // On a small phone, the "Waiting" bar takes the hint's space.
  const hasHint = !thread.readOnly && !thread.needsReplySince;

  return (
    <FontScaleLimit>
      <View style={styles.container}>
        <AppText variant="label" style={styles.text}>
          {isInternal ? t('list.noNotes') : t('list.noMessages')}
        </AppText>
        {hasHint && (
          <AppText
            variant="small"
            color={COLORS.textSecondary}
            style={styles.text}
          >
            {isInternal ? t('list.noNotesHint') : t('list.noMessagesHint')}
          </AppText>
        )}
      </View>
    </FontScaleLimit>
  );
};

export default EmptyThread;

const styles = StyleSheet.create({
  container: {
    gap: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  text: { textAlign: 'center' },
});

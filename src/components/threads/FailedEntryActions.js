import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING, TONES } from '../../constants/theme';
import { getErrorText } from '../../utils/errorText';
import IconRow from '../common/IconRow';
import TextLink from '../common/TextLink';
import { useCopyText } from './useCopyText';

const FailedEntryActions = ({ entry, onRetry, onDiscard }) => {
  const { t } = useTranslation('threads');
  const copyText = useCopyText();
  const { text } = entry.body;

  return (
    <View style={styles.box}>
      <IconRow role="alert" icon="alert-circle-outline" color={COLORS.error}>
        {getErrorText(entry.error)}
      </IconRow>
      <View style={styles.actions}>
        <TextLink label={t('common:actions.retry')} onPress={onRetry} />
        {Boolean(text) && (
          <TextLink label={t('actions.copy')} onPress={() => copyText(text)} />
        )}
        <TextLink
          label={t('common:actions.discard')}
          color={COLORS.error}
          onPress={onDiscard}
        />
      </View>
    </View>
  );
};

export default FailedEntryActions;

const styles = StyleSheet.create({
  box: {
    maxWidth: '100%',
    alignSelf: 'flex-end',
    marginTop: SPACING.xs,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: TONES.danger.backgroundColor,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
});

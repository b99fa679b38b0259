import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useQueueActions } from '../../hooks/useOfflineQueue';
import { getErrorText } from '../../utils/errorText';
import ErrorMessage from '../common/ErrorMessage';
import Row from '../common/Row';
import TextLink from '../common/TextLink';
import DiscardRequestSheet from '../requests/DiscardRequestSheet';
import { useCopyText } from '../threads/useCopyText';

const QueuedTicketFailure = ({ entry: { id, body, error }, onDiscarded }) => {
  const { t } = useTranslation('requests');
  const { retryEntry, discardEntry } = useQueueActions();
  const copyText = useCopyText();
  const [isConfirming, setIsConfirming] = useState(false);
  const isLocationRefused = Boolean(
    error.fields?.propertyId || error.fields?.unitId,
  );

  const handleCopy = () =>
    copyText([body.title, body.originalText].filter(Boolean).join('\n\n'));

  const handleDiscard = async () => {
    await discardEntry(id);
    onDiscarded?.();
  };

  return (
    <>
      <ErrorMessage
        text={
          isLocationRefused ? t('queue.locationRefused') : getErrorText(error)
        }
      />
      <Row style={styles.actions}>
        <TextLink
          label={t('common:actions.retry')}
          onPress={() => retryEntry(id)}
        />
        <TextLink label={t('threads:actions.copy')} onPress={handleCopy} />
        <TextLink
          label={t('common:actions.discard')}
          color={COLORS.error}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      {isConfirming && (
        <DiscardRequestSheet
          onConfirm={handleDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default QueuedTicketFailure;

const styles = StyleSheet.create({
  actions: { columnGap: SPACING.md, rowGap: 0, marginBottom: -SPACING.md },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUpdateThread } from '../../hooks/useThreads';
import TextLink from '../common/TextLink';
import { showWarningToast } from '../common/toast';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import WaitingChip from './WaitingChip';

// Hidden while the keyboard is open, to leave its height to the messages.
const NeedsReplyBar = ({ thread, answeredSequenceNumber }) => {
  const { t } = useTranslation('threads');
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { mutateAsync: updateThread } = useUpdateThread();

  const [handleDismiss, isRunning] = useAsyncAction(async () => {
    if (!isOnline) {
      showWarningToast(t('common:offline.actionDisabled'));
      return;
    }
    const updatedThread = await updateThread({
      id: thread.id,
      answeredSequenceNumber,
    });
    if (updatedThread.needsReplySince) {
      showWarningToast(t('needsReply.unseenMessages'));
    }
  });

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View style={styles.bar}>
      <View>
        <WaitingChip needsReplySince={thread.needsReplySince} />
      </View>
      <TextLink
        variant="caption"
        label={t('needsReply.dismiss')}
        disabled={isRunning}
        onPress={handleDismiss}
      />
    </View>
  );
};

export default NeedsReplyBar;

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});

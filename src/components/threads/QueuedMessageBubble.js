import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useQueueActions } from '../../hooks/useOfflineQueue';
import { useCurrentUser } from '../../hooks/useSession';
import Bubble from './Bubble';
import FailedEntryActions from './FailedEntryActions';
import LinkedText from './LinkedText';
import MessageAttachments from './MessageAttachments';
import MessageCaption from './MessageCaption';
import { getBubblePalette } from './textPalettes';

const QueuedMessageBubble = ({ entry, isNote, isGroupStart, onDiscard }) => {
  const { t } = useTranslation('threads');
  const { readingLanguage } = useCurrentUser();
  const { retryEntry } = useQueueActions();
  const palette = getBubblePalette({ isOutgoing: true, isNote });
  const hasFailed = entry.status === 'failed';

  const handleRetry = () => retryEntry(entry.id);

  return (
    <View>
      <Bubble isOutgoing isNote={isNote} isGroupStart={isGroupStart}>
        <MessageAttachments
          photos={entry.photos}
          files={entry.files}
          palette={palette}
          onRetry={handleRetry}
        />
        {Boolean(entry.body.text) && (
          <LinkedText
            text={entry.body.text}
            // The server has not detected the text's language yet.
            language={readingLanguage}
            color={palette.text}
            linkColor={palette.link}
          />
        )}
        <MessageCaption
          icon={hasFailed ? 'alert-circle-outline' : 'clock-outline'}
          text={t(`delivery.${entry.status}`)}
          color={hasFailed ? palette.warning : palette.secondary}
        />
      </Bubble>
      {hasFailed && (
        <FailedEntryActions
          entry={entry}
          onRetry={handleRetry}
          onDiscard={() => onDiscard(entry.id)}
        />
      )}
    </View>
  );
};

export default memo(QueuedMessageBubble);

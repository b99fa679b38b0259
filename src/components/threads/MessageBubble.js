import { PDF_MIME_TYPE } from '@domelda/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTime } from '../../utils/dates';
import { formatUserName, joinParts } from '../../utils/formatters';
import AppText from '../common/AppText';
import IconRow from '../common/IconRow';
import Bubble from './Bubble';
import MessageAttachments from './MessageAttachments';
import MessageCaption from './MessageCaption';
import { getMessageAttachments } from './messageContent';
import { getBubblePalette } from './textPalettes';
import TranslationBlock from './TranslationBlock';

// deliveryStatus is 'sent', 'sentByEmail', 'read' or null.
const MessageBubble = ({
  message,
  isOwn,
  isOutgoing,
  isNote,
  isGroupStart,
  hasAuthorName,
  deliveryStatus,
  onShowActions,
}) => {
  const { t } = useTranslation('threads');
  const navigation = useNavigation();
  const palette = getBubblePalette({ isOutgoing, isNote });
  const caption = joinParts(
    formatTime(message.createdAt),
    deliveryStatus && t(`delivery.${deliveryStatus}`),
  );

  const handleOpenFile = ({ key, name }) =>
    navigation.navigate('FileViewer', {
      fileKey: key,
      title: name,
      fileName: name,
      mimeType: PDF_MIME_TYPE,
    });

  return (
    <Bubble
      isOutgoing={isOutgoing}
      isNote={isNote}
      isGroupStart={isGroupStart}
      onShowActions={onShowActions && (() => onShowActions(message.id))}
    >
      {hasAuthorName && (
        <AppText variant="caption" weight="bold" color={palette.link}>
          {formatUserName(message.authorName)}
        </AppText>
      )}
      <MessageAttachments
        {...getMessageAttachments(message)}
        palette={palette}
        onOpenFile={handleOpenFile}
      />
      {message.text ? (
        <TranslationBlock
          source={message}
          threadId={message.threadId}
          isOwn={isOwn}
          caption={caption}
          palette={palette}
        />
      ) : (
        <MessageCaption text={caption} color={palette.secondary} />
      )}
      {message.emailFailed && (
        <IconRow
          icon="email-alert-outline"
          variant="caption"
          color={palette.warning}
        >
          {t('delivery.emailFailed')}
        </IconRow>
      )}
    </Bubble>
  );
};

export default memo(MessageBubble);

import { useTranslation } from 'react-i18next';
import { useUpdateMessage } from '../../hooks/useMessages';
import { useQueueActions } from '../../hooks/useOfflineQueue';
import { useCurrentUser } from '../../hooks/useSession';
import { getLanguageName } from '../../utils/languageNames';
import ActionSheet from '../common/ActionSheet';
import ConfirmSheet from '../common/ConfirmSheet';
import LanguageSheet from '../common/LanguageSheet';
import ForwardMessageSheet from './ForwardMessageSheet';
import { getTextVersions } from './textVersions';
import { useCopyText } from './useCopyText';

// `sheet` is null, or { type, messageId } with the type 'actions', 'forward',
// 'language' or 'discard'. Sheets are mounted outside the list, which unmounts rows.
const MessageSheets = ({
  sheet,
  thread,
  messages,
  canForward,
  onChangeSheet,
  onSelectThread,
}) => {
  const { t } = useTranslation('threads');
  const currentUser = useCurrentUser();
  const copyText = useCopyText();
  const { discardEntry } = useQueueActions();
  const { mutateAsync: updateMessage } = useUpdateMessage();
  const message = messages.find(({ id }) => id === sheet?.messageId);

  const handleClose = () => onChangeSheet(null);

  const buildActions = () => {
    const { primary } = getTextVersions(message, {
      isOwn: message.authorId === currentUser.id,
      readingLanguage: currentUser.readingLanguage,
    });
    const hasText = message.text !== '';
    const canSetLanguage =
      hasText && currentUser.role === 'manager' && !thread.readOnly;
    return [
      hasText && {
        label: t('actions.copy'),
        icon: 'content-copy',
        onPress: () => copyText(primary.text),
      },
      primary.text !== message.text && {
        label: t('actions.copyOriginal'),
        icon: 'text-box-multiple-outline',
        onPress: () => copyText(message.text),
      },
      canForward && {
        label: t('actions.forward'),
        icon: 'share-outline',
        onPress: () => onChangeSheet({ ...sheet, type: 'forward' }),
      },
      canSetLanguage && {
        label: t('actions.translateFrom'),
        subtitle: t('actions.currentLanguage', {
          language: getLanguageName(message.lang),
        }),
        icon: 'translate',
        requiresNetwork: true,
        onPress: () => onChangeSheet({ ...sheet, type: 'language' }),
      },
    ];
  };

  if (sheet?.type === 'discard') {
    return (
      <ConfirmSheet
        isDestructive
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        onConfirm={() => discardEntry(sheet.messageId)}
        onClose={handleClose}
      />
    );
  }
  if (!message) {
    return null;
  }
  if (sheet.type === 'forward') {
    return (
      <ForwardMessageSheet
        message={message}
        onSelectThread={onSelectThread}
        onClose={handleClose}
      />
    );
  }
  if (sheet.type === 'language') {
    return (
      <LanguageSheet
        title={t('translation.chooseLanguage')}
        value={message.lang}
        onSelect={lang => updateMessage({ id: message.id, lang })}
        onClose={handleClose}
      />
    );
  }
  return (
    <ActionSheet
      title={t('actions.title')}
      actions={buildActions()}
      onClose={handleClose}
    />
  );
};

export default MessageSheets;

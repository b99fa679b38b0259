import { normalizeLine } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useDraft } from '../../hooks/useDrafts';
import { useCurrentUser } from '../../hooks/useSession';
import { formatUserName } from '../../utils/formatters';
import AppText from '../common/AppText';
import CountBadge from '../common/CountBadge';
import Icon from '../common/Icon';
import { getTextVersions } from './textVersions';

function getAuthorLabel(t, message, currentUser) {
  if (message.authorId === currentUser.id) {
    return t('inbox.you');
  }
  return message.authorRole === currentUser.role
    ? formatUserName(message.authorName)
    : null;
}

function getMessageSummary(t, message, currentUser) {
  if (message.text) {
    return getTextVersions(message, {
      isOwn: message.authorId === currentUser.id,
      readingLanguage: currentUser.readingLanguage,
    }).primary;
  }
  return message.files.length > 0
    ? { icon: 'paperclip', text: message.files[0].fileName }
    : {
        icon: 'camera-outline',
        text: t('inbox.photos', { count: message.photoKeys.length }),
      };
}

// Returns { text, language?, label?, icon? }. An unread message takes precedence over a draft.
function getPreview(t, { thread, draftText, currentUser }) {
  const { lastMessage, unreadCount, needsReplySince } = thread;
  if (draftText && unreadCount === 0) {
    return { label: t('inbox.draft'), text: draftText };
  }
  if (!lastMessage) {
    return {
      text: needsReplySince ? t('inbox.newTicket') : t('list.noMessages'),
    };
  }
  return {
    label: getAuthorLabel(t, lastMessage, currentUser),
    ...getMessageSummary(t, lastMessage, currentUser),
  };
}

// One line: the thread's newest message in the reader's language, and its unread count.
const ThreadPreview = ({ thread }) => {
  const { t, i18n } = useTranslation('threads');
  const currentUser = useCurrentUser();
  const draftText = useDraft(thread.id, draft => draft.text.trim());
  const { text, language, label, icon } = getPreview(t, {
    thread,
    draftText,
    currentUser,
  });
  const weight = thread.unreadCount > 0 ? 'semiBold' : 'regular';

  return (
    <View style={styles.row}>
      <View style={[styles.row, styles.preview]}>
        {label && (
          <AppText
            color={COLORS.textSecondary}
            language={i18n.language}
            numberOfLines={1}
            style={styles.label}
          >
            {`${label}:`}
          </AppText>
        )}
        {icon && <Icon name={icon} size={16} />}
        <AppText
          weight={weight}
          language={language}
          numberOfLines={1}
          style={styles.text}
        >
          {normalizeLine(text)}
        </AppText>
      </View>
      <CountBadge count={thread.unreadCount} />
    </View>
  );
};

export default ThreadPreview;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  preview: { flex: 1 },
  label: { maxWidth: '45%' },
  text: { flexShrink: 1 },
});

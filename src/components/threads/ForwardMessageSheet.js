import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useDraftActions } from '../../hooks/useDrafts';
import { useThreads } from '../../hooks/useThreads';
import AppText from '../common/AppText';
import BottomSheet from '../common/BottomSheet';
import ListRow from '../common/ListRow';
import QueryFallback from '../common/QueryFallback';
import { appendMessageToDraft } from './messageContent';
import { getPartyLabel, getThreadAvatar, getThreadName } from './threadLabels';
import { sortTicketThreads } from './threadOrder';

// Sends nothing: it fills the chosen thread's draft and calls onSelectThread.
const ForwardMessageSheet = ({ message, onSelectThread, onClose }) => {
  const { t } = useTranslation('threads');
  const { updateDraft } = useDraftActions();
  const threadsQuery = useThreads({ ticketId: message.ticketId });
  const targetThreads = sortTicketThreads(threadsQuery.items).filter(
    ({ id }) => id !== message.threadId,
  );

  const handleSelect = threadId => {
    updateDraft(threadId, draft => appendMessageToDraft(draft, message));
    onClose();
    onSelectThread(threadId);
  };

  const renderThread = thread => {
    const { name, icon, tone } = getThreadAvatar(thread);
    return (
      <ListRow
        key={thread.id}
        title={getThreadName(thread)}
        subtitle={getPartyLabel(thread)}
        avatarName={name}
        icon={icon}
        tone={tone}
        onPress={() => handleSelect(thread.id)}
      />
    );
  };

  return (
    <BottomSheet title={t('forward.title')} onClose={onClose}>
      {threadsQuery.items.length === 0 ? (
        <QueryFallback query={threadsQuery} />
      ) : (
        <AppText variant="small" color={COLORS.textSecondary}>
          {targetThreads.length > 0
            ? t('forward.hint')
            : t('forward.noThreads')}
        </AppText>
      )}
      <View>{targetThreads.map(renderThread)}</View>
    </BottomSheet>
  );
};

export default ForwardMessageSheet;

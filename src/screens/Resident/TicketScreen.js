import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/common/AppText';
import BottomSheet from '../../components/common/BottomSheet';
import QueryFallback from '../../components/common/QueryFallback';
import Screen from '../../components/common/Screen';
import TicketStatusChip from '../../components/common/TicketStatusChip';
import { getAssigneeText } from '../../components/requests/assigneeText';
import RequestSummary from '../../components/requests/RequestSummary';
import StatusActionSheet from '../../components/requests/StatusActionSheet';
import ThreadLayout from '../../components/threads/ThreadLayout';
import ThreadView from '../../components/threads/ThreadView';
import QueuedTicketView from '../../components/tickets/QueuedTicketView';
import TicketHistory from '../../components/tickets/TicketHistory';
import { getTitleLanguage } from '../../components/tickets/ticketLabels';
import { useQueuedTicket } from '../../hooks/useOfflineQueue';
import { useCurrentUser } from '../../hooks/useSession';
import { useTicket, useTicketRoom } from '../../hooks/useTickets';

const TicketScreen = ({ route }) => {
  const { ticketId } = route.params;
  const { t } = useTranslation('requests');
  const currentUser = useCurrentUser();
  const queuedEntry = useQueuedTicket(ticketId);
  const ticketQuery = useTicket(ticketId);
  const [statusAction, setStatusAction] = useState(null);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const ticket = ticketQuery.data;
  useTicketRoom(ticketId);

  if (queuedEntry) {
    return (
      <Screen
        title={t('ticket.queuedTitle')}
        subtitle={t(`common:category.${queuedEntry.body.category}`)}
      >
        <QueuedTicketView entry={queuedEntry} />
      </Screen>
    );
  }
  if (!ticket) {
    return (
      <Screen title={t('ticket.title')}>
        <QueryFallback query={ticketQuery} />
      </Screen>
    );
  }

  const historyAction = {
    icon: 'history',
    label: t('ticket.history'),
    onPress: () => setIsHistoryOpen(true),
  };
  const collapsedSummary = (
    <>
      <TicketStatusChip status={ticket.status} />
      <AppText variant="small" numberOfLines={1} style={styles.assignee}>
        {getAssigneeText(ticket) ?? t('threads:summary.show')}
      </AppText>
    </>
  );

  return (
    <Screen
      title={ticket.title}
      titleLanguage={getTitleLanguage(ticket, currentUser)}
      titleLineCount={1}
      subtitle={t(`common:ticketStatus.${ticket.status}`)}
      actions={[historyAction]}
      hasBottomInset={false}
    >
      <ThreadLayout
        threadId={ticket.threadId}
        summary={
          <RequestSummary ticket={ticket} onStatusAction={setStatusAction} />
        }
        collapsedSummary={collapsedSummary}
      >
        <ThreadView
          threadId={ticket.threadId}
          onRefresh={ticketQuery.refetch}
        />
      </ThreadLayout>
      {statusAction && (
        <StatusActionSheet
          ticketId={ticketId}
          action={statusAction}
          onClose={() => setStatusAction(null)}
        />
      )}
      {isHistoryOpen && (
        <BottomSheet
          hasList
          title={t('ticket.history')}
          onClose={() => setIsHistoryOpen(false)}
        >
          <TicketHistory ticketId={ticketId} />
        </BottomSheet>
      )}
    </Screen>
  );
};

export default TicketScreen;

const styles = StyleSheet.create({
  assignee: { flex: 1 },
});

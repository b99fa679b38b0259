import { useTranslation } from 'react-i18next';
import QueryFallback from '../../components/common/QueryFallback';
import Screen from '../../components/common/Screen';
import QueuedTicketView from '../../components/tickets/QueuedTicketView';
import TicketDetail from '../../components/tickets/TicketDetail';
import { useQueuedTicket } from '../../hooks/useOfflineQueue';
import { useTicket, useTicketRoom } from '../../hooks/useTickets';

const TicketDetailScreen = ({ route }) => {
  const { ticketId, threadId } = route.params;
  const { t } = useTranslation('tickets');
  const queuedEntry = useQueuedTicket(ticketId);
  const query = useTicket(ticketId);
  useTicketRoom(ticketId);

  if (queuedEntry) {
    return (
      <Screen title={t('newTicket')}>
        <QueuedTicketView entry={queuedEntry} />
      </Screen>
    );
  }
  if (!query.data) {
    return (
      <Screen title={t('detail.title')}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <TicketDetail
      key={threadId ?? ticketId}
      ticket={query.data}
      initialThreadId={threadId}
      onRefresh={query.refetch}
    />
  );
};

export default TicketDetailScreen;

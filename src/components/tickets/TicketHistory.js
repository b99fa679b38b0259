import { useTicketHistory } from '../../hooks/useTickets';
import PagedList from '../common/PagedList';
import HistoryEventRow from './HistoryEventRow';

// A timeline, newest first, that scrolls by itself.
const TicketHistory = ({ ticketId }) => {
  const query = useTicketHistory(ticketId);

  return (
    <PagedList
      query={query}
      ItemSeparatorComponent={null}
      renderItem={({ item, index }) => (
        <HistoryEventRow
          historyEvent={item}
          isLast={index === query.items.length - 1}
        />
      )}
    />
  );
};

export default TicketHistory;

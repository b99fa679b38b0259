import { useNavigation } from '@react-navigation/native';
import PagedList from '../common/PagedList';
import QueuedTicketCard from './QueuedTicketCard';
import TicketCard from './TicketCard';

// The tickets of `query`, preceded by queuedEntries, newest first.
const TicketList = ({ query, queuedEntries, ...listProps }) => {
  const navigation = useNavigation();
  // After a lost response, a queued entry is already among the tickets.
  const unsentEntries = queuedEntries
    .filter(entry => !query.items.some(({ id }) => id === entry.id))
    .reverse();

  const renderItem = ({ item }) =>
    unsentEntries.includes(item) ? (
      <QueuedTicketCard entry={item} />
    ) : (
      <TicketCard
        ticket={item}
        onPress={() => navigation.navigate('Ticket', { ticketId: item.id })}
      />
    );

  return (
    <PagedList
      testID="ticket-list"
      query={query}
      leadingItems={unsentEntries}
      renderItem={renderItem}
      {...listProps}
    />
  );
};

export default TicketList;

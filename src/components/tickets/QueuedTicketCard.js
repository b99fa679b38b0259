import { useNavigation } from '@react-navigation/native';
import Card from '../common/Card';
import Touchable from '../common/Touchable';
import QueuedTicketFailure from './QueuedTicketFailure';
import QueuedTicketHeader from './QueuedTicketHeader';
import QueuedTicketNotice from './QueuedTicketNotice';

// Only the header is pressable: a screen reader cannot reach a control inside another.
const QueuedTicketCard = ({ entry }) => {
  const navigation = useNavigation();

  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('Ticket', { ticketId: entry.id })}
      >
        <QueuedTicketHeader entry={entry} />
      </Touchable>
      {entry.status === 'failed' ? (
        <QueuedTicketFailure entry={entry} />
      ) : (
        <QueuedTicketNotice />
      )}
    </Card>
  );
};

export default QueuedTicketCard;

import { useNavigation } from '@react-navigation/native';
import { useQueueActions } from '../../hooks/useOfflineQueue';
import AppText from '../common/AppText';
import Card from '../common/Card';
import NoteBox from '../common/NoteBox';
import ScrollContent from '../common/ScrollContent';
import PhotoGrid from '../photos/PhotoGrid';
import QueuedTicketFailure from './QueuedTicketFailure';
import QueuedTicketHeader from './QueuedTicketHeader';
import QueuedTicketNotice from './QueuedTicketNotice';

// The body of a ticket screen while the ticket is in the offline queue.
const QueuedTicketView = ({ entry }) => {
  const navigation = useNavigation();
  const { retryEntry } = useQueueActions();

  return (
    <ScrollContent>
      {entry.status === 'failed' ? (
        <Card>
          <QueuedTicketFailure entry={entry} onDiscarded={navigation.goBack} />
        </Card>
      ) : (
        <NoteBox>
          <QueuedTicketNotice />
        </NoteBox>
      )}
      <Card>
        <QueuedTicketHeader entry={entry} />
        <AppText>{entry.body.originalText}</AppText>
        <PhotoGrid photos={entry.photos} onRetry={() => retryEntry(entry.id)} />
      </Card>
    </ScrollContent>
  );
};

export default QueuedTicketView;

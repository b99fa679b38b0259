import { useThread } from '../../hooks/useThreads';
import { isolateDirection } from '../../utils/formatters';
import Card from '../common/Card';
import IconRow from '../common/IconRow';
import { getPhotoAttachments } from '../photos/photoAttachments';
import PhotoGrid from '../photos/PhotoGrid';
import TranslatedText from '../threads/TranslatedText';
import DueDateRow from './DueDateRow';
import WorkOrderChips from './WorkOrderChips';
import { getTitleSource } from './workOrderTexts';

const WorkOrderSummary = ({ workOrder }) => {
  const { ticket, threadId } = workOrder;
  // The title is the thread's subject, so the thread has its translation flags.
  const { translationPending, translationFailed } =
    useThread(threadId).data ?? {};

  return (
    <Card>
      <WorkOrderChips workOrder={workOrder} hasKind={false} />
      <TranslatedText
        variant="title"
        source={{
          ...getTitleSource(workOrder),
          translationPending,
          translationFailed,
        }}
        threadId={threadId}
      />
      <IconRow selectable icon="map-marker-outline">
        {isolateDirection(ticket.address)}
      </IconRow>
      <DueDateRow dueDate={workOrder.dueDate} />
      <PhotoGrid photos={getPhotoAttachments(ticket)} />
    </Card>
  );
};

export default WorkOrderSummary;
